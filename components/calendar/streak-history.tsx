import type { ReactElement } from "react";
import { View } from "react-native";

import { TEXT } from "@/constants/texts";
import { useTheme } from "@/hooks/use-theme";
import type { Standing } from "@/lib/calendar/standing";
import { type MonthKey, monthOf } from "@/lib/dates";
import { bestRuns } from "@/lib/streaks";

import { Card } from "../card";
import { EmptyState } from "../empty-state";
import { Figure, FigureRow } from "../figures";
import { SectionLabel } from "../section-label";
import { Sheet } from "../sheet";
import { Text } from "../text";
import { RunRow } from "./run-row";

type StreakHistoryProps = {
  standing: Standing;
  weeks: { current: number; longest: number };
  onShowMonth: (month: MonthKey) => void;
  onClose: () => void;
};

const LISTED_RUNS = 5;

export const StreakHistory = ({
  standing: { runs, current, longest },
  weeks,
  onShowMonth,
  onClose,
}: StreakHistoryProps): ReactElement => {
  const { colors } = useTheme();
  const ongoing = current > 0 ? runs.at(-1) : undefined;
  const listed = bestRuns(runs, LISTED_RUNS);
  if (ongoing && !listed.includes(ongoing)) listed.push(ongoing);

  return (
    <Sheet title={TEXT.calendar.history} onClose={onClose}>
      <Card style={{ backgroundColor: colors.inset }}>
        <FigureRow>
          <Figure
            testID="week-streak"
            value={String(weeks.current)}
            caption={TEXT.calendar.weeksInRow}
          />
          <Figure
            testID="longest-week-streak"
            value={String(weeks.longest)}
            caption={TEXT.calendar.mostWeeks}
          />
        </FigureRow>
        <Text variant="caption" tone="muted" centered>
          {TEXT.calendar.weeksHint}
        </Text>
      </Card>
      {listed.length === 0 ? (
        <EmptyState
          icon="trophy"
          title={TEXT.calendar.noRuns}
          body={TEXT.calendar.noRunsBody}
        />
      ) : (
        <View>
          <SectionLabel>{TEXT.calendar.bestRuns}</SectionLabel>
          {listed.map((run) => (
            <RunRow
              key={run.from}
              run={run}
              longest={longest}
              ongoing={run === ongoing}
              onPress={() => {
                onShowMonth(monthOf(run.from));
                onClose();
              }}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
};
