import {
  anExercise,
  aSet,
  daysAgo,
  expect,
  signIn,
  test,
} from "./support/fixtures";
import { button, field, holdAndDrag, shown, tap } from "./support/steps";

const openPicker = (page) => tap(page, "Log today", "Add exercise");
const expectAbove = (page, upper, lower) =>
  expect
    .poll(
      async () =>
        (await button(page, upper).boundingBox()).y <
        (await button(page, lower).boundingBox()).y,
    )
    .toBe(true);

test("check 8: custom exercise", async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  await openPicker(page);
  await tap(page, "New exercise", "Shoulders");
  await field(page, "Name").fill("Landmine Press");
  await tap(page, "Save");
  await expect(button(page, "Landmine Press")).toBeInViewport();

  await tap(page, "New exercise");
  await field(page, "Name").fill("landmine press");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Name already used");
});

test("recent exercises come first, and search forgives a typo or offers to create", async ({
  page,
  createAccount,
}) => {
  await signIn(
    page,
    await createAccount([aSet({ exerciseId: "lib-squat", date: daysAgo(1) })]),
  );
  await openPicker(page);
  await expectAbove(page, "Squat", "Bench Press");

  await field(page, "Search").fill("bnech");
  await expect(button(page, "Bench Press")).toBeInViewport();
  await expect(button(page, "Squat")).toBeHidden();

  await field(page, "Search").fill("Zercher Carry");
  await tap(page, "Create “Zercher Carry”", "Save", "Zercher Carry");
  await expect(field(page, "Weight")).toBeFocused();
});

test("a hidden exercise leaves the list, and its search offers to unhide it", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount());
  await openPicker(page);
  await tap(page, "Edit list", "Floor Press", "Hide", "Back");
  await expect(button(page, "Bench Press")).toBeVisible();
  await expect(button(page, "Floor Press")).toBeHidden();
  await field(page, "Search").fill("floor press");
  await tap(page, "Unhide “Floor Press”");
  await expect(button(page, "Floor Press")).toBeVisible();
});

test("the list reorders by drag and by menu, and the order lasts", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount());
  await openPicker(page);
  await tap(page, "Edit list");
  await holdAndDrag(button(page, "Decline Bench Press"), -130);
  await expect(page.getByRole("button").nth(1)).toHaveAccessibleName(
    "Decline Bench Press",
  );
  await tap(page, "Incline Bench Press", "Move up");
  await expectAbove(page, "Incline Bench Press", "Bench Press");

  await page.reload();
  await openPicker(page);
  await expectAbove(page, "Decline Bench Press", "Incline Bench Press");
  await expectAbove(page, "Incline Bench Press", "Bench Press");
});

test("a used exercise can be renamed or hidden but not deleted, and an unused one can", async ({
  page,
  createAccount,
}) => {
  const used = anExercise("Svend", "chest");
  await signIn(
    page,
    await createAccount([
      used,
      anExercise("Unused", "chest"),
      aSet({ exerciseId: used.docId }),
      aSet({ exerciseId: used.docId }),
    ]),
  );
  await openPicker(page);
  await tap(page, "Edit list", "Svend", "Rename");
  await field(page, "Name").fill("Svend Press");
  await tap(page, "Save", "Svend Press", "Delete");
  await expect(shown(page, "Used in 2 sets")).toBeVisible();
  await tap(page, "Hide instead", "Unused", "Delete");
  await expect(button(page, "Unused")).toBeHidden();

  await tap(page, "Back");
  await expect(button(page, "Svend Press")).toBeHidden();
  await tap(page, "Back");
  await expect(
    page.getByRole("heading", { name: "Svend Press" }),
  ).toBeVisible();
});
