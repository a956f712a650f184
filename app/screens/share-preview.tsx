import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { SharePanel } from "@/components/day-image/share-panel";
import { EmptyState } from "@/components/empty-state";
import { BackHeader } from "@/components/headers";
import { Screen, ScreenScroll } from "@/components/screen";
import { TEXT } from "@/constants/texts";
import { useDay } from "@/hooks/use-day";
import { useImageChoices } from "@/hooks/use-image-choices";
import type { StackScreenProps } from "@/lib/routes";

export const SharePreviewScreen = ({
  navigation,
  route,
}: StackScreenProps<"SharePreview">): ReactElement => {
  const day = useDay(route.params.date);
  const choices = useImageChoices();

  return (
    <Screen>
      <BackHeader title={TEXT.dayImage.title} />
      {day?.sessions.length === 0 ? (
        <ScreenScroll>
          <EmptyState
            icon="image-outline"
            title={TEXT.dayImage.emptyTitle}
            body={TEXT.dayImage.emptyBody}
          >
            <Button
              look="outline"
              label={TEXT.dayImage.backToDay}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        </ScreenScroll>
      ) : (
        day && choices && <SharePanel day={day} choices={choices} />
      )}
    </Screen>
  );
};
