import { nice, ticks } from "d3-array";
import { area, line } from "d3-shape";

import { groupBy } from "../collections";
import { dayNumber } from "../dates";
import { toTenths } from "../units";
import type { Point } from "./series";

export type Spot = [x: number, y: number];
export type Frame = {
  left: number;
  right: number;
  top: number;
  bottom: number;
};
export type Axis = {
  values: number[];
  low: number;
  high: number;
  ticks: number[];
};

export type Plot = {
  /** One for each point. */
  spots: Spot[];
  gridLines: { value: number; y: number }[];
  linePath: string;
  areaPath: string;
};

const TICK_COUNT = 4;
/** A column of this width keeps only its highest and lowest points. */
const COLUMN_WIDTH = 2;

/**
 * Fits an axis to the values as they are displayed, with ticks at least `step`
 * apart. Equal values land in its middle.
 */
export const fitAxis = (converted: readonly number[], step: number): Axis => {
  const values = converted.map((value) => toTenths(value) / 10);
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (min === max) return { values, low: min - 1, high: max + 1, ticks: [min] };

  const [low, high] = nice(
    min,
    Math.max(max, min + step * TICK_COUNT),
    TICK_COUNT,
  );
  return { values, low, high, ticks: ticks(low, high, TICK_COUNT) };
};

/** Ten years draw as fast as one, and no peak is lost. */
const thin = (spots: readonly Spot[]): Spot[] => {
  const kept = new Set([spots[0], spots.at(-1)]);
  for (const column of groupBy(spots, ([x]) =>
    Math.floor(x / COLUMN_WIDTH),
  ).values()) {
    kept.add(column.reduce((a, b) => (b[1] < a[1] ? b : a)));
    kept.add(column.reduce((a, b) => (b[1] > a[1] ? b : a)));
  }
  return spots.filter((spot) => kept.has(spot));
};

/** Places two or more points, with x proportional to time. */
export const plotPoints = (
  points: readonly Point[],
  axis: Axis,
  { left, right, top, bottom }: Frame,
): Plot => {
  const days = points.map(({ date }) => dayNumber(date));
  const firstDay = days[0] ?? 0;
  const dayWidth = (right - left) / ((days.at(-1) ?? 0) - firstDay);
  const yOf = (value: number): number =>
    bottom - ((value - axis.low) / (axis.high - axis.low)) * (bottom - top);

  const spots = days.map((day, index): Spot => [
    left + (day - firstDay) * dayWidth,
    yOf(axis.values[index] ?? 0),
  ]);
  const drawn = thin(spots);
  return {
    spots,
    gridLines: axis.ticks.map((value) => ({ value, y: yOf(value) })),
    linePath: line()(drawn) ?? "",
    areaPath: area().y0(bottom)(drawn) ?? "",
  };
};
