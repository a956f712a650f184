import { TEXT } from "@/constants/texts";
import { dayOrderId, noteId } from "@/contract/doc-ids";

import type { DateKey } from "../dates";
import { buildSession, type WorkoutSet } from "../day";
import type { Exercise } from "../exercises/catalog";
import { newId } from "../new-id";
import type { Lift } from "../set-math";
import { type Doc, docsOf, liveDocsOf, type StoredDoc } from "../store/docs";
import type { Edit } from "../store/record-store";
import { EditRefused } from "./edit-refused";

/** A day is one stored value, and this keeps it small. */
const MAX_SETS_PER_DAY = 1000;

type Slot = { date: DateKey; exercise: Exercise };

const dayEdit = (
  date: DateKey,
  plan: (docs: readonly StoredDoc[], now: number) => Doc[],
): Edit => ({
  dates: [date],
  plan: (logbook, now) => plan(logbook.docsOn(date) ?? [], now),
});

const newSets = (
  { date, exercise }: Slot,
  { weightKg, reps }: Lift,
  count: number,
  docs: readonly StoredDoc[],
  now: number,
): WorkoutSet[] => {
  if (liveDocsOf(docs, "sets").length + count > MAX_SETS_PER_DAY) {
    throw new EditRefused(TEXT.day.dayFull(MAX_SETS_PER_DAY));
  }
  const sets = docsOf(docs, "sets");
  const order = Math.max(-1, ...sets.map((set) => set.order)) + 1;
  // Later than every set of the day, so that a new exercise lands last even on a slow clock.
  const createdAt = new Date(
    Math.max(now, ...sets.map((set) => Date.parse(set.createdAt) + 1)),
  ).toISOString();

  return Array.from({ length: count }, (_, index) => ({
    collection: "sets",
    id: newId(),
    deleted: false,
    date,
    exerciseId: exercise.id,
    weightKg,
    reps,
    order: order + index,
    createdAt,
  }));
};

/** `note` is `undefined` when the user left it alone. Namesakes' notes were shown joined, so they are cleared. */
const noteChanges = (
  { date, exercise }: Slot,
  note: string | undefined,
  docs: readonly StoredDoc[],
): Doc<"notes">[] => {
  if (note === undefined) return [];
  const stored = liveDocsOf(docs, "notes");
  return exercise.ids.flatMap((exerciseId) => {
    const id = noteId(date, exerciseId);
    const text = exerciseId === exercise.id ? note : "";
    const unchanged =
      text === (stored.find((doc) => doc.id === id)?.text ?? "");
    return unchanged
      ? []
      : {
          collection: "notes",
          id,
          deleted: text === "",
          date,
          exerciseId,
          text,
        };
  });
};

const changedSet = (
  id: string,
  change: Partial<WorkoutSet>,
  docs: readonly StoredDoc[],
): WorkoutSet[] =>
  docsOf(docs, "sets")
    .filter(
      (set) =>
        set.id === id &&
        Object.entries(change).some(
          ([field, value]) => set[field as keyof WorkoutSet] !== value,
        ),
    )
    .map((set) => ({ ...set, ...change }));

export const addSets = (
  slot: Slot,
  lift: Lift,
  count: number,
  note?: string,
): Edit =>
  dayEdit(slot.date, (docs, now) => [
    ...newSets(slot, lift, count, docs, now),
    ...noteChanges(slot, note, docs),
  ]);

export const repeatLastSet = (slot: Slot): Edit =>
  dayEdit(slot.date, (docs, now) => {
    const last = buildSession(slot.date, docs, slot.exercise).sets.at(-1);
    return last ? newSets(slot, last, 1, docs, now) : [];
  });

export const correctSet = (
  slot: Slot,
  id: string,
  { weightKg, reps }: Lift,
  note?: string,
): Edit =>
  dayEdit(slot.date, (docs) => [
    ...changedSet(id, { weightKg, reps, deleted: false }, docs),
    ...noteChanges(slot, note, docs),
  ]);

/** Deletes a set, or with `false` brings it back in its old place. */
export const markSetDeleted = (
  { date, id }: Pick<WorkoutSet, "date" | "id">,
  deleted: boolean,
): Edit => dayEdit(date, (docs) => changedSet(id, { deleted }, docs));

export const orderDay = (date: DateKey, exerciseIds: string[]): Edit =>
  dayEdit(date, () => [
    {
      collection: "dayOrders",
      id: dayOrderId(date),
      deleted: false,
      date,
      exerciseIds,
    },
  ]);
