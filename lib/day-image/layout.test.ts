import fc from "fast-check";

import { IMAGE_THEMES } from "@/constants/day-image";
import { EXERCISE_LIBRARY } from "@/constants/exercise-library";
import { BODY_PARTS } from "@/contract/records";
import {
  contentOf,
  HARD_NAMES,
  type Training,
} from "@/test/support/image-days";

import { layOutDay, type Picture, type PictureSize } from "./layout";
import type { Box } from "./pieces";

const NAMES = Object.values(EXERCISE_LIBRARY).flatMap(Object.values);
const HEIGHTS = { post: 1350, square: 1080, story: 1920 };
const SIZES = ["post", "square", "story", "tall"] as const;

const draw = (day: Training[], size: PictureSize, options = {}) =>
  layOutDay(
    contentOf({ "2026-09-30": day }, options),
    size,
    IMAGE_THEMES.midnight,
  );

const lines = (picture: Picture) => picture.texts.map(({ text }) => text);
const squeezed = (text: string) => text.replace(/\s/g, "");

const fiveSetsEach = (count: number, weightKg = 102.5): Training[] =>
  NAMES.toSorted((a, b) => b.length - a.length)
    .slice(0, count)
    .map((name) => ({
      name,
      sets: [100, 88, 12, 10, 8].map((reps) => [weightKg, reps]),
    }));

const EPSILON = 1e-6;
const endsBefore = (a: Box, b: Box) =>
  a.x + a.width <= b.x + EPSILON || a.y + a.height <= b.y + EPSILON;
const overlap = (a: Box, b: Box) => !endsBefore(a, b) && !endsBefore(b, a);
const holds = (outer: Box, inner: Box) =>
  inner.x >= outer.x - EPSILON &&
  inner.y >= outer.y - EPSILON &&
  inner.x + inner.width <= outer.x + outer.width + EPSILON &&
  inner.y + inner.height <= outer.y + outer.height + EPSILON;

const expectSound = ({ height, texts, shapes }: Picture, size: PictureSize) => {
  if (size === "tall") expect(height <= 4096 && height % 6 === 0).toBe(true);
  else expect(height).toBe(HEIGHTS[size]);

  const [top, bottom] = size === "story" ? [250, 200] : [20, 20];
  const safe = { x: 40, y: top, width: 1000, height: height - top - bottom };
  const solid = shapes.filter(
    ({ color }) => color !== IMAGE_THEMES.midnight.motif,
  );
  const faults = texts.filter(
    (text, index) =>
      text.size < 26 ||
      !holds(safe, text) ||
      texts.slice(index + 1).some((other) => overlap(text, other)) ||
      solid.some((shape) => overlap(shape, text) && !holds(shape, text)),
  );
  expect(faults).toEqual([]);
};

const aSet = fc.tuple(
  fc.oneof(
    fc.constantFrom(0, 60, 1000),
    fc.nat(1200).map((quarters) => quarters / 4),
  ),
  fc.oneof(fc.constant(10), fc.integer({ min: 1, max: 100 })),
);
const aName = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...NAMES) },
  { weight: 2, arbitrary: fc.constantFrom(...HARD_NAMES, "\ufdfd".repeat(40)) },
  {
    weight: 1,
    arbitrary: fc.string({
      unit: "binary",
      minLength: 1,
      maxLength: 40,
      size: "max",
    }),
  },
);
const aDay = (name: fc.Arbitrary<string>, maxLength: number) =>
  fc.uniqueArray(
    fc.record({
      name,
      bodyPart: fc.constantFrom(...BODY_PARTS),
      sets: fc.array(aSet, { minLength: 1, maxLength: 8 }),
      trainedBefore: fc.boolean(),
    }),
    { minLength: 1, maxLength, size: "max", selector: ({ name }) => name },
  );

const forRandomDays = (
  days: ReturnType<typeof aDay>,
  numRuns: number,
  check: (day: Training[], picture: Picture, size: PictureSize) => void,
) =>
  fc.assert(
    fc.property(
      days,
      fc.constantFrom("kg", "lb"),
      fc.option(fc.integer({ min: 20, max: 400 })),
      fc.integer({ min: 1, max: 9999 }),
      (day, unit, bodyWeightKg, streak) => {
        const before = day
          .filter(({ trainedBefore }) => trainedBefore)
          .map(({ name }): Training => ({ name, sets: [[50, 10]] }));
        const content = contentOf(
          { "2026-09-29": before, "2026-09-30": day },
          { unit, bodyWeightKg },
        );
        for (const size of SIZES) {
          const picture = layOutDay(
            { ...content, streak },
            size,
            IMAGE_THEMES.midnight,
          );
          expectSound(picture, size);
          check(day, picture, size);
        }
      },
    ),
    { seed: 4, numRuns },
  );

const expectInOrder = (day: Training[], picture: Picture) => {
  let rest = squeezed(lines(picture).join(""));
  for (const name of day.map((training) => squeezed(training.name!))) {
    expect(rest).toContain(name);
    rest = rest.slice(rest.indexOf(name) + name.length);
  }
};

test("every exercise of a random day is present, inside the card and clear of all else", () => {
  const days = fc.oneof(
    aDay(fc.constantFrom(...NAMES, ...HARD_NAMES), 3),
    aDay(fc.constantFrom(...HARD_NAMES), HARD_NAMES.length),
    aDay(fc.constantFrom(...NAMES), 20),
  );
  forRandomDays(days, 150, (day, picture, size) => {
    expectInOrder(day, picture);
    if (size === "tall") expect(picture.hasEverySet).toBe(true);

    // A set is on the image once, or within a count. The last count is the footer's.
    const counts = lines(picture)
      .filter((line) => /^\d+ sets?$/.test(line))
      .slice(0, -1);
    const lifts = lines(picture).filter((line) => line.includes(" × "));
    expect(
      counts.reduce((sets, count) => sets + parseInt(count) - 1, lifts.length),
    ).toBe(day.flatMap(({ sets }) => sets).length);
  });
});

test("a day too long for its size counts the exercises that it leaves out", () => {
  forRandomDays(aDay(aName, 45), 30, (day, picture) => {
    const [, exercises = 0, sets = 0] =
      /\+ (\d+) more exercises?, (\d+) set/.exec(lines(picture).join("\n")) ??
      [];
    const shown = day.length - Number(exercises);
    expectInOrder(day.slice(0, shown), picture);
    expect(day.slice(shown).flatMap((each) => each.sets)).toHaveLength(
      Number(sets),
    );
  });
});

test.each([
  ["kg", 102.5],
  ["lb", 1000],
  ["kg", 0],
])(
  "a Post holds twelve records of five different sets (%s, %d)",
  (unit, weightKg) => {
    const day = fiveSetsEach(12, weightKg);
    day[0].name = HARD_NAMES[0];
    const before = day.map((each): Training => ({ ...each, sets: [[1, 1]] }));
    const content = contentOf(
      { "2026-09-29": before, "2026-09-30": day },
      { unit, bodyWeightKg: 80 },
    );
    const picture = layOutDay(content, "post", IMAGE_THEMES.midnight);
    expect(lines(picture).filter((line) => line.includes(" × "))).toHaveLength(
      60,
    );
  },
);

test("tightens by steps: smaller type, two columns, and only then a summary", () => {
  const oneSetEach = (count: number) =>
    NAMES.slice(0, count).map((name): Training => ({ name, sets: [[60, 10]] }));
  const setsOf = (count: number) =>
    draw(oneSetEach(count), "post").texts.filter(
      ({ text }) => text === "60 kg × 10",
    );

  expect(setsOf(1)[0].size).toBeGreaterThan(120);
  expect(setsOf(4)[0].size).toBeGreaterThan(setsOf(10)[0].size);
  expect(new Set(setsOf(10).map(({ x }) => x)).size).toBe(1);
  expect(new Set(setsOf(20).map(({ x }) => x)).size).toBe(2);

  const twenty = draw(fiveSetsEach(20), "post");
  expect(twenty.hasEverySet).toBe(false);
  expect(
    lines(twenty)
      .join("|")
      .match(/5 sets\|best 102.5 kg × 100/g),
  ).toHaveLength(20);
});

test("the tall image holds forty exercises of five different sets", () => {
  expect(draw(fiveSetsEach(40), "tall").hasEverySet).toBe(true);
});

test.each(SIZES)(
  "the fullest day that can be logged still makes a %s image",
  (size) => {
    const sets = Array.from(
      { length: 1000 },
      (_, index) => [1000 - (index % 2), 100] as const,
    );
    expectSound(draw([{ sets }], size, { unit: "lb" }), size);
    expectSound(
      draw(
        sets.map((set, index) => ({ name: `Lift ${index}`, sets: [set] })),
        size,
      ),
      size,
    );
  },
);

test.each(Object.entries(IMAGE_THEMES))(
  "all text of %s has a contrast of 4.5",
  (_, theme) => {
    const luminance = (color: string) =>
      [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const value =
          parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
        return (
          sum +
          weight *
            (value <= 0.04045
              ? value / 12.92
              : ((value + 0.055) / 1.055) ** 2.4)
        );
      }, 0.05);

    for (const count of [1, 4, 12, 40]) {
      const day = NAMES.slice(0, count).map((name) => ({
        name,
        sets: Array(2).fill([60, 10]),
      }));
      const content = contentOf(
        { "2026-09-29": [{ sets: [[1, 1]] }], "2026-09-30": day },
        { bodyWeightKg: 80 },
      );
      const { texts, shapes } = layOutDay(content, "post", theme);
      for (const text of texts) {
        const { color } = shapes.findLast((shape) => holds(shape, text))!;
        for (const ground of color === theme.band
          ? [color, theme.motif]
          : [color]) {
          const ratio = luminance(text.color) / luminance(ground);
          expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
        }
      }
    }
  },
);
