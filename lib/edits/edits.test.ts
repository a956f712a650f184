import {
  dayOf,
  logSets,
  MemoryStorage,
  openStore,
  setsOf,
  slot,
} from "@/test/support/memory-device";

import { lastDatesBefore, recentExercises, weighIns } from "../history";
import {
  defineExercise,
  markExerciseHidden,
  orderExercises,
} from "./exercises";
import { correctSet, markSetDeleted, orderDay, repeatLastSet } from "./sets";
import { markWeightDeleted, saveWeight } from "./weights";

const DATE = "2026-05-05";

let store;
beforeEach(async () => {
  store = await openStore(undefined, { now: () => 1_000_000 });
});

const exerciseNames = async () =>
  (await dayOf(store, DATE)).sessions.map(({ exercise }) => exercise.name);

test("one set is one pending change, and a note counts only when it changes", async () => {
  await logSets(store, DATE, { note: "" });
  expect(store.logbook().pending).toBe(1);
  await logSets(store, DATE, { note: "Paused" });
  await logSets(store, DATE, { note: "Paused" });
  expect(store.logbook().pending).toBe(4);
});

test("quick repeats each add the exact last set", async () => {
  await logSets(store, DATE, { weightKg: 62.75, reps: 8 });
  await Promise.all(
    [1, 2, 3].map(() => store.apply(repeatLastSet(slot(store, DATE)))),
  );
  expect((await dayOf(store, DATE)).totals).toMatchObject({
    sets: 4,
    volumeKg: 2008,
  });
});

test("Undo puts a set back in its place, and its exercise never moves", async () => {
  await logSets(store, DATE, { reps: 1 });
  await logSets(store, DATE, { reps: 2, exerciseId: "lib-squat" });
  await logSets(store, DATE, { reps: 3 });
  const [first] = await setsOf(store, DATE);

  await store.apply(markSetDeleted(first, true));
  expect((await setsOf(store, DATE)).map(({ reps }) => reps)).toEqual([3, 2]);
  await store.apply(markSetDeleted(first, false));
  expect((await setsOf(store, DATE)).map(({ reps }) => reps)).toEqual([
    1, 3, 2,
  ]);
});

test("saving a set unchanged queues nothing, and an emptied note is deleted", async () => {
  await logSets(store, DATE, { note: "Paused" });
  await store.settle(await store.pending(10), "synced");
  const [set] = await setsOf(store, DATE);

  await store.apply(correctSet(slot(store, DATE), set.id, set, ""));
  expect(await store.pending(10)).toMatchObject([
    { collection: "notes", deleted: true, text: "" },
  ]);
});

test("exercises missing from a dragged order follow it as they were begun", async () => {
  for (const exerciseId of ["lib-squat", "lib-deadlift"])
    await logSets(store, DATE, { exerciseId });
  await store.apply(orderDay(DATE, ["lib-deadlift", "lib-squat"]));
  for (const exerciseId of ["lib-pull-up", "lib-bench-press"])
    await logSets(store, DATE, { exerciseId });
  expect(await exerciseNames()).toEqual([
    "Deadlift",
    "Squat",
    "Pull-Up",
    "Bench Press",
  ]);
});

test("a day refuses its 1001st set and keeps the rest", async () => {
  await logSets(store, DATE, { count: 1000 });
  await expect(logSets(store, DATE)).rejects.toThrow(
    "A day holds at most 1000 sets",
  );
  expect(await setsOf(store, DATE)).toHaveLength(1000);
});

test("past sessions and recent exercises come newest first", async () => {
  for (const day of [1, 2, 3, 4, 5, 6]) await logSets(store, `2026-05-0${day}`);
  for (const exerciseId of ["lib-squat", "lib-deadlift", "lib-squat"])
    await logSets(store, "2026-05-06", { exerciseId });
  const { history, catalog } = store.logbook();

  expect(
    lastDatesBefore(history, catalog.get("lib-bench-press"), DATE, 3),
  ).toEqual(["2026-05-04", "2026-05-03", "2026-05-02"]);
  expect(recentExercises(history, catalog, 5).map(({ name }) => name)).toEqual([
    "Squat",
    "Deadlift",
    "Bench Press",
  ]);
});

test("a rename shows on past days", async () => {
  await store.apply(
    defineExercise(["own"], { name: "Landmine", bodyPart: "shoulders" }),
  );
  await logSets(store, DATE, { exerciseId: "own" });
  await store.apply(
    defineExercise(["own"], { name: "Landmine Press", bodyPart: "shoulders" }),
  );
  expect(await exerciseNames()).toEqual(["Landmine Press"]);
});

test("hiding keeps an exercise's place, and reordering keeps it hidden", async () => {
  const other = () =>
    store.logbook().catalog.all.filter(({ bodyPart }) => bodyPart === "other");
  const before = other().map(({ id }) => id);
  await store.apply(markExerciseHidden(other()[1], true));
  await store.apply(orderExercises(other().toReversed()));

  expect(other().map(({ id }) => id)).toEqual(before.toReversed());
  expect(other().at(-2).hidden).toBe(true);
});

test("undoing a weight's deletion leaves a newer entry alone", async () => {
  await store.apply(saveWeight({ date: DATE, weightKg: 72 }));
  await store.apply(markWeightDeleted(DATE, true));
  await store.apply(saveWeight({ date: DATE, weightKg: 75 }));
  await store.apply(markWeightDeleted(DATE, false));
  expect(weighIns(store.logbook().history)).toEqual([
    { date: DATE, weightKg: 75 },
  ]);
});

test("a kill while a weight moves to another date never loses it", async () => {
  for (let writes = 0, done = false; !done; writes++) {
    const storage = new MemoryStorage();
    const first = await openStore(storage);
    await first.apply(saveWeight({ date: DATE, weightKg: 72.4 }));
    storage.writesLeft = writes;
    done = await first
      .apply(saveWeight({ date: "2026-04-01", weightKg: 72.4 }, DATE))
      .then(
        () => true,
        () => false,
      );

    const entries = weighIns(
      (await openStore(new MemoryStorage(storage.values))).logbook().history,
    );
    expect(entries.length).toBeGreaterThan(0);
    if (done) expect(entries).toEqual([{ date: "2026-04-01", weightKg: 72.4 }]);
  }
});
