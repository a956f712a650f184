import { least } from "d3-array";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Rect } from "react-native-svg";

import { TEXT } from "@/constants/texts";
import { GUTTER } from "@/constants/theme";
import { useCardWidth } from "@/hooks/use-card-width";
import { useTheme } from "@/hooks/use-theme";
import { STRIP_WEEKS, type YearStrip } from "@/lib/calendar/heat-map";
import { formatSpan } from "@/lib/calendar/months";
import type { DateKey } from "@/lib/dates";

import { AXIS, centerOf, HeatCells } from "./heat-cells";

type HeatStripProps = {
  strip: YearStrip;
  shades: ReadonlyMap<DateKey, number>;
  today: DateKey;
  selected: DateKey;
  onSelect: (date: DateKey) => void;
};

export const HeatStrip = ({
  strip: { from, to, cells },
  shades,
  today,
  selected,
  onSelect,
}: HeatStripProps): ReactElement => {
  const { colors } = useTheme();
  const width = useCardWidth() - 2 * GUTTER;
  // Quarter points keep the paths' numbers short.
  const step = Math.floor((4 * (width - AXIS.left - 1)) / STRIP_WEEKS) / 4;

  // Cells are smaller than a finger, so a tap takes the nearest one.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd((touch, completed) => {
      const nearest = least(cells, (cell) => {
        const { x, y } = centerOf(cell, step);
        return Math.hypot(x - touch.x, y - touch.y);
      });
      if (completed && nearest && nearest.date <= today) onSelect(nearest.date);
    });
  const marked = cells.find(({ date }) => date === selected);

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        testID="heat-strip"
        accessible
        role="img"
        aria-label={TEXT.calendar.periodLabel(
          formatSpan(from, to, "medium"),
          cells.filter(({ date }) => shades.has(date)).length,
        )}
      >
        <Svg width={width} height={AXIS.top + 7 * step + 1}>
          <HeatCells cells={cells} shades={shades} today={today} step={step} />
          {marked && (
            <Rect
              x={AXIS.left + marked.column * step}
              y={AXIS.top + marked.row * step}
              width={step}
              height={step}
              rx={4}
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
};
