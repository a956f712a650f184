import type { DateKey } from "./dates";
import type { Catalog, Exercise } from "./exercises/catalog";
import { combineTotals, type Totals } from "./set-math";
import type { DaySummary, ExerciseTotals } from "./store/day-summary";

/** Oldest first. A day whose records are all deleted stays, with no sets and no weight. */
export type History = readonly DaySummary[];

export type ExerciseDay = Totals & { date: DateKey };
export type WeighIn = { date: DateKey; weightKg: number };

/** The index of the first day on or after `date`. */
export const indexFrom = (
  days: readonly { date: DateKey }[],
  date: DateKey,
): number => {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((days[middle]?.date ?? date) < date) low = middle + 1;
    else high = middle;
  }
  return low;
};

export const summaryOn = (
  history: History,
  date: DateKey,
): DaySummary | undefined => {
  const day = history[indexFrom(history, date)];
  return day?.date === date ? day : undefined;
};

/** Both ends included. */
export const between = <T extends { date: DateKey }>(
  days: readonly T[],
  from: DateKey,
  to: DateKey,
): T[] => {
  const end = indexFrom(days, to);
  return days.slice(
    indexFrom(days, from),
    days[end]?.date === to ? end + 1 : end,
  );
};

const belongsTo =
  (exercise: Pick<Exercise, "ids">) =>
  ({ exerciseId }: ExerciseTotals): boolean =>
    exercise.ids.includes(exerciseId);

/** Each day on which the exercise was trained, oldest first. */
export const exerciseDays = (
  history: History,
  exercise: Pick<Exercise, "ids">,
): ExerciseDay[] => {
  const isMine = belongsTo(exercise);
  return history
    .filter((day) => day.exercises.some(isMine))
    .map((day) => ({
      date: day.date,
      ...combineTotals(day.exercises.filter(isMine)),
    }));
};

/** The last dates before `date` on which the exercise was trained, newest first. */
export const lastDatesBefore = (
  history: History,
  exercise: Pick<Exercise, "ids">,
  date: DateKey,
  limit: number,
): DateKey[] => {
  const dates: DateKey[] = [];
  for (
    let index = indexFrom(history, date) - 1;
    index >= 0 && dates.length < limit;
    index--
  ) {
    const day = history[index];
    if (day?.exercises.some(belongsTo(exercise))) dates.push(day.date);
  }
  return dates;
};

export const countSets = (
  history: History,
  exercise: Pick<Exercise, "ids">,
): number => combineTotals(exerciseDays(history, exercise)).sets;

/** The exercises that pass `wanted`, the one trained last first. */
export const recentExercises = (
  history: History,
  catalog: Catalog,
  limit: number,
  wanted: (exercise: Exercise) => boolean = () => true,
): Exercise[] => {
  const found = new Map<string, Exercise>();
  for (
    let index = history.length - 1;
    index >= 0 && found.size < limit;
    index--
  ) {
    for (const { exerciseId } of history[index]?.exercises.slice().reverse() ??
      []) {
      const exercise = catalog.get(exerciseId);
      if (wanted(exercise)) found.set(exercise.id, exercise);
    }
  }
  return [...found.values()].slice(0, limit);
};

/** Oldest first. */
export const weighIns = (history: History): WeighIn[] => {
  const entries: WeighIn[] = [];
  for (const { date, bodyWeightKg } of history) {
    if (bodyWeightKg !== null) entries.push({ date, weightKg: bodyWeightKg });
  }
  return entries;
};

export const weighInOn = (
  history: History,
  date: DateKey,
): WeighIn | undefined => weighIns(between(history, date, date))[0];
