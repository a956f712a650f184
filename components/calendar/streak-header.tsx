import { memo, type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { GAP, GUTTER, RADIUS } from "@/constants/theme";
import type { WeekStart } from "@/contract/records";
import { useTheme } from "@/hooks/use-theme";
import { standingOn } from "@/lib/calendar/standing";
import type { DateKey, MonthKey } from "@/lib/dates";
import type { History } from "@/lib/history";
import { weekStreaksAsOf } from "@/lib/streaks";

import { Icon } from "../icon";
import { Tap } from "../tap";
import { Text } from "../text";
import { StreakFlame } from "./streak-flame";
import { StreakHistory } from "./streak-history";
import { Tally } from "./tally";

type StreakHeaderProps = {
  history: History;
  today: DateKey;
  weekStart: WeekStart;
  onShowMonth: (month: MonthKey) => void;
};

type StreakCountProps = {
  days: number;
  caption: string;
  size: number;
  lit: boolean;
  testID: string;
};

const LEADING = 4;

const StreakCount = ({
  days,
  caption,
  size,
  lit,
  testID,
}: StreakCountProps): ReactElement => {
  const tone = lit ? "onAccent" : "accent";
  return (
    <>
      <View style={styles.amount}>
        <Text
          variant="display"
          size={size}
          maxScale={1}
          tone={tone}
          testID={testID}
          style={{ lineHeight: size + LEADING, marginBottom: -size / 7 }}
        >
          {days}
        </Text>
        <Text variant="label" maxScale={1.15} tone={tone}>
          {TEXT.calendar.dayUnit(days)}
        </Text>
      </View>
      <Text variant="caption" maxScale={1.5} tone={lit ? "onAccent" : "muted"}>
        {caption}
      </Text>
    </>
  );
};

/** The card turns teal once today is trained. */
export const StreakHeader = memo(function StreakHeader({
  history,
  today,
  weekStart,
  onShowMonth,
}: StreakHeaderProps): ReactElement {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const standing = useMemo(() => standingOn(history, today), [history, today]);
  const { current, longest, message, trainedToday: lit } = standing;

  return (
    <>
      <Tap
        aria-label={TEXT.calendar.streaksLabel(current, longest, message)}
        style={[
          styles.card,
          { backgroundColor: lit ? colors.accentFill : colors.card },
        ]}
        onPress={() => setOpen(true)}
      >
        <View style={styles.counts}>
          <StreakFlame lit={lit} alive={current > 0} />
          <View style={styles.grow}>
            <StreakCount
              testID="current-streak"
              days={current}
              caption={TEXT.calendar.currentStreak}
              size={48}
              lit={lit}
            />
          </View>
          <View style={styles.longest}>
            <StreakCount
              testID="longest-streak"
              days={longest}
              caption={TEXT.calendar.longestStreak}
              size={32}
              lit={lit}
            />
          </View>
        </View>
        <Tally count={current} tone={lit ? "onAccent" : "accent"} />
        <View style={styles.standing}>
          <Text
            variant="label"
            tone={lit ? "onAccent" : "text"}
            style={styles.grow}
          >
            {message}
          </Text>
          <Icon
            name="chevron-forward"
            size={16}
            tone={lit ? "onAccent" : "muted"}
          />
        </View>
      </Tap>
      {open && (
        <StreakHistory
          standing={standing}
          weeks={weekStreaksAsOf(history, today, weekStart)}
          onShowMonth={onShowMonth}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: { padding: GUTTER, paddingTop: GAP, gap: 14, borderRadius: RADIUS },
  counts: { flexDirection: "row", alignItems: "flex-end", gap: GAP },
  amount: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: 4,
    marginBottom: 2,
  },
  grow: { flex: 1 },
  longest: { alignItems: "flex-end" },
  standing: { flexDirection: "row", alignItems: "center", gap: 4 },
});
