import {
  aSet,
  aWeight,
  daysAgo,
  expect,
  signIn,
  test,
} from "./support/fixtures";
import { button, shown, tap } from "./support/steps";

const EMPTY = "Log at least two days to see a graph.";

const expectSummary = (page, figures) =>
  expect(page.getByTestId(/^progress-(current|best|change)$/)).toHaveText(
    figures,
  );

test("each tab sums up its range, starting on the exercise trained last", async ({
  page,
  createAccount,
}) => {
  const squat = (days, weightKg, reps) =>
    aSet({ exerciseId: "lib-squat", date: daysAgo(days), weightKg, reps });
  await signIn(
    page,
    await createAccount([
      aSet({ date: daysAgo(5) }),
      squat(200, 140, 1),
      squat(20, 100, 6),
      squat(10, 120, 3),
      squat(1, 110, 9),
      aWeight(73, daysAgo(9)),
      aWeight(71.5, daysAgo(4)),
      aWeight(72.4),
    ]),
  );
  await tap(page, "Progress");
  await expect(button(page, "Exercise: Squat")).toBeVisible();
  await expectSummary(page, ["110", "120", "+10"]);
  await expect(page.getByTestId("progress-all-time")).toHaveText("140");
  await tap(page, "Volume");
  await expectSummary(page, ["990", "990", "+390"]);
  await tap(page, "Estimated 1RM", "1Y");
  await expectSummary(page, ["143.0", "143.0", "+3.0"]);

  await tap(page, "Exercise: Squat", "Bench Press", "Calendar", "Progress");
  await expectSummary(page, ["80.0", "80.0", "0.0"]);
  await tap(page, "Body weight");
  await expectSummary(page, ["72.4", "71.5", "-0.6"]);
  await expect(page.getByTestId("progress-highest")).toHaveText("73.0");
});

test("tapping a point shows its date and value", async ({
  page,
  createAccount,
}) => {
  await signIn(
    page,
    await createAccount([
      aWeight(72, "2025-06-01"),
      aWeight(72.8, "2025-06-10"),
      aWeight(72.3, "2025-06-30"),
    ]),
  );
  await tap(page, "Progress", "All");
  await page.getByTestId("progress-chart").locator("circle").nth(1).tap();
  await expect(page.getByTestId("progress-point")).toHaveText(
    /72\.8.*10 Jun 2025/,
  );
});

test("too few points say so, and one point shows its value", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([aSet({ weightKg: 80, reps: 13 })]));
  await tap(page, "Progress");
  await expect(page.getByTestId("progress-point")).toContainText("80");
  await expect(shown(page, EMPTY)).toBeVisible();
  await tap(page, "Estimated 1RM");
  await expect(shown(page, "1–12 reps")).toBeVisible();
  await tap(page, "Body weight");
  await expect(shown(page, EMPTY)).toBeVisible();
});

test("a bodyweight exercise plots reps", async ({ page, createAccount }) => {
  await signIn(
    page,
    await createAccount([
      aSet({ weightKg: 0, reps: 8, date: daysAgo(2) }),
      aSet({ weightKg: 0, reps: 12 }),
    ]),
  );
  await tap(page, "Progress");
  await expect(shown(page, "Reps in the best set")).toBeVisible();
  await expectSummary(page, ["12", "12", "+4"]);
  await tap(page, "Estimated 1RM");
  await expect(shown(page, "only bodyweight sets")).toBeVisible();
  await expect(shown(page, EMPTY)).toBeHidden();
});
