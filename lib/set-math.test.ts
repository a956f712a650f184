import fc from "fast-check";

import { formatMeasure } from "./format";
import { estimateOneRepMax, totalsOf } from "./set-math";
import { readSetWeight } from "./typed-input";

test.each([
  [60, 10, "80.0"],
  [100, 1, "100.0"],
  [80, 12, "112.0"],
  [43.75, 12, "61.3"],
])("the 1RM of %d × %d is %s", (weightKg, reps, shown) => {
  expect(formatMeasure(estimateOneRepMax({ weightKg, reps }), "kg")).toBe(
    shown,
  );
});

test("13 reps count for volume and max weight, but not for the 1RM", () => {
  expect(totalsOf([{ weightKg: 80, reps: 13 }])).toMatchObject({
    volumeKg: 1040,
    maxWeightKg: 80,
    oneRepMaxKg: 0,
  });
});

// The reference counts in whole units of 1 / (30 × 10¹⁰) kg, in which every figure is exact.
const PER_HUNDREDTH = { kg: 30n * 100_000_000n, lb: 30n * 45_359_237n };

const exactlyShown = (amount, unit) => {
  const tenth = PER_HUNDREDTH[unit] * 10n;
  const tenths = (2n * (amount < 0n ? -amount : amount) + tenth) / (2n * tenth);
  return `${amount < 0n && tenths > 0n ? "-" : ""}${tenths / 10n}.${tenths % 10n}`;
};
const greatest = (amounts) => amounts.reduce((a, b) => (a > b ? a : b), 0n);

const unit = fc.constantFrom("kg", "lb");
const typedSet = fc.record({
  // Multiples of 0.05 land on a half most often.
  hundredths: fc.oneof(
    fc.nat(100_000),
    fc.nat(20_000).map((n) => n * 5),
  ),
  reps: fc.oneof(
    fc.integer({ min: 1, max: 13 }),
    fc.integer({ min: 1, max: 100 }),
  ),
});

test("volume, max weight, 1RM and change agree with exact fractions, in either unit", () => {
  fc.assert(
    fc.property(
      fc.array(typedSet, { minLength: 1, maxLength: 60, size: "max" }),
      unit,
      unit,
      (typed, typedIn, shownIn) => {
        const lifts = typed.map(({ hundredths, reps }) => ({
          weightKg: readSetWeight(
            {
              text: `${Math.floor(hundredths / 100)},${String(hundredths % 100).padStart(2, "0")}`,
            },
            typedIn,
          ).value,
          reps,
        }));
        const exact = typed.map(({ hundredths, reps }) => ({
          weight: BigInt(hundredths) * PER_HUNDREDTH[typedIn],
          reps: BigInt(reps),
        }));
        const totals = totalsOf(lifts);

        expect(
          [
            totals.volumeKg,
            totals.maxWeightKg,
            totals.oneRepMaxKg,
            lifts.at(-1).weightKg - lifts[0].weightKg,
          ].map((kg) => formatMeasure(kg, shownIn).replaceAll(",", "")),
        ).toEqual(
          [
            exact.reduce((sum, { weight, reps }) => sum + weight * reps, 0n),
            greatest(exact.map(({ weight }) => weight)),
            greatest(
              exact
                .filter(({ reps }) => reps <= 12n)
                .map(({ weight, reps }) =>
                  reps === 1n ? weight : weight + (weight * reps) / 30n,
                ),
            ),
            exact.at(-1).weight - exact[0].weight,
          ].map((amount) => exactlyShown(amount, shownIn)),
        );
      },
    ),
    { seed: 1, numRuns: 4000 },
  );
});

test("hundreds of equal sets still round their half up", () => {
  fc.assert(
    fc.property(
      fc.nat(2000),
      fc.nat(5),
      fc.nat(499),
      unit,
      (a, b, c, typedIn) => {
        const [hundredths, reps, count] = [a * 10 + 5, b * 2 + 1, c * 2 + 1];
        const weightKg = readSetWeight(
          { text: String(hundredths / 100) },
          typedIn,
        ).value;
        const { volumeKg } = totalsOf(Array(count).fill({ weightKg, reps }));
        expect(formatMeasure(volumeKg, typedIn).replaceAll(",", "")).toBe(
          exactlyShown(
            BigInt(hundredths * reps * count) * PER_HUNDREDTH[typedIn],
            typedIn,
          ),
        );
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});
