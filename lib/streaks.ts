import type { WeekStart } from "@/contract/records";

import { type DateKey, dayNumber, plusDays, weekOf } from "./dates";
import { type History, indexFrom, summaryOn } from "./history";
import type { DaySummary } from "./store/day-summary";

/** Days, or weeks, in a row with training, from the first training day to the last. */
export type Run = { from: DateKey; to: DateKey; length: number };

export const isTrainingDay = (day: DaySummary | undefined): boolean =>
  day !== undefined && day.totals.sets > 0;

export const trainedOn = (history: History, date: DateKey): boolean =>
  isTrainingDay(summaryOn(history, date));

/** The training days in a row that end on `date`, or on the day before if `date` is empty. It reads no others. */
export const streakDays = (history: History, date: DateKey): History => {
  const last = trainedOn(history, date) ? date : plusDays(date, -1);
  const end = indexFrom(history, last) + 1;
  let start = end;
  for (let wanted = dayNumber(last); ; wanted--, start--) {
    const day = history[start - 1];
    if (!day || !isTrainingDay(day) || dayNumber(day.date) !== wanted)
      return history.slice(start, end);
  }
};

export const streakAsOf = (history: History, date: DateKey): number =>
  streakDays(history, date).length;

/** `stepOf` numbers the day or week of a date, so that neighbours differ by 1. */
const findRuns = (
  history: History,
  asOf: DateKey,
  stepOf: (date: DateKey) => number,
): Run[] => {
  const runs: Run[] = [];
  let run: Run | undefined;
  let lastStep = 0;
  for (const day of history) {
    if (day.date > asOf) break;
    if (!isTrainingDay(day)) continue;
    const step = stepOf(day.date);
    if (run && step - lastStep <= 1) {
      run.to = day.date;
      run.length += step - lastStep;
    } else {
      run = { from: day.date, to: day.date, length: 1 };
      runs.push(run);
    }
    lastStep = step;
  }
  return runs;
};

/** Every run of training days up to `date`, oldest first. */
export const runsAsOf = (history: History, date: DateKey): Run[] =>
  findRuns(history, date, dayNumber);

export const longestOf = (runs: readonly Run[]): number =>
  runs.reduce((longest, run) => Math.max(longest, run.length), 0);

/** The longest first, and of two equal runs the later. */
export const bestRuns = (runs: readonly Run[], limit: number): Run[] =>
  runs
    .slice()
    .sort((a, b) => b.length - a.length || (a.from < b.from ? 1 : -1))
    .slice(0, limit);

/** Calendar weeks in a row with training. Like a day, a week breaks the run only once it is over. */
export const weekStreaksAsOf = (
  history: History,
  date: DateKey,
  weekStart: WeekStart,
): { current: number; longest: number } => {
  const [firstDay = date] = weekOf(date, weekStart);
  const origin = dayNumber(firstDay);
  const weeksAhead = (day: DateKey): number =>
    Math.floor((dayNumber(day) - origin) / 7);

  const runs = findRuns(history, date, weeksAhead);
  const last = runs.at(-1);
  return {
    current: last && weeksAhead(last.to) >= -1 ? last.length : 0,
    longest: longestOf(runs),
  };
};
