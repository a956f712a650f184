import type { WeekStart } from "@/contract/records";

import { type DateKey, type MonthKey, plusDays } from "../dates";
import { type History, weighInOn } from "../history";
import { trainedOn } from "../streaks";
import { datesOf, firstOf, lastOf, placeInWeek } from "./months";

export type GridDay = {
  date: DateKey;
  row: number;
  column: number;
  trained: boolean;
  weighed: boolean;
};

/** The part of a run that lies in one row. An open end carries on in another row or month. */
export type Band = {
  row: number;
  firstColumn: number;
  lastColumn: number;
  openStart: boolean;
  openEnd: boolean;
};

export type MonthLayout = { rows: number; days: GridDay[]; bands: Band[] };

export const layOutMonth = (
  history: History,
  month: MonthKey,
  weekStart: WeekStart,
  today: DateKey,
): MonthLayout => {
  const dates = datesOf(month);
  const blanks = placeInWeek(firstOf(month), weekStart);
  const days = dates.map((date, index) => ({
    date,
    row: Math.floor((blanks + index) / 7),
    column: (blanks + index) % 7,
    trained: trainedOn(history, date),
    weighed: weighInOn(history, date) !== undefined,
  }));

  // A day synced from a zone ahead has its dot, but joins no run before its date.
  const counted = [
    plusDays(firstOf(month), -1),
    ...dates,
    plusDays(lastOf(month), 1),
  ].map((date) => date <= today && trainedOn(history, date));

  const bands: Band[] = [];
  days.forEach(({ row, column }, index) => {
    const [before = false, here, after = false] = counted.slice(index);
    if (!here || !(before || after)) return;
    const band = bands.at(-1);
    const end = { lastColumn: column, openEnd: after };
    if (before && band?.row === row) Object.assign(band, end);
    else bands.push({ row, firstColumn: column, openStart: before, ...end });
  });

  return { rows: Math.ceil((blanks + dates.length) / 7), days, bands };
};
