import { historyOf, may } from "@/test/support/day-summaries";

import { describeMonth } from "./month-report";

const history = historyOf({
  "2026-04-02": { sets: 5, bodyWeightKg: 73 },
  "2026-04-10": { bodyWeightKg: 73.4 },
  "2026-04-11": { sets: 2, bodyWeightKg: 72.8 },
  [may(1)]: { sets: 1, weightKg: 100, bodyWeightKg: 72.9 },
  [may(10)]: { sets: 3, bodyWeightKg: 72.4 },
  [may(11)]: { sets: 3, bodyWeightKg: 72.9 },
});

test("an unfinished month is set against the same days of the month before", () => {
  expect(describeMonth(history, "2026-05", may(10), "kg")).toMatchObject({
    title: "May so far",
    against: "vs 1–10 Apr",
    figures: {
      days: { value: "2", note: "1 more", trend: "up" },
      sets: { value: "4", note: "1 fewer", trend: "down" },
      volume: { value: "2800", note: "200 kg less", trend: "down" },
      weight: { value: "-0.5", note: "was +0.4 kg" },
    },
  });
});

test("a finished month is set against the whole month before", () => {
  expect(describeMonth(history, "2026-05", "2026-06-01", "kg")).toMatchObject({
    title: "May",
    against: "vs April",
    figures: {
      days: { value: "3", note: "1 more" },
      sets: { value: "7", note: "the same" },
      volume: { value: "4600", note: "400 kg more" },
      weight: { value: "0.0", note: "was -0.2 kg" },
    },
  });
});

test("figures are converted before they are rounded", () => {
  expect(
    describeMonth(history, "2026-05", may(10), "lb").figures,
  ).toMatchObject({
    volume: { value: "6172.9", unit: "lb", note: "440.9 lb less" },
    weight: { value: "-1.1", unit: "lb", note: "was +0.9 lb" },
  });
});

test.each([
  ["2026-03-31", "vs 1–28 Feb"],
  ["2024-03-30", "vs 1–29 Feb"],
  ["2026-01-01", "vs 1 Dec"],
])("on %s the comparison is %s", (today, against) => {
  expect(describeMonth([], today.slice(0, 7), today, "kg").against).toBe(
    against,
  );
});

test("one body weight makes no change, and two empty months no comparison", () => {
  const lone = historyOf({ [may(1)]: { bodyWeightKg: 72 } });
  const { figures } = describeMonth(lone, "2026-05", may(10), "kg");
  expect(
    Object.values(figures).map(({ value, note }) => [value, note]),
  ).toEqual([
    ["0", undefined],
    ["0", undefined],
    ["0", undefined],
    [undefined, undefined],
  ]);
});
