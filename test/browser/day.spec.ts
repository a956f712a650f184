import { aSet, expect, signIn, test } from "./support/fixtures";
import {
  addExercise,
  button,
  dragFinger,
  holdAndDrag,
  tap,
} from "./support/steps";

const threeExercises = (sets = 1) =>
  ["lib-bench-press", "lib-squat", "lib-deadlift"].flatMap((exerciseId) =>
    Array.from({ length: sets }, () => aSet({ exerciseId })),
  );
const names = (page) => page.getByRole("heading", { level: 2 });

test("check 9: reorder", async ({ page, createAccount }) => {
  await signIn(page, await createAccount(threeExercises()));
  await tap(page, "Log today");
  await expect(names(page)).toHaveText(["Bench Press", "Squat", "Deadlift"]);
  await holdAndDrag(names(page).last(), -360);
  await expect(names(page)).toHaveText(["Deadlift", "Bench Press", "Squat"]);

  await page.reload();
  await tap(page, "Log today");
  await expect(names(page)).toHaveText(["Deadlift", "Bench Press", "Squat"]);
});

test("exercises that were just logged can be dragged, twice over", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount());
  await tap(page, "Log today");
  for (const name of ["Bench Press", "Squat", "Deadlift"])
    await addExercise(page, name, "60", "5");
  await tap(page, "Repeat set");
  await holdAndDrag(names(page).last(), -400);
  await expect(names(page)).toHaveText(["Deadlift", "Bench Press", "Squat"]);
  await holdAndDrag(names(page).first(), 200);
  await expect(names(page)).toHaveText(["Bench Press", "Deadlift", "Squat"]);
});

test("on a long, scrolled day a drag lands where it is dropped", async ({
  page,
  createAccount,
}) => {
  await signIn(
    page,
    await createAccount([
      ...threeExercises(6),
      aSet({ exerciseId: "lib-pull-up" }),
    ]),
  );
  await tap(page, "Log today");
  await addExercise(page, "Crunch", "0", "20");
  for (let count = 0; count < 4; count++)
    await button(page, "Repeat set").nth(3).tap();
  await button(page, "Add set").last().scrollIntoViewIfNeeded();
  await holdAndDrag(names(page).last(), -250);
  await expect(names(page)).toHaveText([
    "Bench Press",
    "Squat",
    "Deadlift",
    "Crunch",
    "Pull-Up",
  ]);
});

test("a swipe deletes a set and Undo brings it back, while a short one does nothing", async ({
  page,
  createAccount,
}) => {
  await signIn(
    page,
    await createAccount([aSet({ reps: 10 }), aSet({ reps: 5 })]),
  );
  await tap(page, "Log today");
  const rows = page.getByTestId("set-row");
  await dragFinger(rows.last(), { dx: -40 });
  await dragFinger(rows.first(), { dx: -170 });
  await expect(page.getByTestId("day-volume")).toHaveText("300");
  await tap(page, "Undo");
  await expect(rows).toHaveText([/× 10/, /× 5/]);
});

test("one Undo takes back a run of deletions, and never covers a form", async ({
  page,
  createAccount,
}) => {
  await signIn(
    page,
    await createAccount([1, 2, 3, 4].map((reps) => aSet({ reps }))),
  );
  await tap(page, "Log today");
  const rows = page.getByTestId("set-row");
  for (const message of ["1 set deleted", "2 sets deleted", "3 sets deleted"]) {
    await dragFinger(rows.first(), { dx: -170 });
    await expect(page.getByRole("alert")).toHaveText(message);
  }
  await tap(page, "Undo");
  await expect(rows).toHaveCount(4);

  for (let round = 0; round < 2; round++) {
    await dragFinger(rows.first(), { dx: -170 });
    await expect(page.getByRole("alert")).toHaveText(["1 set deleted"]);
    await tap(page, "Add set");
    await expect(button(page, "Undo")).toBeHidden();
    await tap(page, "Back");
  }
});

test("a finger that starts on an exercise's name scrolls the day", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount(threeExercises(6)));
  await tap(page, "Log today");
  await dragFinger(names(page).nth(1), { dy: -400 });
  await expect(names(page).first()).not.toBeInViewport();
});

test("a mouse swipes and drags too", async ({ openDevice, createAccount }) => {
  const page = await openDevice();
  await signIn(page, await createAccount(threeExercises()));
  await tap(page, "Log today");
  await names(page).last().hover();
  await page.mouse.down();
  await page.locator('[style*="box-shadow"]').waitFor();
  await page.mouse.move(200, 150, { steps: 20 });
  await page.mouse.up();
  await expect(names(page)).toHaveText(["Deadlift", "Bench Press", "Squat"]);

  const row = page.getByTestId("set-row").first();
  await row.hover();
  await page.mouse.down();
  await page.mouse.move(20, (await row.boundingBox()).y + 22, { steps: 20 });
  await page.mouse.up();
  await expect(names(page)).toHaveText(["Bench Press", "Squat"]);
});

test("deleting and reordering work without gestures", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount(threeExercises()));
  await tap(page, "Log today", "Reorder Deadlift", "Move up");
  await expect(names(page)).toHaveText(["Bench Press", "Deadlift", "Squat"]);
  await page.getByTestId("set-row").first().tap();
  await tap(page, "Delete set");
  await expect(names(page)).toHaveText(["Deadlift", "Squat"]);
});

test("on a long day, a saved set is in view", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount(threeExercises(8)));
  await tap(page, "Log today");
  await addExercise(page, "Pull-Up", "0", "12");
  await expect(button(page, "Set 1, Bodyweight × 12")).toBeInViewport();
  await button(page, "Add set").last().tap();
  await tap(page, "Save");
  await expect(button(page, "Set 2, Bodyweight × 12")).toBeInViewport();
  await addExercise(page, "Bench Press", "61", "3");
  await expect(button(page, "Set 9, 61 kg × 3")).toBeInViewport();
});
