import { bisectRight } from "d3-array";

import type { WeekStart } from "@/contract/records";

import type { DateKey, MonthKey } from "../dates";
import type { History } from "../history";
import { isTrainingDay } from "../streaks";
import { toTenths } from "../units";
import { datesOf, monthsOf, placeInWeek } from "./months";

const SHADES = 4;
/** Four months touch at most this many weeks. */
export const STRIP_WEEKS = 19;
const STRIP_MONTHS = 4;

/** A column is a week, and a row a day of the week. */
export type HeatCell = { date: DateKey; column: number; row: number };

/** A third of a year: as many weeks as fit a phone's width with cells that can be told apart. */
export type YearStrip = {
  from: DateKey;
  to: DateKey;
  cells: HeatCell[];
};

/**
 * Each training day's shade, from 1 to 4: the quarter of `days` in which its
 * volume ranks. A day of bodyweight sets has no volume to rank, and takes the first.
 */
export const shadeDays = (days: History): Map<DateKey, number> => {
  const trained = days
    .filter(isTrainingDay)
    .map(({ date, totals }) => ({ date, volume: toTenths(totals.volumeKg) }));
  const volumes = trained
    .map((day) => day.volume)
    .filter((volume) => volume > 0)
    .sort((a, b) => a - b);

  const shadeOf = (volume: number): number =>
    volume === 0
      ? 1
      : Math.ceil((SHADES * bisectRight(volumes, volume)) / volumes.length);
  return new Map(trained.map(({ date, volume }) => [date, shadeOf(volume)]));
};

const layOutStrip = (months: MonthKey[], weekStart: WeekStart): YearStrip => {
  const dates = months.flatMap(datesOf);
  const [from = "", to = ""] = [dates[0], dates.at(-1)];
  const blanks = placeInWeek(from, weekStart);
  const cells = dates.map((date, index) => ({
    date,
    column: Math.floor((blanks + index) / 7),
    row: (blanks + index) % 7,
  }));
  return { from, to, cells };
};

export const layOutYear = (year: number, weekStart: WeekStart): YearStrip[] =>
  [0, STRIP_MONTHS, 2 * STRIP_MONTHS].map((start) =>
    layOutStrip(monthsOf(year).slice(start, start + STRIP_MONTHS), weekStart),
  );
