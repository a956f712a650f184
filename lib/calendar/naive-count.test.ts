/** @jest-environment ./test/support/zone-environment.js */
import fc from "fast-check";

import { logSets, openStore, setsOf } from "@/test/support/memory-device";

import { markSetDeleted } from "../edits/sets";
import { runsAsOf, streakAsOf, weekStreaksAsOf } from "../streaks";
import { layOutMonth } from "./month-grid";

// With their offsets in January. Santiago's clocks change at midnight, and Lord Howe's by half an hour.
const ZONES = [
  ["UTC", 0],
  ["Europe/Berlin", 60],
  ["America/Los_Angeles", -480],
  ["America/Santiago", -180],
  ["Australia/Lord_Howe", 660],
  ["Pacific/Kiritimati", 840],
  ["Pacific/Pago_Pago", -660],
];
// Three weeks across a new year, a leap day, and the changes of the clocks.
const STARTS = [
  "2025-12-22",
  "2024-02-20",
  "2026-03-20",
  "2026-08-25",
  "2026-09-24",
  "2026-10-18",
];
const SPAN = 21;

const anyDay = fc.integer({ min: 0, max: SPAN - 1 });
const anyCase = fc.record({
  start: fc.constantFrom(...STARTS),
  weekStart: fc.constantFrom(0, 1),
  today: fc.integer({ min: 5, max: SPAN + 8 }),
  edits: fc.array(fc.tuple(fc.constantFrom("add", "add", "delete"), anyDay), {
    maxLength: 60,
    size: "max",
  }),
});

const lengthsOf = (flags) =>
  (flags.map(Number).join("").match(/1+/g) ?? []).map((run) => run.length);
const trailing = (flags) =>
  flags
    .map(Number)
    .join("")
    .match(/(1*)0?$/)[1].length;

const check = async ({ start, weekStart, today, edits }) => {
  // The naive side counts in UTC days from `start`, and shares no code with the app.
  const instant = (day) => new Date(Date.parse(start) + day * 86_400_000);
  const dateOf = (day) => instant(day).toISOString().slice(0, 10);
  const columnOf = (day) => (instant(day).getUTCDay() + 7 - weekStart) % 7;
  const days = Array.from({ length: today + 1 }, (_, day) => day);
  const sets = Array(SPAN).fill(0);
  const store = await openStore();

  for (const [edit, day] of edits) {
    if (edit === "add") {
      await logSets(store, dateOf(day));
      sets[day]++;
    } else if (sets[day] > 0) {
      await store.apply(
        markSetDeleted((await setsOf(store, dateOf(day)))[0], true),
      );
      sets[day]--;
    }
    const trained = days.map((each) => sets[each] > 0);
    const { history } = store.logbook();
    expect(streakAsOf(history, dateOf(today))).toBe(trailing(trained));
    expect(runsAsOf(history, dateOf(today)).map((run) => run.length)).toEqual(
      lengthsOf(trained),
    );
  }

  const { history } = store.logbook();
  const counts = (day) => day <= today && sets[day] > 0;

  const weeks = [];
  for (const day of days) {
    if (day === 0 || columnOf(day) === 0) weeks.push(false);
    weeks[weeks.length - 1] ||= counts(day);
  }
  expect(weekStreaksAsOf(history, dateOf(today), weekStart)).toEqual({
    current: trailing(weeks),
    longest: Math.max(0, ...lengthsOf(weeks)),
  });

  const monthOf = (day) => dateOf(day).slice(0, 7);
  const side = (day, neighbour) => {
    if (!counts(neighbour)) return "closed";
    const inLine =
      monthOf(day) === monthOf(neighbour) &&
      Math.abs(columnOf(day) - columnOf(neighbour)) === 1;
    return inLine ? "joined" : "open";
  };
  const drawn = [...new Set(days.map(monthOf))].flatMap((month) => {
    const layout = layOutMonth(history, month, weekStart, dateOf(today));
    const end = (open) => (open ? "open" : "closed");
    return layout.bands.flatMap((band) =>
      layout.days
        .filter(
          ({ row, column }) =>
            row === band.row &&
            column >= band.firstColumn &&
            column <= band.lastColumn,
        )
        .map(({ date, column }) => [
          date,
          column,
          column === band.firstColumn ? end(band.openStart) : "joined",
          column === band.lastColumn ? end(band.openEnd) : "joined",
        ]),
    );
  });
  expect(drawn).toEqual(
    days
      .filter((day) => counts(day) && (counts(day - 1) || counts(day + 1)))
      .map((day) => [
        dateOf(day),
        columnOf(day),
        side(day, day - 1),
        side(day, day + 1),
      ]),
  );
};

test.each(ZONES)(
  "streaks and bands match a naive count in %s",
  async (zone, offset) => {
    setTimeZone(zone);
    expect(new Date(2026, 0, 15).getTimezoneOffset() + offset).toBe(0);
    await fc.assert(fc.asyncProperty(anyCase, check), {
      seed: 7 + offset,
      numRuns: 40,
    });
  },
);
