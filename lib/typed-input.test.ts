import {
  readBodyWeight,
  readDate,
  readNote,
  readReps,
  readSetWeight,
} from "./typed-input";

test.each([
  ["65,5", 65.5],
  ["60.", 60],
  [".5", 0.5],
  ["060", 60],
  ["0", 0],
  ["1000", 1000],
  ["62.75", 62.75],
  ["\u00a060\t", 60],
  ["６２．５", 62.5],
  ["٦٢٫٥", 62.5],
  ["۶۲,۵", 62.5],
])("a set weight typed as %j is %d kg", (text, value) => {
  expect(readSetWeight({ text }, "kg")).toEqual({ value });
});

test.each([
  "1e2",
  "6 0",
  "-5",
  "+5",
  "1.2.3",
  "1,000.5",
  "",
  " ",
  ".",
  "0x10",
  "60kg",
  "6²",
  "Infinity",
  "1000.01",
])("a set weight typed as %j is refused", (text) => {
  expect(readSetWeight({ text }, "kg")).toEqual({ error: "Weight 0–1000 kg" });
});

test.each(["1,000", "1.000", "62.755"])(
  "%j is ambiguous, and the message says why",
  (text) => {
    expect(readSetWeight({ text }, "kg").error).toMatch(/at most two decimals/);
  },
);

test("body weight takes a comma and stray spaces, and has limits", () => {
  expect(readBodyWeight({ text: "93,5" }, "kg").value).toBe(93.5);
  expect(readBodyWeight({ text: " 93.5 " }, "kg").value).toBe(93.5);
  expect(readBodyWeight({ text: "935" }, "kg").error).toBe("Weight 20–400 kg");
});

test("limits are checked in kg and worded in lb", () => {
  for (const text of ["44.1", "881.8"])
    expect(readBodyWeight({ text }, "lb").error).toBeUndefined();
  for (const text of ["44.0", "881.9"])
    expect(readBodyWeight({ text }, "lb").error).toBe("Weight 44.1–881.8 lb");
  expect(readSetWeight({ text: "2204.6" }, "lb").error).toBeUndefined();
  expect(readSetWeight({ text: "2204.7" }, "lb").error).toBe(
    "Weight 0–2204.6 lb",
  );
});

test("pounds are stored as unrounded kg", () => {
  expect(readBodyWeight({ text: "151" }, "lb").value).toBe(68.49244787);
});

test("an untouched pre-fill keeps its exact value", () => {
  expect(readSetWeight({ text: "62.8", storedKg: 62.75 }, "kg").value).toBe(
    62.75,
  );
});

test("reps are whole numbers from 1 to 100", () => {
  for (const text of ["0", "101", "8.5", "", "-1", "1e1", "1,000", "1.000"])
    expect(readReps(text)).toEqual({ error: "Reps 1–100" });
  expect(
    ["1", " 08 ", "100", "８"].map((text) => readReps(text).value),
  ).toEqual([1, 8, 100, 8]);
});

test("a note holds 500 characters, an emoji counting as one", () => {
  expect(readNote(` ${"💪".repeat(500)} `).value).toBe("💪".repeat(500));
  expect(readNote("a".repeat(503)).error).toBe(
    "A note holds 500 characters. Remove 3.",
  );
});

test("a date is neither missing nor in the future", () => {
  expect(readDate("2026-05-05", "2026-05-05").value).toBe("2026-05-05");
  for (const date of ["2026-05-06", "20250-01-01"])
    expect(readDate(date, "2026-05-05").error).toBe(
      "Dates cannot be in the future",
    );
  for (const date of ["", "0020-05-05"])
    expect(readDate(date, "2026-05-05").error).toBe("Choose a date");
});
