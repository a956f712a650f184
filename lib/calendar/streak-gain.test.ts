import { may } from "@/test/support/day-summaries";
import { logSets, openStore, setsOf } from "@/test/support/memory-device";

import { markSetDeleted } from "../edits/sets";
import { saveWeight } from "../edits/weights";
import { createGainCounter } from "./streak-gain";

const TODAY = may(10);
let store;
let countGain;

beforeEach(async () => {
  store = await openStore();
  for (const day of [5, 6, 8, 9]) await logSets(store, may(day));
  countGain = createGainCounter();
});

const gainFrom = async (change) => {
  const before = store.logbook().history;
  await change();
  return countGain(before, store.logbook().history, TODAY);
};

test("the day's first set gains a day, and its second nothing", async () => {
  expect(await gainFrom(() => logSets(store, TODAY))).toBe(1);
  expect(await gainFrom(() => logSets(store, TODAY))).toBe(0);
});

test("a back-filled day gains the run that it joins, if that reaches today", async () => {
  expect(await gainFrom(() => logSets(store, may(4)))).toBe(0);
  expect(await gainFrom(() => logSets(store, may(7)))).toBe(4);
});

test("Undo gains nothing", async () => {
  const [set] = await setsOf(store, may(9));
  for (const deleted of [true, false])
    expect(
      await gainFrom(() => store.apply(markSetDeleted(set, deleted))),
    ).toBe(0);
});

test("a synced set gains nothing, even on a day with an unsent body weight", async () => {
  const other = await openStore();
  await logSets(other, TODAY);
  const docs = (await other.pending(10)).map((doc) => ({
    ...doc,
    mark: "synced",
  }));

  expect(
    await gainFrom(() =>
      store.apply(saveWeight({ date: TODAY, weightKg: 72 })),
    ),
  ).toBe(0);
  expect(
    await gainFrom(() =>
      store.merge({ docs, cursor: "2026-05-10T12:00:00.000Z", more: false }),
    ),
  ).toBe(0);
  expect(await setsOf(store, TODAY)).toHaveLength(1);
});
