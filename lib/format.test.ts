import { formatLift, formatLoad, formatMeasure, withSign } from "./format";

test("body weight and 1RM always show one decimal", () => {
  expect(formatMeasure(72, "kg")).toBe("72.0");
  expect(formatMeasure(72.4, "lb")).toBe("159.6");
  expect(formatMeasure(68.49244787, "lb")).toBe("151.0");
});

test("loads drop a zero decimal, and group digits from 10,000", () => {
  expect(
    [60, 1800, 9999.94, 9999.95, 1234567.5].map((kg) => formatLoad(kg, "kg")),
  ).toEqual(["60", "1800", "9999.9", "10,000", "1,234,567.5"]);
});

test("a volume is converted before it is rounded", () => {
  expect(formatLoad(1800, "lb")).toBe("3968.3");
});

test("halves round away from zero", () => {
  expect(
    [0.15, 1.45, 8.35, 1.15 * 3, 72.05 - 72, 72 - 72.05].map((kg) =>
      formatMeasure(kg, "kg"),
    ),
  ).toEqual(["0.2", "1.5", "8.4", "3.5", "0.1", "-0.1"]);
});

test("a change has a sign unless it reads as zero", () => {
  expect(
    [0.4, -0.4, 0.04, -0.04, -0].map((kg) => withSign(formatMeasure(kg, "kg"))),
  ).toEqual(["+0.4", "-0.4", "0.0", "0.0", "0.0"]);
});

test("a set of 0 kg reads as bodyweight", () => {
  expect(formatLift({ weightKg: 0, reps: 12 }, "kg")).toBe("Bodyweight × 12");
  expect(formatLift({ weightKg: 60, reps: 10 }, "lb")).toBe("132.3 lb × 10");
});
