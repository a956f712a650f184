import { contentOf, type Training } from "@/test/support/image-days";

import { describeImage } from "./describe";

const BENCH: Training[] = [{ sets: Array(3).fill([60, 10]) }];

test("leads with the volume, in the user's unit", () => {
  const log = { "2026-05-06": BENCH };
  expect(contentOf(log).total).toMatchObject({ value: "1800", unit: "kg" });
  expect(contentOf(log, { unit: "lb", bodyWeightKg: 72.4 })).toMatchObject({
    total: { value: "3968.3", unit: "lb" },
    bodyWeight: "159.6 lb",
  });
});

test("leads with reps only when every set is bodyweight", () => {
  const pullUps: Training = { name: "Pull-Up", sets: Array(2).fill([0, 12]) };
  expect(contentOf({ "2026-05-06": [pullUps] }).total).toMatchObject({
    value: "24",
    unit: "reps",
  });
  expect(contentOf({ "2026-05-06": [pullUps, ...BENCH] }).total.value).toBe(
    "1800",
  );
});

test("groups equal sets only when they are in a row, and finds the heaviest", () => {
  const sets = [10, 10, 8, 10].map((reps) => [60, reps] as const);
  const [exercise] = contentOf({
    "2026-05-06": [{ sets: [[40, 20], ...sets] }],
  }).exercises;
  expect(exercise.runs.map(({ count }) => count)).toEqual([1, 2, 1, 1]);
  expect(exercise.best).toMatchObject({ weightKg: 60, reps: 10 });
});

test("gives the streak and the week as of the image's date", () => {
  // 6 May 2026 is a Wednesday.
  const log = Object.fromEntries(
    [3, 5, 6, 7, 8].map((day) => [`2026-05-0${day}`, BENCH]),
  );
  const strip = (weekStart: 0 | 1) =>
    contentOf(log, { date: "2026-05-06", weekStart })
      .week.map(({ initial, trained }) => (trained ? initial : "-"))
      .join("");
  expect(contentOf(log, { date: "2026-05-06" }).streak).toBe(2);
  expect(strip(1)).toBe("-TW----");
  expect(strip(0)).toBe("S-TW---");
});

test("holds neither notes nor a hidden body weight", () => {
  const content = contentOf(
    { "2026-05-06": BENCH },
    { bodyWeightKg: 72.4, hideWeight: true },
  );
  expect(JSON.stringify(content)).not.toMatch(/private|72\.4/);
});

test("describes the image in words", () => {
  const content = contentOf(
    { "2026-05-05": [{ sets: [[60, 5]] }], "2026-05-06": BENCH },
    { bodyWeightKg: 72 },
  );
  expect(describeImage(content)).toBe(
    "Workout image for Wednesday 6 May 2026. Total volume 1800 kg. Streak 2 days. Body weight 72.0 kg. Bench Press, 1RM PR, 3 sets of 60 kg × 10",
  );
});
