import { readPushItems } from "@/server/src/sync/push-items";

import { HISTORY_SHAPES, inPushes, sampleHistory } from ".";

const history = (options) =>
  sampleHistory({ userId: "user", endDate: "2026-03-30", seed: 3, ...options });

const payloads = (items, name) =>
  items
    .filter(({ collection }) => collection === name)
    .map(({ payload }) => payload);

describe.each(HISTORY_SHAPES)("%s", (shape) => {
  test.each([1, 17, 1000])("%i sets, valid and ending on the date", (sets) => {
    const items = history({ shape, sets });
    for (const push of inPushes(items)) {
      expect(readPushItems(push, "user")).toEqual(push);
    }
    expect(new Set(items.map(({ docId }) => docId)).size).toBe(items.length);

    const dates = payloads(items, "sets").map(({ date }) => date);
    expect([dates.length, dates.at(-1)]).toEqual([sets, "2026-03-30"]);
    const days =
      (Date.UTC(2026, 2, 30) - Date.parse(dates[0])) / 86_400_000 + 1;
    expect(payloads(items, "weights")).toHaveLength(days);
  });

  test("the seed decides everything", () => {
    const items = history({ shape, sets: 50 });
    expect(history({ shape, sets: 50 })).toEqual(items);
    expect(history({ shape, sets: 50, seed: 4 })).not.toEqual(items);
  });
});

test.each([
  [0, 0],
  [4_000, 1],
  [40_000, 10],
])("%i typical sets span about %i years", (sets, years) => {
  expect(payloads(history({ sets }), "weights").length / 365).toBeCloseTo(
    years,
    0,
  );
});

test("many-exercises has 500 under different names", () => {
  const items = history({ shape: "many-exercises", sets: 10 });
  const names = payloads(items, "exercises").map(({ name }) => name);
  expect(new Set(names).size).toBe(500);
});
