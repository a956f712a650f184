import { shallow } from "zustand/vanilla/shallow";

import type { User } from "@/contract/accounts";
import type { Settings } from "@/contract/records";

import type { DateKey } from "../dates";
import { buildCatalog, type Catalog } from "../exercises/catalog";
import type { History } from "../history";
import type { BucketStore } from "./bucket-store";
import { dayBucket, UNDATED_BUCKETS } from "./buckets";
import {
  countUnsent,
  docsOf,
  liveDocsOf,
  type StoredDoc,
  type Unsent,
} from "./docs";

/** One user's records at one moment. A part that did not change stays the same object. */
export type Logbook = Settings &
  Unsent & {
    userId: string;
    history: History;
    catalog: Catalog;
    /** `undefined` until that day has been loaded. */
    docsOn(date: DateKey): readonly StoredDoc[] | undefined;
    complete: boolean;
    damaged: boolean;
  };

/** An exercise deleted on one device lives on if another logged sets for it. */
const survivingExercises = (
  docs: readonly StoredDoc[],
  history: History,
): StoredDoc<"exercises">[] => {
  const exercises = docsOf(docs, "exercises");
  const gone = new Set(
    exercises.filter((doc) => doc.deleted).map((doc) => doc.id),
  );
  if (gone.size > 0) {
    for (const day of history)
      for (const { exerciseId } of day.exercises) gone.delete(exerciseId);
  }
  return exercises.filter((doc) => !gone.has(doc.id));
};

/** Gives a function that takes the current logbook from the store. */
export const logbookReader = (
  buckets: BucketStore,
  user: User,
): (() => Logbook) => {
  let built: { from: StoredDoc[]; catalog: Catalog } | undefined;

  return () => {
    const { history } = buckets.index;
    const held = buckets.heldDocs();
    const undated = UNDATED_BUCKETS.flatMap((bucket) => held.get(bucket) ?? []);

    const exercises = survivingExercises(undated, history);
    const prefs = liveDocsOf(undated, "exercisePrefs");
    const from = [...exercises, ...prefs];
    if (!built || !shallow(built.from, from))
      built = { from, catalog: buildCatalog(exercises, prefs) };

    const unsent = countUnsent(undated);
    for (const day of history) {
      unsent.pending += day.pending;
      unsent.rejected += day.rejected;
    }

    // The account's settings stand in until a record exists, and are never written as one.
    const { unit, weekStart } = liveDocsOf(undated, "settings")[0] ?? user;
    return {
      userId: user.id,
      unit,
      weekStart,
      history,
      catalog: built.catalog,
      docsOn: (date) => held.get(dayBucket(date)),
      ...unsent,
      complete: buckets.pull.complete,
      damaged: buckets.pull.damaged,
    };
  };
};

export const unsentCount = ({ pending, rejected }: Unsent): number =>
  pending + rejected;
