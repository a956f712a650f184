import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { useTheme } from "@/hooks/use-theme";
import { formatSpan } from "@/lib/calendar/months";
import type { Run } from "@/lib/streaks";

import { Icon } from "../icon";
import { Tap } from "../tap";
import { Text } from "../text";
import { Pill } from "./pill";

type RunRowProps = {
  run: Run;
  longest: number;
  ongoing: boolean;
  onPress: () => void;
};

/** A run and its dates, over a bar that measures it against the longest. */
export const RunRow = ({
  run,
  longest,
  ongoing,
  onPress,
}: RunRowProps): ReactElement => {
  const { colors } = useTheme();
  const days = TEXT.calendar.days(run.length);
  const dates = formatSpan(run.from, run.to, "medium");

  return (
    <Tap
      testID="streak-run"
      aria-label={`${days}, ${dates}${ongoing ? `, ${TEXT.calendar.ongoing}` : ""}`}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.words}>
        <View style={styles.group}>
          <Text variant="strong" maxScale={1.6}>
            {days}
          </Text>
          {run.length === longest && (
            <Icon name="trophy" tone="accent" size={16} />
          )}
          {ongoing && <Pill label={TEXT.calendar.ongoing} maxScale={1.3} />}
        </View>
        <View style={styles.group}>
          {" "}
          <Text
            variant="caption"
            tone="muted"
            maxScale={1.4}
            style={styles.dates}
          >
            {dates}
          </Text>
          <Icon name="chevron-forward" tone="muted" size={14} />
        </View>
      </View>
      <View
        style={[
          styles.bar,
          {
            width: `${(100 * run.length) / longest}%`,
            backgroundColor:
              ongoing || run.length === longest
                ? colors.accentFill
                : colors.heat[0],
          },
        ]}
      />
    </Tap>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 54, justifyContent: "center", gap: 6, padding: 4 },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 6,
  },
  group: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  dates: { flexShrink: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: 4 },
});
