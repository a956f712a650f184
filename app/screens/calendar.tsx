import type { ReactElement } from "react";

import { Card } from "@/components/card";
import { Figure } from "@/components/figures";
import { TabHeader } from "@/components/headers";
import { Screen, ScreenScroll } from "@/components/screen";
import { LogWeightButton } from "@/components/weight/log-weight-button";
import { TEXT } from "@/constants/texts";
import { useFocusedLogbook } from "@/hooks/use-focused-logbook";
import { useToday } from "@/hooks/use-today";
import { streakAsOf } from "@/lib/streaks";

export const CalendarScreen = (): ReactElement => {
  const history = useFocusedLogbook((logbook) => logbook.history);
  const today = useToday();
  return (
    <Screen>
      <TabHeader title={TEXT.common.appName} action={<LogWeightButton />} />
      <ScreenScroll>
        <Card>
          <Figure
            testID="current-streak"
            value={String(streakAsOf(history, today))}
            caption="Current streak"
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
};
