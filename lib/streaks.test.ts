/** @jest-environment ./test/support/zone-environment.js */
import { may, trainingInMay, trainingOn } from "@/test/support/day-summaries";
import { logSets, openStore, setsOf } from "@/test/support/memory-device";

import { markSetDeleted } from "./edits/sets";
import { saveWeight } from "./edits/weights";
import {
  bestRuns,
  longestOf,
  runsAsOf,
  streakAsOf,
  weekStreaksAsOf,
} from "./streaks";

const streaks = (history, date) => ({
  current: streakAsOf(history, date),
  longest: longestOf(runsAsOf(history, date)),
});

const storeWith = async (...days) => {
  const store = await openStore();
  for (const day of days) await logSets(store, may(day));
  return store;
};

test("a change of the clocks breaks no streak", () => {
  setTimeZone("Europe/London");
  expect(new Date(2026, 2, 30) - new Date(2026, 2, 29)).toBe(23 * 3_600_000);

  const spring = trainingOn("2026-03-28", "2026-03-29", "2026-03-30");
  expect(streaks(spring, "2026-03-30")).toEqual({ current: 3, longest: 3 });
  const autumn = trainingOn("2026-10-24", "2026-10-25");
  expect(streaks(autumn, "2026-10-26")).toEqual({ current: 2, longest: 2 });
});

test("a streak lives through one empty day, and a back-filled day revives it", async () => {
  const store = await storeWith(1, 2, 3);
  const on = (day) => streaks(store.logbook().history, may(day));
  expect(on(4)).toEqual({ current: 3, longest: 3 });
  expect(on(5)).toEqual({ current: 0, longest: 3 });

  await logSets(store, may(4));
  expect(on(5)).toEqual({ current: 4, longest: 4 });
});

test("deleting a day's only set splits a run, and Undo joins it", async () => {
  const store = await storeWith(1, 2, 3, 4, 5);
  const now = () => streaks(store.logbook().history, may(5));
  const [set] = await setsOf(store, may(3));

  await store.apply(markSetDeleted(set, true));
  expect(now()).toEqual({ current: 2, longest: 2 });
  await store.apply(markSetDeleted(set, false));
  expect(now()).toEqual({ current: 5, longest: 5 });
});

test.each([
  ["2025-12-31", "2026-01-01", [2]],
  ["2024-02-28", "2024-03-01", [1, 1]],
  ["2026-02-28", "2026-03-01", [2]],
])("sets on %s and %s make runs of %j", (first, second, lengths) => {
  const runs = runsAsOf(trainingOn(first, second), second);
  expect(runs.map((run) => run.length)).toEqual(lengths);
});

test("a weight entry or a note alone makes no training day", async () => {
  const store = await openStore();
  await store.apply(saveWeight({ date: may(1), weightKg: 72 }));
  await logSets(store, may(2), { note: "Sore shoulder" });
  await store.apply(markSetDeleted((await setsOf(store, may(2)))[0], true));

  expect(store.logbook().docsOn(may(2))).toContainEqual(
    expect.objectContaining({ text: "Sore shoulder", deleted: false }),
  );
  expect(streaks(store.logbook().history, may(2))).toEqual({
    current: 0,
    longest: 0,
  });
});

test("a bodyweight set makes a training day", async () => {
  const store = await openStore();
  await logSets(store, may(1), { weightKg: 0 });
  expect(streakAsOf(store.logbook().history, may(1))).toBe(1);
});

test("later days count only once their date comes", () => {
  const history = trainingInMay(1, 2, 3);
  expect(streaks(history, "2026-04-30")).toEqual({ current: 0, longest: 0 });
  expect(streaks(history, may(2))).toEqual({ current: 2, longest: 2 });
  expect(streaks(history, may(3))).toEqual({ current: 3, longest: 3 });
});

test("the best runs come longest first, and the later of two equals first", () => {
  const runs = runsAsOf(trainingInMay(1, 2, 4, 5, 6, 8, 10, 11), may(31));
  expect(bestRuns(runs, 3)).toEqual([
    { from: may(4), to: may(6), length: 3 },
    { from: may(10), to: may(11), length: 2 },
    { from: may(1), to: may(2), length: 2 },
  ]);
});

// 3, 10, 17, 24 and 31 May 2026 are Sundays.
test.each([
  [[], 20, 1, 0, 0],
  [[4, 6, 17, 18], 18, 1, 3, 3],
  [[4, 6, 17, 18], 18, 0, 1, 1],
  [[3, 4], 17, 1, 2, 2],
  [[3, 4], 18, 1, 0, 2],
  [[4, 12], 11, 1, 1, 1],
])(
  "training on %j May, seen on the %ith with week start %i, is %i weeks in a row and at most %i",
  (days, today, weekStart, current, longest) => {
    expect(
      weekStreaksAsOf(trainingInMay(...days), may(today), weekStart),
    ).toEqual({ current, longest });
  },
);
