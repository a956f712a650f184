import { type DateKey, plusMonths } from "../dates";
import type { Exercise } from "../exercises/catalog";
import { between, exerciseDays, type History, weighIns } from "../history";
import { combineTotals, type Totals } from "../set-math";

export const METRICS = [
  "bodyWeight",
  "maxWeight",
  "volume",
  "oneRepMax",
] as const;
export type Metric = (typeof METRICS)[number];

export const RANGE_MONTHS = {
  "1M": 1,
  "3M": 3,
  "1Y": 12,
  All: undefined,
} as const;
export type Range = keyof typeof RANGE_MONTHS;

/** How a value reads: kg with one decimal always, kg without a trailing zero, or a count of reps. */
export type Scale = "measure" | "load" | "reps";

export type Point = { date: DateKey; value: number };

export type Series = {
  /** Oldest first. */
  points: Point[];
  scale: Scale;
  /** Under Max weight, the best of any date. */
  allTime?: { value: number; scale: Scale };
  /** Why days that were logged have no point. */
  gap?: "noEstimate" | "bodyweightOnly" | "outOfRange";
};

type Query = {
  metric: Metric;
  exercise: Pick<Exercise, "ids"> | undefined;
  range: Range;
  today: DateKey;
};

const inRange = <T extends { date: DateKey }>(
  all: readonly T[],
  { range, today }: Query,
): { days: T[]; gap: Series["gap"] } => {
  const months = RANGE_MONTHS[range];
  const days = between(all, months ? plusMonths(today, -months) : "", today);
  return {
    days,
    gap: days.length === 0 && all.length > 0 ? "outOfRange" : undefined,
  };
};

export const buildSeries = (history: History, query: Query): Series => {
  const { metric, exercise } = query;
  if (metric === "bodyWeight") {
    const { days, gap } = inRange(weighIns(history), query);
    return {
      points: days.map(({ date, weightKg }) => ({ date, value: weightKg })),
      scale: "measure",
      gap,
    };
  }

  const all = exercise ? exerciseDays(history, exercise) : [];
  const { days, gap } = inRange(all, query);
  const plot = (figure: keyof Totals): Point[] =>
    days.map((day) => ({ date: day.date, value: day[figure] }));
  const bodyweightOnly =
    days.length > 0 && days.every((day) => day.maxWeightKg === 0);

  if (metric === "oneRepMax") {
    const points = plot("oneRepMaxKg").filter(({ value }) => value > 0);
    if (bodyweightOnly)
      return { points, scale: "measure", gap: "bodyweightOnly" };
    const leftOut = points.length < days.length;
    return { points, scale: "measure", gap: leftOut ? "noEstimate" : gap };
  }

  const scale = bodyweightOnly ? "reps" : "load";
  if (metric === "volume")
    return { points: plot(bodyweightOnly ? "reps" : "volumeKg"), scale, gap };

  const { maxWeightKg, maxReps } = combineTotals(all);
  const allTime: Series["allTime"] =
    maxWeightKg > 0
      ? { value: maxWeightKg, scale: "load" }
      : { value: maxReps, scale: "reps" };
  return {
    points: plot(bodyweightOnly ? "maxReps" : "maxWeightKg"),
    scale,
    gap,
    allTime: all.length > 0 ? allTime : undefined,
  };
};
