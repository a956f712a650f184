import { historyOf, may } from "@/test/support/day-summaries";

import { layOutYear, shadeDays, STRIP_WEEKS } from "./heat-map";

test.each([
  [
    [10, 20, 30, 40, 50, 60, 70, 80],
    [1, 1, 2, 2, 3, 3, 4, 4],
  ],
  [
    [1000, 12, 11, 10],
    [4, 3, 2, 1],
  ],
  [
    [60, 60, 60],
    [4, 4, 4],
  ],
  [
    [0, 0, 0, 10, 20, 30, 40],
    [1, 1, 1, 1, 2, 3, 4],
  ],
  [[0], [1]],
])("days at %j kg take the shades %j", (weights, shades) => {
  const days = weights.map((weightKg, index) => [
    may(index + 1),
    { sets: 1, weightKg },
  ]);
  expect([...shadeDays(historyOf(Object.fromEntries(days))).values()]).toEqual(
    shades,
  );
});

test("a day without sets has no shade", () => {
  expect(shadeDays(historyOf({ [may(1)]: { bodyWeightKg: 72 } })).size).toBe(0);
});

// The calendar repeats after 28 years.
test.each([0, 1])(
  "with week start %i every date has its own cell, in its weekday's row",
  (weekStart) => {
    for (let year = 2001; year <= 2028; year++) {
      const strips = layOutYear(year, weekStart);
      const cells = strips.flatMap((strip) => strip.cells);
      const places = strips.flatMap((strip, index) =>
        strip.cells.map(({ column, row }) => `${index} ${column} ${row}`),
      );
      const length = year % 4 === 0 ? 366 : 365;

      expect(new Set(cells.map((cell) => cell.date)).size).toBe(length);
      expect(new Set(places).size).toBe(length);
      expect(
        cells.filter(
          ({ date, column, row }) =>
            column >= STRIP_WEEKS ||
            new Date(date).getUTCDay() !== (row + weekStart) % 7,
        ),
      ).toEqual([]);
    }
  },
);
