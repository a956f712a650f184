import { type DateKey, type MonthKey, monthOf } from "../dates";
import { between, type History, weighIns } from "../history";
import { combineTotals } from "../set-math";
import { isTrainingDay } from "../streaks";
import { firstOf, lastOf } from "./months";

export type PeriodSummary = {
  from: DateKey;
  to: DateKey;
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
