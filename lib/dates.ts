import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { startOfWeek } from "date-fns/startOfWeek";

import type { WeekStart } from "@/contract/records";

/** `YYYY-MM-DD` on the user's wall calendar. Keys sort and compare as strings. */
export type DateKey = string;
/** `YYYY-MM`. */
export type MonthKey = string;

export const toDateKey = (date: Date): DateKey =>
  formatISO(date, { representation: "date" });

/** Local noon, which no clock change moves to another day. */
export const fromDateKey = (date: DateKey): Date =>
  new Date(`${date}T12:00:00`);

export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

export const plusDays = (date: DateKey, days: number): DateKey =>
  toDateKey(addDays(fromDateKey(date), days));

export const plusMonths = (date: DateKey, months: number): DateKey =>
  toDateKey(addMonths(fromDateKey(date), months));

/** The seven dates of the week that holds `date`. */
export const weekOf = (date: DateKey, weekStart: WeekStart): DateKey[] => {
  const first = startOfWeek(fromDateKey(date), { weekStartsOn: weekStart });
  return Array.from({ length: 7 }, (_, day) => toDateKey(addDays(first, day)));
};

const MS_PER_DAY = 86_400_000;

/**
 * The date's place in the calendar: consecutive dates differ by exactly 1.
 * It reads only the key's digits, so no time zone enters, and it is cheap
 * enough to call for every day of a long history.
 */
export const dayNumber = (date: DateKey): number =>
  Date.UTC(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)),
  ) / MS_PER_DAY;

const DATE_STYLES = {
  full: "EEEE d MMMM yyyy",
  weekday: "EEE d MMM yyyy",
  medium: "d MMM yyyy",
  short: "d MMM",
  month: "MMMM yyyy",
  shortMonth: "MMM yyyy",
  monthName: "MMMM",
  shortMonthName: "MMM",
  shortDayName: "EEE",
} as const;
export type DateStyle = keyof typeof DATE_STYLES;

export const formatDate = (date: DateKey, style: DateStyle): string =>
  format(fromDateKey(date), DATE_STYLES[style]);
