import * as z from "zod";

import type { DateKey } from "../dates";
import { combineTotals } from "../set-math";
import type { DaySummary } from "./day-summary";
import { seal, unseal } from "./envelope";

type ExerciseRow = [
  idIndex: number,
  sets: number,
  reps: number,
  volumeKg: number,
  maxWeightKg: number,
  maxReps: number,
  oneRepMaxKg: number,
];
type DayRow = [
  date: DateKey,
  bodyWeightKg: number | null,
  pending: number,
  rejected: number,
  exercises: ExerciseRow[],
];

// Launch reads every month, so the many exercise rows get one cheap check each.
const isExerciseRow = (row: unknown): boolean =>
  Array.isArray(row) && row.length === 7 && row.every(Number.isFinite);

const monthSchema = z.tuple([
  z.string().array(),
  z
    .custom<DayRow>(
      (row) =>
        Array.isArray(row) &&
        typeof row[0] === "string" &&
        Array.isArray(row[4]) &&
        row[4].every(isExerciseRow),
    )
    .array(),
]);

export const encodeSummaries = (days: readonly DaySummary[]): string => {
  const ids = [
    ...new Set(
      days.flatMap((day) => day.exercises.map((each) => each.exerciseId)),
    ),
  ];
  const rows = days.map((day): DayRow => [
    day.date,
    day.bodyWeightKg,
    day.pending,
    day.rejected,
    day.exercises.map((each) => [
      ids.indexOf(each.exerciseId),
      each.sets,
      each.reps,
      each.volumeKg,
      each.maxWeightKg,
      each.maxReps,
      each.oneRepMaxKg,
    ]),
  ]);
  return seal([ids, rows]);
};

/** An unreadable month gives no days, and the store then rebuilds them from their records. */
export const decodeSummaries = (text: string | undefined): DaySummary[] => {
  const [ids = [], days = []] = unseal(text, monthSchema) ?? [];
  return days.map(([date, bodyWeightKg, pending, rejected, rows]) => {
    const exercises = rows.map(
      ([idIndex, sets, reps, volumeKg, maxWeightKg, maxReps, oneRepMaxKg]) => ({
        exerciseId: ids[idIndex] ?? "",
        sets,
        reps,
        volumeKg,
        maxWeightKg,
        maxReps,
        oneRepMaxKg,
      }),
    );
    return {
      date,
      totals: combineTotals(exercises),
      exercises,
      bodyWeightKg,
      pending,
      rejected,
    };
  });
};
