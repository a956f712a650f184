import {
  aNote,
  aSet,
  daysAgo,
  expect,
  signIn,
  someSettings,
  test,
} from "./support/fixtures";
import {
  addExercise,
  button,
  field,
  fillStorage,
  shown,
  tap,
} from "./support/steps";

const openBenchPress = (page) =>
  tap(page, "Log today", "Add exercise", "Bench Press");

test("check 4: volume and 1RM", async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  await tap(page, "Log today");
  await expect(button(page, "Share")).toBeDisabled();
  await addExercise(page, "Bench Press", "60", "10", 3);
  await expect(page.getByTestId("set-row")).toHaveText(
    Array(3).fill(/60 kg × 10/),
  );
  await expect(page.getByTestId("day-volume")).toHaveText("1800");

  await page.reload();
  await tap(page, "Progress", "Estimated 1RM");
  await expect(page.getByTestId("progress-current")).toHaveText("80.0");
  await tap(page, "Volume");
  await expect(page.getByTestId("progress-current")).toHaveText("1800");
});

test("check 5: set validation", async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  await openBenchPress(page);
  await expect(field(page, "Weight")).toBeFocused();
  await field(page, "Weight").fill("60");
  await field(page, "Reps").fill("0");
  await expect(button(page, "Save")).toBeDisabled();
  await expect(page.getByRole("alert")).toHaveText("Reps 1–100");

  await field(page, "Reps").fill("10");
  await field(page, "Weight").fill("1,000");
  await expect(page.getByRole("alert")).toHaveText("Use at most two decimals");
  await expect(field(page, "Weight")).toHaveValue("1,000");

  await field(page, "Weight").fill(" 65,5 ");
  await tap(page, "Save");
  await expect(page.getByTestId("day-volume")).toHaveText("655");
});

test("check 6: past records", async ({ page, createAccount }) => {
  await signIn(
    page,
    await createAccount([
      aSet({ date: daysAgo(3) }),
      aNote("Felt <b>easy</b>", { date: daysAgo(3) }),
    ]),
  );
  await openBenchPress(page);
  await expect(page.getByTestId("past-session")).toContainText([
    "60 kg × 10Felt <b>easy</b>",
  ]);
  await expect(field(page, "Weight")).toHaveValue("60");
  await expect(field(page, "Reps")).toHaveValue("10");

  // Six taps from home in all.
  await tap(page, "More sets", "More sets", "Save");
  await expect(page.getByTestId("day-volume")).toHaveText("1800");
});

test("the last three sessions show newest first, and a past set fills the fields", async ({
  page,
  createAccount,
}) => {
  await signIn(
    page,
    await createAccount(
      [1, 2, 3, 4].map((days) => aSet({ date: daysAgo(days), reps: days })),
    ),
  );
  await openBenchPress(page);
  await expect(page.getByTestId("past-session")).toHaveText([
    /× 1$/,
    /× 2$/,
    /× 3$/,
  ]);
  await tap(page, "60 kg × 3");
  await expect(field(page, "Reps")).toHaveValue("3");
});

test("a set repeats in one tap and is corrected in three", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([aSet()]));
  await tap(page, "Log today", "Repeat set");
  await page.getByTestId("set-row").nth(1).tap();
  await field(page, "Reps").tap();
  await expect
    .poll(() =>
      field(page, "Reps").evaluate(
        (input) => input.selectionEnd - input.selectionStart,
      ),
    )
    .toBe(2);
  await page.keyboard.type("8");
  await tap(page, "Save");
  await expect(page.getByTestId("set-row")).toHaveText([
    /60 kg × 10/,
    /60 kg × 8/,
  ]);
});

test("an untouched pre-fill saves the exact weight, once however often Save is tapped", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([aSet({ weightKg: 62.75, reps: 8 })]));
  await tap(page, "Log today");
  await expect(page.getByTestId("day-volume")).toHaveText("502");
  await tap(page, "Add set");
  await button(page, "Save").evaluate((save) => [save.click(), save.click()]);
  await expect(page.getByTestId("day-volume")).toHaveText("1004");
  await page.reload();
  await tap(page, "Log today");
  await expect(page.getByTestId("set-row")).toHaveCount(2);
});

test("pounds go in and come out as typed", async ({ page, createAccount }) => {
  await signIn(page, await createAccount([someSettings({ unit: "lb" })]));
  await tap(page, "Log today");
  await addExercise(page, "Squat", "225", "5", 3);
  await addExercise(page, "Pull-Up", "0", "12");
  await expect(page.getByTestId("set-row")).toHaveText([
    ...Array(3).fill(/225 lb × 5/),
    /Bodyweight × 12/,
  ]);
  await expect(page.getByTestId("day-volume")).toHaveText("3375");
});

test("a note is kept for the day, is limited, and is not dropped without a question", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([aSet()]));
  await tap(page, "Log today", "Add set");
  await field(page, "Note").fill("x".repeat(501));
  await expect(button(page, "Save")).toBeDisabled();
  await field(page, "Note").fill("Paused reps");
  await tap(page, "Back", "Cancel", "Save");
  await expect(shown(page, "Paused reps")).toBeVisible();

  await tap(page, "Add set");
  await expect(field(page, "Note")).toHaveValue("Paused reps");
  await field(page, "Note").fill("Never mind");
  await tap(page, "Back", "Discard");
  await expect(shown(page, "Paused reps")).toBeVisible();
});

test("a failed save says so and keeps what was typed", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([aSet()]));
  await tap(page, "Log today", "Add set");
  await field(page, "Reps").fill("7");
  await fillStorage(page, true);
  await tap(page, "Save");
  await expect(shown(page, "Could not save")).toBeVisible();
  await expect(field(page, "Reps")).toHaveValue("7");

  await fillStorage(page, false);
  await tap(page, "Save");
  await expect(page.getByTestId("day-volume")).toHaveText("1020");
});

test("with a keyboard's height gone, the fields, Save and the last session stay in view", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([aSet({ date: daysAgo(3) })]));
  await openBenchPress(page);
  await page.setViewportSize({ width: 320, height: 568 - 236 });
  for (const control of [
    field(page, "Weight"),
    field(page, "Note"),
    button(page, "Save"),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
  await expect(button(page, "60 kg × 10")).toBeInViewport({ ratio: 0.9 });
});
