import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";
import type { Band } from "@/lib/calendar/month-grid";

import { GRID_MARGIN, gridMetrics } from "./grid-metrics";

type StreakBandsProps = {
  bands: readonly Band[];
  width: number;
  rowHeight: number;
};

/** How much of a band shows around a ring. */
const BORDER = 2;
/** The depth of an open end's point or notch. */
const POINT = 8;

/** Each run is a ribbon: round where it starts and stops, cut like an arrow where it carries on. */
export const StreakBands = ({
  bands,
  width,
  rowHeight,
}: StreakBandsProps): ReactElement => {
  const { colors } = useTheme();
  const { height, cellWidth, ringSize } = gridMetrics(width);
  const radius = ringSize / 2 + BORDER;
  const reach = cellWidth / 2 - 2;
  const centerOf = (column: number): number =>
    GRID_MARGIN + (column + 0.5) * cellWidth;

  const outline = (band: Band): string => {
    const top = (band.row + 0.5) * rowHeight - radius;
    const left = centerOf(band.firstColumn);
    const right = centerOf(band.lastColumn);
    const end = band.openEnd
      ? `H${right + reach}l${POINT} ${radius}l${-POINT} ${radius}`
      : `H${right}a${radius} ${radius} 0 0 1 0 ${2 * radius}`;
    const start = band.openStart
      ? `H${left - reach - POINT}l${POINT} ${-radius}l${-POINT} ${-radius}`
      : `H${left}a${radius} ${radius} 0 0 1 0 ${-2 * radius}`;
    return `M${left} ${top}${end}${start}z`;
  };

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={bands.map(outline).join("")} fill={colors.heat[0]} />
    </Svg>
  );
};
