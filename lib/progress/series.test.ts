import { logSets, openStore, setsOf, slot } from "@/test/support/memory-device";

import { correctSet, markSetDeleted } from "../edits/sets";
import { saveWeight } from "../edits/weights";
import { buildSeries } from "./series";
import { summarize } from "./summary";

let store;
beforeEach(async () => {
  store = await openStore();
});

const series = (metric, range = "All", today = "2026-06-30") =>
  buildSeries(store.logbook().history, {
    metric,
    range,
    today,
    exercise: { ids: ["lib-bench-press"] },
  });
const values = (...query) => series(...query).points.map(({ value }) => value);

test("each exercise tab has one point a day, from that exercise alone", async () => {
  await logSets(store, "2026-06-01", { count: 3 });
  await logSets(store, "2026-06-01", {
    exerciseId: "lib-squat",
    weightKg: 200,
  });
  await logSets(store, "2026-06-02", { weightKg: 100, reps: 1 });
  await logSets(store, "2026-06-02", { weightKg: 90, reps: 6 });

  expect(values("volume")).toEqual([1800, 640]);
  expect(values("maxWeight")).toEqual([60, 100]);
  expect(values("oneRepMax")).toEqual([80, 108]);
});

test("a range runs back by calendar months, with both ends", async () => {
  const dates = [
    "2025-03-30",
    "2025-03-31",
    "2025-12-30",
    "2025-12-31",
    "2026-02-27",
    "2026-02-28",
    "2026-03-31",
    "2026-04-01",
  ];
  for (const [index, date] of dates.entries())
    await store.apply(saveWeight({ date, weightKg: 70 + index }));

  expect(values("bodyWeight", "1M", "2026-03-31")).toEqual([75, 76]);
  expect(values("bodyWeight", "3M", "2026-03-31")).toEqual([73, 74, 75, 76]);
  expect(values("bodyWeight", "1Y", "2026-03-31")).toEqual([
    71, 72, 73, 74, 75, 76,
  ]);
  expect(values("bodyWeight", "All", "2026-03-31")).toEqual([
    70, 71, 72, 73, 74, 75, 76,
  ]);
});

test("the summary covers the range, and Max weight also knows the all-time best", async () => {
  for (const [date, weightKg] of [
    ["2025-01-01", 120],
    ["2026-06-01", 80],
    ["2026-06-10", 95],
    ["2026-06-20", 90],
  ])
    await logSets(store, date, { weightKg });

  expect(summarize(series("maxWeight", "1M").points)).toEqual({
    current: 90,
    lowest: 80,
    highest: 95,
    change: 10,
  });
  expect(series("maxWeight", "1M").allTime.value).toBe(120);
  expect(series("maxWeight", "1M", "2026-12-01")).toMatchObject({
    points: [],
    gap: "outOfRange",
    allTime: { value: 120 },
  });
});

test("a best falls back once its typo is fixed or deleted", async () => {
  await logSets(store, "2026-06-01", { weightKg: 35 });
  await logSets(store, "2026-06-02", { weightKg: 375 });
  const [typo] = await setsOf(store, "2026-06-02");

  await store.apply(
    correctSet(slot(store, typo.date), typo.id, { weightKg: 37.5, reps: 10 }),
  );
  expect(series("maxWeight").allTime.value).toBe(37.5);
  await store.apply(markSetDeleted(typo, true));
  expect(series("maxWeight").allTime.value).toBe(35);
});

test("a day with only 13 reps has no 1RM point, and the series says why", async () => {
  await logSets(store, "2026-06-01", { weightKg: 80, reps: 13 });
  expect(series("oneRepMax")).toMatchObject({ points: [], gap: "noEstimate" });
});

test("an exercise with only bodyweight sets plots reps", async () => {
  await logSets(store, "2026-06-01", { weightKg: 0, reps: 12 });
  await logSets(store, "2026-06-01", { weightKg: 0, reps: 8 });

  expect(series("maxWeight")).toMatchObject({
    scale: "reps",
    points: [{ value: 12 }],
  });
  expect(series("volume")).toMatchObject({
    scale: "reps",
    points: [{ value: 20 }],
  });
  expect(series("oneRepMax")).toMatchObject({
    points: [],
    gap: "bodyweightOnly",
  });
});
