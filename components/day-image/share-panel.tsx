import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { ScreenFooter } from "@/components/screen";
import { Text } from "@/components/text";
import { TEXT } from "@/constants/texts";
import { useDayPictures } from "@/hooks/use-day-pictures";
import type { ImageChoices } from "@/hooks/use-image-choices";
import { usePngActions } from "@/hooks/use-png-actions";
import type { Day } from "@/lib/day";

import { ImageOptions } from "./image-options";
import { PictureStage } from "./picture-stage";

type SharePanelProps = { day: Day; choices: ImageChoices };

export const SharePanel = ({ day, choices }: SharePanelProps): ReactElement => {
  const { description, sized, tall } = useDayPictures(day, choices);
  const [wantsTall, setWantsTall] = useState(false);
  const picture = wantsTall && tall ? tall : sized;
  const { view, status, running, run, retry } = usePngActions(
    picture,
    day.date,
  );

  return (
    <>
      <PictureStage
        picture={picture}
        pictureRef={view}
        description={description}
        scrolls={picture === tall}
        busy={status === "making"}
      />
      <ScreenFooter>
        {status === "failed" ? (
          <View style={styles.row}>
            <Text
              role="alert"
              variant="label"
              tone="danger"
              maxScale={1.3}
              style={styles.grow}
            >
              {TEXT.dayImage.captureFailed}
            </Text>
            <Button
              compact
              look="soft"
              label={TEXT.common.retry}
              onPress={retry}
            />
          </View>
        ) : (
          !picture.hasEverySet && (
            <Text variant="caption" tone="muted" maxScale={1.3} centered>
              {TEXT.dayImage[tall?.hasEverySet ? "tallShowsAll" : "tooLong"]}
            </Text>
          )
        )}
        <ImageOptions
          choices={choices}
          hasWeight={day.bodyWeightKg !== null}
          offersTall={tall !== undefined}
          tall={picture === tall}
          onTall={setWantsTall}
        />
        <View style={styles.row}>
          <Button
            look="outline"
            icon="download-outline"
            label={TEXT.common.save}
            busy={running === "save"}
            style={styles.save}
            onPress={() => void run("save")}
          />
          <Button
            icon="share-outline"
            label={TEXT.common.share}
            busy={running === "share"}
            style={styles.share}
            onPress={() => void run("share")}
          />
        </View>
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  grow: { flex: 1 },
  save: { flexGrow: 1 },
  share: { flexGrow: 3 },
});
