import { memo, type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { GAP, GUTTER, RADIUS } from "@/constants/theme";
import type { WeekStart } from "@/contract/records";
import { useCardWidth } from "@/hooks/use-card-width";
import { useTheme } from "@/hooks/use-theme";
import { standingOn } from "@/lib/calendar/standing";
import type { DateKey, MonthKey } from "@/lib/dates";
import type { History } from "@/lib/history";
import { weekStreaksAsOf } from "@/lib/streaks";

import { Icon } from "../icon";
import { Tap } from "../tap";
import { Text } from "../text";
import { StreakCount } from "./streak-count";
import { StreakFlame } from "./streak-flame";
import { StreakHistory } from "./streak-history";
import { Tally } from "./tally";

type StreakHeaderProps = {
  history: History;
  today: DateKey;
  weekStart: WeekStart;
  onShowMonth: (month: MonthKey) => void;
};

/** On a narrower card the flame gives up room to the figures. */
const ROOMY_WIDTH = 340;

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
  const cardWidth = useCardWidth();
  const flameSize = cardWidth < ROOMY_WIDTH ? 44 : 56;
  const width = (cardWidth - 2 * GUTTER - flameSize - GAP) / 2;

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
        <View style={styles.top}>
          <StreakFlame size={flameSize} lit={lit} alive={current > 0} />
          <View style={styles.counts}>
            <StreakCount
              kind="current"
              days={current}
              width={width}
              lit={lit}
            />
            <StreakCount
              kind="longest"
              days={longest}
              width={width}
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
  card: { padding: GUTTER, gap: 14, borderRadius: RADIUS },
  top: { flexDirection: "row", alignItems: "center", gap: GAP },
  counts: { flexDirection: "row", alignItems: "flex-end" },
  grow: { flex: 1 },
  standing: { flexDirection: "row", alignItems: "center", gap: 4 },
});
