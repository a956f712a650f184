import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { type DateKey, formatDate } from "@/lib/dates";
import type { Series } from "@/lib/progress/series";
import type { Display } from "@/lib/progress/summary";

import { Card } from "../card";
import { EmptyState } from "../empty-state";
import { Figure } from "../figures";
import { RoundButton } from "../round-button";
import { Text } from "../text";
import { LineChart } from "./line-chart";

type GraphCardProps = {
  series: Series;
  display: Display;
  caption: string | undefined;
};

/** The graph, under the value and date of its chosen point. */
export const GraphCard = ({
  series: { points, gap },
  display,
  caption,
}: GraphCardProps): ReactElement => {
  const [chosenDate, setChosenDate] = useState<DateKey>();
  const chosen = points.findIndex(({ date }) => date === chosenDate);
  const last = points.length - 1;
  const selected = chosen < 0 ? last : chosen;
  const point = points[selected];
  const select = (index: number): void => setChosenDate(points[index]?.date);
  const hasGraph = points.length >= 2;

  return (
    <Card title={caption}>
      {point && (
        <View style={styles.readout}>
          {hasGraph && (
            <RoundButton
              icon="chevron-back"
              tone="accent"
              label={TEXT.progress.previousPoint}
              disabled={selected === 0}
              onPress={() => select(selected - 1)}
            />
          )}
          <View testID="progress-point" aria-live="polite" style={styles.point}>
            <Figure
              value={display.format(point.value)}
              unit={display.unit}
              caption={formatDate(point.date, "weekday")}
            />
          </View>
          {hasGraph && (
            <RoundButton
              icon="chevron-forward"
              tone="accent"
              label={TEXT.progress.nextPoint}
              disabled={selected === last}
              onPress={() => select(selected + 1)}
            />
          )}
        </View>
      )}
      {hasGraph ? (
        <LineChart
          points={points}
          display={display}
          selected={selected}
          onSelect={select}
        />
      ) : (
        <EmptyState
          icon="trending-up"
          title={
            gap === "bodyweightOnly"
              ? TEXT.progress.nothingToEstimate
              : TEXT.progress.tooFewDays
          }
        />
      )}
      {gap && (
        <Text variant="caption" tone="muted" centered>
          {TEXT.progress.gaps[gap]}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  readout: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -5,
    marginTop: -4,
  },
  point: { flex: 1 },
});
