import { TOUCH_SIZE } from "@/constants/theme";

/** The space beside the outer columns, into which a band's open end reaches. */
export const GRID_MARGIN = 10;

const MAX_RING_SIZE = 38;
const ROW_SPACE = 11;

export type GridMetrics = {
  /** The same for every month: its four to six rows share it. */
  height: number;
  cellWidth: number;
  ringSize: number;
};

export const gridMetrics = (width: number): GridMetrics => {
  const cellWidth = (width - 2 * GRID_MARGIN) / 7;
  const ringSize = Math.min(MAX_RING_SIZE, 2 * Math.floor(cellWidth / 2) - 4);
  const height = 6 * Math.max(TOUCH_SIZE, ringSize + ROW_SPACE);
  return { height, cellWidth, ringSize };
};
