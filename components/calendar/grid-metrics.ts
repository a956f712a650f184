/** Every month has this height, and its four to six rows share it. */
export const GRID_HEIGHT = 294;
/** The space beside the outer columns, into which a band's open end reaches. */
export const GRID_MARGIN = 10;

const MAX_RING_SIZE = 38;

export type GridMetrics = { cellWidth: number; ringSize: number };

export const gridMetrics = (width: number): GridMetrics => {
  const cellWidth = (width - 2 * GRID_MARGIN) / 7;
  return {
    cellWidth,
    ringSize: Math.min(MAX_RING_SIZE, 2 * Math.floor(cellWidth / 2) - 2),
  };
};
