import { randomUUID } from "node:crypto";

import { day, expectStreaks, setsOn } from "./support/calendar";
import { daysAgo, expect, signIn, test } from "./support/fixtures";
import { addExercise, field, logWeight, shown, tap } from "./support/steps";

const EMPTY = "No training logged yet. Tap + to start.";

/** The round marks drawn in a day's cell. */
const marksOf = (cell) =>
  cell.evaluate((node) =>
    [...node.children]
      .map((child) => getComputedStyle(child))
      .filter(
        ({ borderRadius, width }) =>
          2 * parseFloat(borderRadius) >= parseFloat(width),
      )
      .map(({ backgroundColor }) =>
        backgroundColor === "rgba(0, 0, 0, 0)" ? "ring" : "dot",
      ),
  );

test("check 1: first sign-up", async ({ page }) => {
  await page.goto("/");
  await field(page, "E-mail").fill(`${randomUUID()}@example.com`);
  await page.getByLabel("Password", { exact: true }).fill(randomUUID());
  await tap(page, "Create account");

  await expect(shown(page, EMPTY)).toBeInViewport({ ratio: 1 });
  await expectStreaks(page, 0, 0);
  await expect(day(page, daysAgo(0))).toHaveAttribute("aria-current", "date");
  await expect(
    page.getByRole("button", { name: /, (trained|weight logged)/ }),
  ).toHaveCount(0);
});

test("check 2: weight logging", async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  const today = day(page, daysAgo(0));
  expect(await marksOf(today)).toEqual([]);
  await logWeight(page, "72.4");

  await expect(today).toHaveAccessibleName(/\d{4}, weight logged$/);
  expect(await marksOf(today)).toEqual(["ring"]);
  await expectStreaks(page, 0, 0);
  await page.getByTestId("tab-weight").tap();
  await expect(page.getByTestId("weight-row")).toHaveText([/72\.4/]);
});

test("check 7: streaks", async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  let month = daysAgo(0).slice(0, 7);
  for (const date of [0, 1, 2, 3].map(daysAgo)) {
    if (!date.startsWith(month)) await tap(page, "Previous month");
    month = date.slice(0, 7);
    await day(page, date).tap();
    await addExercise(page, "Bench Press", "60", "10");
    await tap(page, "Back");
  }
  await expectStreaks(page, 4, 4);

  await page.reload();
  await expectStreaks(page, 4, 4);
  expect(await marksOf(day(page, daysAgo(0)))).toEqual(["dot"]);
  await expect(shown(page, EMPTY)).toHaveCount(0);
});

test("offline, a back-filled day joins two runs, a deletion splits them, and Undo joins them again", async ({
  page,
  context,
  createAccount,
}) => {
  await page.clock.setFixedTime("2026-05-05T12:00:00");
  await signIn(
    page,
    await createAccount(
      setsOn("2026-05-01", "2026-05-02", "2026-05-04", "2026-05-05"),
    ),
  );
  await expectStreaks(page, 2, 2);
  await context.setOffline(true);

  await day(page, "2026-05-03").tap();
  await addExercise(page, "Bench Press", "60", "10");
  await tap(page, "Back");
  await expectStreaks(page, 5, 5);

  const deleteTheSet = async () => {
    await day(page, "2026-05-03").tap();
    await page.getByTestId("set-row").tap();
    await tap(page, "Delete set");
    await expect(shown(page, "Add exercise")).toBeVisible();
  };
  await deleteTheSet();
  await tap(page, "Undo", "Back");
  await expectStreaks(page, 5, 5);

  await deleteTheSet();
  await tap(page, "Back");
  await expectStreaks(page, 2, 2);
  await expect(day(page, "2026-05-03")).toHaveAccessibleName(
    "Sunday 3 May 2026",
  );
});

test("a synced set shows at once, but only a save made here is celebrated", async ({
  page,
  createAccount,
}) => {
  await page.addInitScript(() => {
    window.gains = new Set();
    new MutationObserver(() => {
      for (const badge of document.querySelectorAll(
        "[data-testid=streak-gain]",
      ))
        window.gains.add(badge);
    }).observe(document, { childList: true, subtree: true });
  });
  await page.clock.install({ time: "2026-05-05T12:00:00" });
  const account = await createAccount(
    setsOn("2026-05-01", "2026-05-02", "2026-05-04"),
  );
  await signIn(page, account);

  await account.push(setsOn("2026-05-05"));
  await expect(async () => {
    await page.clock.fastForward(10_000);
    expect(await page.getByTestId("current-streak").textContent()).toBe("2");
  }).toPass();
  await tap(page, "Log today", "Back");
  await page.clock.runFor(1000);

  await day(page, "2026-05-03").tap();
  await addExercise(page, "Bench Press", "60", "10");
  await tap(page, "Back");
  await expect
    .poll(() =>
      page.evaluate(() => [...window.gains].map((badge) => badge.textContent)),
    )
    .toEqual(["+3"]);
  await expect(shown(page, "Trained today. A new record!")).toBeVisible();
});
