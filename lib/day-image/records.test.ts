import { contentOf } from "@/test/support/image-days";

/** One set a day from 1 May, each written as `weight×reps`. */
const badge = (days: string, options = {}) => {
  const log = days
    .split(" ")
    .map((set, index) => [
      `2026-05-0${index + 1}`,
      [{ sets: [set.split("×").map(Number)] }],
    ]);
  return contentOf(Object.fromEntries(log), options).exercises[0].record;
};

test.each([
  ["a first day", "100×5", undefined],
  ["a tie", "100×5 100×5", undefined],
  ["more weight at the same reps", "100×5 102.5×5", "both"],
  ["more reps at the same weight", "100×5 100×6", "oneRepMax"],
  ["an estimate of 93.3 on both days", "70×10 80×5", "weight"],
  ["a gain that does not show", "100×1 100.04×1", undefined],
  ["beating only the last day", "110×5 90×5 100×5", undefined],
  ["13 reps, which give no estimate", "80×12 80×13", undefined],
  ["a first estimate", "80×13 40×5", undefined],
  ["a first added weight", "0×12 10×5", "weight"],
  ["more bodyweight reps", "0×8 0×12", undefined],
  ["a day after 375 was typed for 37.5", "375×8 40×8", undefined],
  ["that day, once the slip is fixed", "37.5×8 40×8", "both"],
])("%s: %s", (_, days, expected) => {
  expect(badge(days)).toBe(expected);
});

test("compares in the user's unit", () => {
  // Both read 60.0 in kg, but 132.3 and 132.4 in lb.
  expect(badge("60×1 60.04×1", { unit: "lb" })).toBe("both");
  expect(badge("60×1 60.04×1")).toBeUndefined();
});

test("a past day keeps a record that was beaten later", () => {
  expect(badge("60×5 70×5 80×5", { date: "2026-05-02" })).toBe("both");
});
