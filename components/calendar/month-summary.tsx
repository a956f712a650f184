import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER } from "@/constants/theme";
import type { Unit } from "@/contract/records";
import { useFontScale } from "@/hooks/use-font-scale";
import { describeMonth } from "@/lib/calendar/month-report";
import type { DateKey, MonthKey } from "@/lib/dates";
import type { History } from "@/lib/history";

import { Card } from "../card";
import { Figure } from "../figures";
import { Text } from "../text";
import { Pill } from "./pill";

type MonthSummaryProps = {
  history: History;
  month: MonthKey;
  today: DateKey;
  unit: Unit;
};

export const MonthSummary = memo(function MonthSummary({
  history,
  month,
  today,
  unit,
}: MonthSummaryProps): ReactElement {
  const { title, against, figures } = describeMonth(
    history,
    month,
    today,
    unit,
  );
  const width = useFontScale() > 1.3 ? "100%" : "50%";

  return (
    <Card
      testID="month-summary"
      title={title}
      aside={
        <Text variant="caption" tone="muted">
          {against}
        </Text>
      }
    >
      <View style={styles.figures}>
        {Object.entries(figures).map(([name, { note, trend, ...figure }]) => (
          <View key={name} style={{ width }}>
            <Figure {...figure} testID={`month-${name}`}>
              {note !== undefined && (
                <View style={styles.note}>
                  <Pill
                    label={note}
                    icon={trend && `arrow-${trend}`}
                    tone={trend === "up" ? "accent" : "muted"}
                  />
                </View>
              )}
            </Figure>
          </View>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", rowGap: GUTTER },
  note: { marginTop: 4 },
});
