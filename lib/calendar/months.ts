import { getDaysInMonth } from "date-fns/getDaysInMonth";

import type { WeekStart } from "@/contract/records";

import {
  type DateKey,
  formatDate,
  fromDateKey,
  type MonthKey,
  monthOf,
  plusDays,
  plusMonths,
} from "../dates";
import { between, type History } from "../history";
import { hasRecords } from "../store/day-summary";
import { EARLIEST_DATE } from "../typed-input";

export const FIRST_MONTH = monthOf(EARLIEST_DATE);

/** Time zones lie up to 26 hours apart. */
const MAX_DAYS_AHEAD = 2;

const numbered = (prefix: string, count: number): string[] =>
  Array.from(
    { length: count },
    (_, index) => `${prefix}-${String(index + 1).padStart(2, "0")}`,
  );

export const yearOf = (key: DateKey | MonthKey): number =>
  Number(key.slice(0, 4));

export const dayOfMonth = (date: DateKey): number => Number(date.slice(8));

export const firstOf = (month: MonthKey): DateKey => `${month}-01`;

const lengthOf = (month: MonthKey): number =>
  getDaysInMonth(fromDateKey(firstOf(month)));

export const lastOf = (month: MonthKey): DateKey =>
  `${month}-${lengthOf(month)}`;

export const datesOf = (month: MonthKey): DateKey[] =>
  numbered(month, lengthOf(month));

export const monthsOf = (year: number): MonthKey[] =>
  numbered(String(year), 12);

export const shiftMonth = (month: MonthKey, months: number): MonthKey =>
  monthOf(plusMonths(firstOf(month), months));

/** Consecutive months differ by exactly 1. */
export const monthNumber = (month: MonthKey): number =>
  yearOf(month) * 12 + Number(month.slice(5));

/** From 0, on the first day of the user's week, to 6. */
export const placeInWeek = (date: DateKey, weekStart: WeekStart): number =>
  (fromDateKey(date).getDay() + 7 - weekStart) % 7;

/** The current month, or the next if a device in a zone ahead has already logged in it. */
export const lastMonthToShow = (history: History, today: DateKey): MonthKey =>
  monthOf(
    between(history, today, plusDays(today, MAX_DAYS_AHEAD))
      .filter(hasRecords)
      .at(-1)?.date ?? today,
  );

/** `3–9 May 2026` or `28 Apr – 2 May 2026`: what both ends share is said once. */
export const formatSpan = (
  from: DateKey,
  to: DateKey,
  style: "short" | "medium",
): string => {
  const end = formatDate(to, style);
  if (from === to) return end;
  if (monthOf(from) === monthOf(to)) return `${dayOfMonth(from)}–${end}`;
  return `${formatDate(from, yearOf(from) === yearOf(to) ? "short" : style)} – ${end}`;
};
