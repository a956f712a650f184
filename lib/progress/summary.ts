import { TEXT } from "@/constants/texts";
import type { Unit } from "@/contract/records";

import { formatFixed, formatNumber } from "../format";
import { fromKg } from "../units";
import type { Point, Scale } from "./series";

export type Summary = {
  current: number;
  lowest: number;
  highest: number;
  change: number;
};

export const summarize = (points: readonly Point[]): Summary | undefined => {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return undefined;

  const values = points.map(({ value }) => value);
  return {
    current: last.value,
    lowest: Math.min(...values),
    highest: Math.max(...values),
    change: last.value - first.value,
  };
};

/** Turns a series' stored values into what the user reads. */
export type Display = {
  unit: string;
  /** The smallest difference that can be shown. */
  step: number;
  convert(value: number): number;
  format(value: number): string;
};

export const displayFor = (scale: Scale, unit: Unit): Display => {
  const convert = (value: number): number =>
    scale === "reps" ? value : fromKg(value, unit);
  return {
    unit: scale === "reps" ? TEXT.progress.reps : unit,
    step: scale === "reps" ? 1 : 0.1,
    convert,
    format: (value) =>
      (scale === "measure" ? formatFixed : formatNumber)(convert(value)),
  };
};
