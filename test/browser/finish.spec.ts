import type { Page } from "@playwright/test";

import { expectNothingSerious, scaleText } from "./support/access";
import {
  anExercise,
  aNote,
  aSet,
  aWeight,
  daysAgo,
  expect,
  signIn,
  test,
} from "./support/fixtures";
import { tap } from "./support/steps";

const LONG_NAME = "Single-Arm Half-Kneeling Landmine Press";

/** Each entry is the taps that lead to the next screen. */
const TOUR = [
  ["Log today"],
  ["Reorder Bench Press"],
  ["Close", "Add set"],
  ["Back", "Add exercise"],
  ["New exercise"],
  ["Back", "Edit list"],
  [LONG_NAME],
  ["Close", "Back", "Back", "Log weight"],
  ["Back", "Back", "Progress"],
  ["Exercise: Bench Press"],
  ["Back", "Weight"],
  ["Settings"],
  ["Delete account"],
];

/** Texts that run off the side of the screen, or are broken in the middle of a word. */
const brokenTexts = (page: Page) =>
  page.evaluate(() => {
    const broken = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      for (const word of walker.currentNode.textContent.matchAll(
        /(?<=^|\s)[\p{L}\d.,]+(?=\s|$)/gu,
      )) {
        const range = new Range();
        range.setStart(walker.currentNode, word.index);
        range.setEnd(walker.currentNode, word.index + word[0].length);
        const boxes = [...range.getClientRects()];
        if (
          boxes.length > 1 ||
          boxes.some(({ left, right }) => left < 0 || right > screen.width)
        )
          broken.push(word[0]);
      }
    }
    return broken;
  });

const expectFinished = async (page: Page, where: string) => {
  await expectNothingSerious(page, where);
  expect.soft(await brokenTexts(page), where).toEqual([]);
};

for (const [colorScheme, width, height, textPercent] of [
  ["light", 320, 568, 100],
  ["dark", 320, 568, 200],
  ["dark", 430, 932, 100],
] as const) {
  test(`the logging screens are accessible and whole: ${colorScheme}, ${width} × ${height}, ${textPercent}% text`, async ({
    createAccount,
    openDevice,
  }) => {
    test.slow();
    const custom = anExercise(LONG_NAME, "chest");
    const account = await createAccount([
      custom,
      ...[0, 3, 9].flatMap((days) => [
        aSet({
          date: daysAgo(days),
          exerciseId: custom.docId,
          weightKg: 987.5,
          reps: 100,
        }),
        aSet({ date: daysAgo(days), weightKg: 102.5 - days }),
        aNote("Kept the elbows in", {
          date: daysAgo(days),
          exerciseId: custom.docId,
        }),
        aWeight(102.4 + days, daysAgo(days)),
      ]),
    ]);
    const page = await openDevice({
      colorScheme,
      viewport: { width, height },
      reducedMotion: "reduce",
    });
    await scaleText(page, textPercent / 100);

    await page.goto("/");
    await tap(page, "Sign in");
    await expectFinished(page, "Sign-in");
    await signIn(page, account);
    for (const taps of TOUR) {
      await tap(page, ...taps);
      await expectFinished(page, taps.at(-1));
    }
  });
}
