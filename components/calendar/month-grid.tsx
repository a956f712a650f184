import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import type { WeekStart } from "@/contract/records";
import { layOutMonth } from "@/lib/calendar/month-grid";
import { dayOfMonth } from "@/lib/calendar/months";
import { type DateKey, formatDate, type MonthKey } from "@/lib/dates";
import type { History } from "@/lib/history";

import { Tap } from "../tap";
import { DayFace } from "./day-face";
import { GRID_MARGIN, gridMetrics } from "./grid-metrics";
import { StreakBands } from "./streak-bands";

type MonthGridProps = {
  history: History;
  month: MonthKey;
  weekStart: WeekStart;
  today: DateKey;
  width: number;
  /** A month that waits off screen is only a picture, so its days go unnamed. */
  inView: boolean;
  onOpen: (date: DateKey) => void;
};

export const MonthGrid = memo(function MonthGrid({
  history,
  month,
  weekStart,
  today,
  width,
  inView,
  onOpen,
}: MonthGridProps): ReactElement {
  const { rows, days, bands } = useMemo(
    () => layOutMonth(history, month, weekStart, today),
    [history, month, weekStart, today],
  );
  const { height, cellWidth, ringSize } = gridMetrics(width);
  const rowHeight = Math.floor(height / rows);

  return (
    <View aria-hidden={!inView}>
      <StreakBands bands={bands} width={width} rowHeight={rowHeight} />
      {days.map(({ date, row, column, trained, weighed }) => (
        <Tap
          key={dayOfMonth(date)}
          {...(inView
            ? {
                testID: `day-${date}`,
                "aria-label": TEXT.calendar.dayLabel(
                  formatDate(date, "full"),
                  trained,
                  weighed,
                ),
              }
            : { tabIndex: -1 })}
          {...(date === today && {
            "aria-current": "date",
            accessibilityHint: TEXT.common.today,
          })}
          disabled={date > today && !trained && !weighed}
          style={[
            styles.day,
            {
              left: GRID_MARGIN + column * cellWidth,
              top: row * rowHeight,
              width: cellWidth,
              height: rowHeight,
            },
          ]}
          onPress={() => onOpen(date)}
        >
          <DayFace
            number={dayOfMonth(date)}
            trained={trained}
            weighed={weighed}
            isToday={date === today}
            future={date > today}
            ringSize={ringSize}
          />
        </Tap>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
