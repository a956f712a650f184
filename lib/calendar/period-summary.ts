import { type DateKey, type MonthKey, monthOf } from "../dates";
import { between, type History, weighIns } from "../history";
import { combineTotals } from "../set-math";
import { isTrainingDay } from "../streaks";
import { FIRST_MONTH, firstOf, lastOf, yearOf } from "./months";

export type PeriodSummary = {
  from: DateKey;
  to: DateKey;
  days: History;
  trainingDays: number;
  sets: number;
  volumeKg: number;
  /** The last body weight less the first, which takes two entries. */
  weightChangeKg: number | undefined;
};

/** Both ends included. */
export const summarizePeriod = (
  history: History,
  from: DateKey,
  to: DateKey,
): PeriodSummary => {
  const days = between(history, from, to);
  const { sets, volumeKg } = combineTotals(days.map((day) => day.totals));
  const [first, ...later] = weighIns(days);
  const last = later.at(-1);
  return {
    from,
    to,
    days,
    trainingDays: days.filter(isTrainingDay).length,
    sets,
    volumeKg,
    weightChangeKg: first && last && last.weightKg - first.weightKg,
  };
};

/** Days after today are left out. */
export const summarizeMonth = (
  history: History,
  month: MonthKey,
  today: DateKey,
): PeriodSummary =>
  summarizePeriod(
    history,
    firstOf(month),
    month < monthOf(today) ? lastOf(month) : today,
  );

/** Days after today are left out. */
export const summarizeYear = (
  history: History,
  year: number,
  today: DateKey,
): PeriodSummary =>
  summarizePeriod(
    history,
    `${year}-01-01`,
    year < yearOf(today) ? `${year}-12-31` : today,
  );

/** The years with training, and this one, newest first. */
export const yearsToChoose = (history: History, today: DateKey): number[] => {
  const years = between(history, firstOf(FIRST_MONTH), today)
    .filter(isTrainingDay)
    .map((day) => yearOf(day.date));
  return [...new Set([...years, yearOf(today)])].reverse();
};

/** The day on which a year opens: its last with training, or else its last so far. */
export const dayToFeature = (
  history: History,
  year: number,
  today: DateKey,
): DateKey => {
  const { days, to } = summarizeYear(history, year, today);
  return days.filter(isTrainingDay).at(-1)?.date ?? to;
};
