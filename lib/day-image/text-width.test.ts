import { wrapText } from "./text-width";

// The widths themselves are checked against a browser's, in share-text.spec.ts.
const TYPE = { font: "bold", size: 100 } as const;

test("breaks between words first", () => {
  expect(wrapText("Incline Bench Press", TYPE, 700)).toEqual([
    "Incline Bench",
    "Press",
  ]);
});

test("keeps flags, joined emoji and closing brackets whole", () => {
  expect(wrapText("🇯🇵🇫🇷", TYPE, 500)).toEqual(["🇯🇵", "🇫🇷"]);
  expect(wrapText("👩🏽‍🚀👩🏽‍🚀", TYPE, 700)).toEqual(["👩🏽‍🚀", "👩🏽‍🚀"]);
  expect(wrapText("（あい）", TYPE, 330)).toEqual(["（あ", "い）"]);
});
