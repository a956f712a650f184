import { memo, type ReactElement } from "react";
import { Path, Text as SvgText } from "react-native-svg";

import { FONTS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { HeatCell } from "@/lib/calendar/heat-map";
import { dayOfMonth } from "@/lib/calendar/months";
import { groupBy } from "@/lib/collections";
import { type DateKey, formatDate } from "@/lib/dates";

type HeatCellsProps = {
  cells: readonly HeatCell[];
  shades: ReadonlyMap<DateKey, number>;
  today: DateKey;
  /** From one cell's centre to the next. */
  step: number;
};

/** The room for the weekdays' initials, and for the months' names. */
export const AXIS = { left: 16, top: 18 };
const CORNER = 3;
const CELL_GAP = 2.5;

export const centerOf = (
  { column, row }: HeatCell,
  step: number,
): { x: number; y: number } => ({
  x: AXIS.left + (column + 0.5) * step,
  y: AXIS.top + (row + 0.5) * step,
});

/** All the cells of one shade are one path, so a year takes a few dozen nodes. Days to come are dots. */
export const HeatCells = memo(function HeatCells({
  cells,
  shades,
  today,
  step,
}: HeatCellsProps): ReactElement {
  const { colors } = useTheme();
  // The stroke's round joins give each square its corners.
  const side = step - CELL_GAP - 2 * CORNER;
  const squares = (group: readonly HeatCell[], size: number): string =>
    group
      .map((cell) => centerOf(cell, step))
      .map(
        ({ x, y }) =>
          `M${x - size / 2} ${y - size / 2}h${size}v${size}h${-size}z`,
      )
      .join("");
  const byColor = groupBy(cells, ({ date }) =>
    date > today
      ? colors.line
      : (colors.heat[(shades.get(date) ?? 0) - 1] ?? colors.inset),
  );
  const label = { fill: colors.muted, fontFamily: FONTS.bold };

  return (
    <>
      {Array.from(byColor, ([color, group]) => {
        const future = group[0].date > today;
        return (
          <Path
            key={color}
            d={squares(group, future ? 1 : side)}
            fill={color}
            stroke={color}
            strokeWidth={future ? CORNER : 2 * CORNER}
            strokeLinejoin="round"
          />
        );
      })}
      {cells
        .filter(({ date }) => dayOfMonth(date) === 1)
        .map((cell, index) => (
          <SvgText
            key={index}
            {...label}
            x={AXIS.left + cell.column * step + 1}
            y={12}
            fontSize={12}
          >
            {formatDate(cell.date, "shortMonthName")}
          </SvgText>
        ))}
      {cells
        .filter(({ column, row }) => column === 1 && row % 2 === 0)
        .map((cell) => (
          <SvgText
            key={cell.row}
            {...label}
            x={5}
            y={centerOf(cell, step).y + 3.5}
            fontSize={10}
            textAnchor="middle"
          >
            {formatDate(cell.date, "shortDayName").charAt(0)}
          </SvgText>
        ))}
    </>
  );
});
