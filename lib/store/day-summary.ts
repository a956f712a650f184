import { compareText, groupBy } from "../collections";
import type { DateKey } from "../dates";
import { combineTotals, type Totals, totalsOf } from "../set-math";
import { countUnsent, liveDocsOf, type StoredDoc, type Unsent } from "./docs";

export type ExerciseTotals = Totals & { exerciseId: string };

/** What calendars and graphs need of a day, so that they never read its sets. */
export type DaySummary = Unsent & {
  date: DateKey;
  /** Of all exercises. A training day has `totals.sets > 0`. */
  totals: Totals;
  /** The one trained last is at the end. */
  exercises: readonly ExerciseTotals[];
  bodyWeightKg: number | null;
};

export const summarizeDay = (
  date: DateKey,
  docs: readonly StoredDoc[],
): DaySummary => {
  const sets = liveDocsOf(docs, "sets").sort(
    (a, b) =>
      compareText(a.createdAt, b.createdAt) ||
      a.order - b.order ||
      compareText(a.id, b.id),
  );
  const exercises = Array.from(
    groupBy(sets.reverse(), (set) => set.exerciseId),
    ([exerciseId, lifts]) => ({ exerciseId, ...totalsOf(lifts) }),
  ).reverse();
  return {
    date,
    totals: combineTotals(exercises),
    exercises,
    bodyWeightKg: liveDocsOf(docs, "weights")[0]?.weightKg ?? null,
    ...countUnsent(docs),
  };
};

export const hasRecords = (day: DaySummary | undefined): boolean =>
  day !== undefined && (day.totals.sets > 0 || day.bodyWeightKg !== null);
