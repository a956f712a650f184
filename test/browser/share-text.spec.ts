import fc from "fast-check";

import FONT_WIDTHS from "@/constants/font-widths.json";
import { FONTS } from "@/constants/theme";
import { textWidth } from "@/lib/day-image/text-width";

import { HARD_NAMES } from "../support/image-days";
import { anExercise, aSet, daysAgo, expect, test } from "./support/fixtures";
import { dayImage, drawnLines, openPreview } from "./support/images";
import { tap } from "./support/steps";

const PLAIN = "Romanian Deadlift 102.5 kg × 10";
const OTHER_SCRIPTS = [
  "벤치 프레스",
  "杠铃卧推",
  "Ωθήσεις",
  "לחיצת חזה",
  "बेंच प्रेस",
  "สควอท",
  "பளு தூக்குதல்",
  "﷽",
  "1️⃣❤️👨‍👩‍👧",
];

test("the layout never takes text for narrower than the browser draws it", async ({
  page,
}) => {
  const unit = fc.constantFrom(...FONT_WIDTHS.characters);
  const texts = [
    PLAIN,
    ...HARD_NAMES,
    ...OTHER_SCRIPTS,
    ...fc.sample(fc.oneof(fc.string(), fc.string({ unit })), {
      seed: 4,
      numRuns: 500,
    }),
  ];
  await page.goto("/");
  await page.getByLabel("E-mail", { exact: true }).waitFor();

  for (const [font, family] of Object.entries(FONTS)) {
    const drawn = await page.evaluate(
      ([texts, family]) => {
        const pen = new OffscreenCanvas(1, 1).getContext("2d")!;
        pen.font = `100px ${family}, sans-serif`;
        pen.textRendering = "geometricPrecision";
        return texts.map((text) => pen.measureText(text).width);
      },
      [texts, family] as const,
    );
    const bound = (text: string) => textWidth(text, { font, size: 100 });
    expect(
      texts.filter((text, index) => drawn[index] > bound(text) + 0.5),
    ).toEqual([]);
    expect(bound(PLAIN) / drawn[0]).toBeLessThan(1.03);
  }
});

test("hard names appear as typed, unclipped and clear of other text", async ({
  page,
  createAccount,
}) => {
  const exercises = HARD_NAMES.map((name) => anExercise(name));
  const sets = exercises.flatMap(({ docId: exerciseId }) => [
    aSet({ exerciseId }),
    aSet({ exerciseId, date: daysAgo(2), weightKg: 50 }),
  ]);
  await openPreview(page, await createAccount([...exercises, ...sets]));
  await expect(dayImage(page).locator("b")).toHaveCount(0);

  for (const [size, top, bottom] of [
    ["Post", 0, 1350],
    ["Square", 0, 1080],
    ["Story", 250, 1720],
  ] as const) {
    await tap(page, size);
    await expect(page.getByRole("radio", { name: size })).toBeChecked();
    const lines = await drawnLines(page);
    const written = lines
      .map(({ text }) => text)
      .join("")
      .replaceAll(" ", "");
    for (const name of HARD_NAMES)
      expect(written).toContain(name.replaceAll(" ", ""));

    const faults = lines.filter(
      (a) =>
        a.size < 26 ||
        a.left < 40 ||
        a.right > 1040 ||
        a.top < top ||
        a.bottom > bottom ||
        lines.some(
          (b) =>
            a !== b &&
            Math.min(a.right, b.right) > Math.max(a.left, b.left) &&
            Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1.5,
        ),
    );
    expect(faults).toEqual([]);
  }
});
