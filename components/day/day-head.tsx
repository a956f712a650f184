import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { GAP, GUTTER, RADIUS } from "@/constants/theme";
import { useLogbook } from "@/hooks/use-logbook";
import { useTheme } from "@/hooks/use-theme";
import { formatDate } from "@/lib/dates";
import type { Day } from "@/lib/day";
import { formatLoad, formatMeasure } from "@/lib/format";

import { Figure, FigureRow } from "../figures";
import { Icon } from "../icon";
import { Text } from "../text";

type DayHeadProps = { day: Day };

/** The date band and the day's figures, at the top of its card. */
export const DayHead = ({
  day: { date, totals, bodyWeightKg },
}: DayHeadProps): ReactElement => {
  const { colors } = useTheme();
  const unit = useLogbook((logbook) => logbook.unit);

  return (
    <>
      <View style={[styles.band, { backgroundColor: colors.accentFill }]}>
        <Icon name="calendar" size={16} tone="onAccent" />
        <Text variant="label" tone="onAccent" style={styles.date}>
          {formatDate(date, "full")}
        </Text>
      </View>
      <View style={[styles.figures, { backgroundColor: colors.card }]}>
        <FigureRow>
          <Figure
            testID="day-volume"
            value={formatLoad(totals.volumeKg, unit)}
            unit={unit}
            caption={TEXT.day.volume}
          />
          <Figure value={String(totals.sets)} caption={TEXT.day.sets} />
          <Figure
            value={
              bodyWeightKg === null
                ? undefined
                : formatMeasure(bodyWeightKg, unit)
            }
            unit={unit}
            caption={TEXT.day.bodyWeight}
          />
        </FigureRow>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  date: { flex: 1 },
  figures: { paddingHorizontal: GAP, paddingVertical: 14 },
});
