import { compareText, groupBy } from "./collections";
import type { DateKey } from "./dates";
import type { Catalog, Exercise } from "./exercises/catalog";
import type { Totals } from "./set-math";
import { summarizeDay } from "./store/day-summary";
import { type Doc, docsOf, liveDocsOf, type StoredDoc } from "./store/docs";

export type WorkoutSet = Doc<"sets">;

/** One exercise on one date. */
export type Session = {
  date: DateKey;
  exercise: Exercise;
  sets: readonly WorkoutSet[];
  note: string;
};

export type Day = {
  date: DateKey;
  /** In the user's order. Each has at least one set. */
  sessions: readonly Session[];
  totals: Totals;
  bodyWeightKg: number | null;
};

const byCreation = (a: WorkoutSet, b: WorkoutSet): number =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const buildSession = (
  date: DateKey,
  docs: readonly StoredDoc[],
  exercise: Exercise,
): Session => {
  const mine = docs.filter(
    (doc) => "exerciseId" in doc && exercise.ids.includes(doc.exerciseId),
  );
  return {
    date,
    exercise,
    sets: liveDocsOf(mine, "sets").sort(
      (a, b) => a.order - b.order || byCreation(a, b),
    ),
    note: liveDocsOf(mine, "notes")
      .sort((a, b) => compareText(a.id, b.id))
      .map((note) => note.text)
      .join("\n"),
  };
};

export const buildDay = (
  date: DateKey,
  docs: readonly StoredDoc[],
  catalog: Catalog,
): Day => {
  const dragged = liveDocsOf(docs, "dayOrders")[0]?.exerciseIds ?? [];
  // Deleted sets count here, so that deleting a first set does not move its exercise.
  const begun = docsOf(docs, "sets")
    .sort(byCreation)
    .map((set) => set.exerciseId);
  const exercises = groupBy(
    [...new Set([...dragged, ...begun])].map(catalog.get),
    ({ id }) => id,
  );
  const { totals, bodyWeightKg } = summarizeDay(date, docs);

  return {
    date,
    sessions: Array.from(exercises.values(), ([exercise]) =>
      buildSession(date, docs, exercise),
    ).filter((session) => session.sets.length > 0),
    totals,
    bodyWeightKg,
  };
};
