import {
  historyOf,
  may,
  trainingInMay,
  trainingOn,
} from "@/test/support/day-summaries";

import { layOutMonth } from "./month-grid";

test.each([
  ["2026-03", 1, 7, 6, 31],
  ["2026-03", 0, 1, 5, 31],
  ["2026-02", 0, 1, 4, 28],
  ["2024-02", 1, 4, 5, 29],
])(
  "%s with week start %i begins in column %i and has %i rows",
  (month, weekStart, column, rows, length) => {
    const layout = layOutMonth([], month, weekStart, may(1));
    expect(layout.days[0]).toMatchObject({
      date: `${month}-01`,
      row: 0,
      column: column - 1,
    });
    expect(layout.days.at(-1)).toMatchObject({
      date: `${month}-${length}`,
      row: rows - 1,
    });
    expect(layout.rows).toBe(rows);
  },
);

test("a run is open where it crosses a row or a month", () => {
  const history = trainingOn("2026-04-30", ...[1, 2, 3, 4, 5, 7].map(may));
  const bandsOf = (month) => layOutMonth(history, month, 1, may(20)).bands;

  expect(bandsOf("2026-04")).toEqual([
    { row: 4, firstColumn: 3, lastColumn: 3, openStart: false, openEnd: true },
  ]);
  expect(bandsOf("2026-05")).toEqual([
    { row: 0, firstColumn: 4, lastColumn: 6, openStart: true, openEnd: true },
    { row: 1, firstColumn: 0, lastColumn: 1, openStart: true, openEnd: false },
  ]);
});

test("tomorrow's synced set has its dot but no band yet", () => {
  const { days, bands } = layOutMonth(
    trainingInMay(5, 6),
    "2026-05",
    1,
    may(5),
  );
  expect(days[5]).toMatchObject({ date: may(6), trained: true });
  expect(bands).toEqual([]);
});

test("a day can have a dot, a ring, both or neither", () => {
  const history = historyOf({
    [may(1)]: { sets: 1 },
    [may(2)]: { bodyWeightKg: 72 },
    [may(3)]: { sets: 1, bodyWeightKg: 72 },
    [may(4)]: {},
  });
  const { days } = layOutMonth(history, "2026-05", 1, may(5));
  expect(days.filter((day) => day.trained).map((day) => day.date)).toEqual([
    may(1),
    may(3),
  ]);
  expect(days.filter((day) => day.weighed).map((day) => day.date)).toEqual([
    may(2),
    may(3),
  ]);
});
