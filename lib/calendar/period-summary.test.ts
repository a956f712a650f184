import { may, trainingOn } from "@/test/support/day-summaries";

import { dayToFeature, summarizeYear, yearsToChoose } from "./period-summary";

const history = trainingOn(
  "2023-06-01",
  "2025-01-01",
  "2025-12-31",
  "2026-01-01",
  may(9),
  may(11),
  "2099-01-01",
);

test("a year counts its own days, up to today", () => {
  expect(summarizeYear(history, 2025, may(10))).toMatchObject({
    trainingDays: 2,
    volumeKg: 1200,
  });
  expect(summarizeYear(history, 2026, may(10)).trainingDays).toBe(2);
});

test("the years to choose are this one and earlier ones with training", () => {
  expect(yearsToChoose(history, "2027-02-01")).toEqual([
    2027, 2026, 2025, 2023,
  ]);
  expect(yearsToChoose([], may(10))).toEqual([2026]);
});

test("a year opens on its last training day, or else on its last day so far", () => {
  expect(dayToFeature(history, 2026, may(10))).toBe(may(9));
  expect(dayToFeature(history, 2024, may(10))).toBe("2024-12-31");
  expect(dayToFeature([], 2026, may(10))).toBe(may(10));
});
