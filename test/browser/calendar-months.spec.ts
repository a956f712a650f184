import { day, expectMonth, setsOn } from "./support/calendar";
import { aSet, aWeight, expect, signIn, test } from "./support/fixtures";
import { button, dragFinger, shown, tap } from "./support/steps";

test.beforeEach(async ({ page, createAccount }) => {
  await page.clock.install({ time: "2026-05-10T12:00:00" });
  const account = await createAccount([
    ...setsOn("2024-12-30", "2024-12-31", "2025-01-01"),
    ...setsOn("2026-04-10", "2026-04-28", "2026-05-09", "2026-05-10"),
    aSet({ date: "2026-05-07", exerciseId: "lib-pull-up", weightKg: 0 }),
    aWeight(73, "2026-05-01"),
    aWeight(72.4, "2026-05-09"),
  ]);
  await signIn(page, account);
});

test("a swipe turns the month, stops at the current one, and opens no day", async ({
  page,
}) => {
  const pager = page.getByTestId("month-pager");
  await dragFinger(pager, { dx: -170 });
  await expectMonth(page, "May 2026", "2026-05");
  await dragFinger(pager, { dx: 170 });
  await expectMonth(page, "April 2026", "2026-04");

  await day(page, "2026-04-14").hover();
  const { y } = await day(page, "2026-04-14").boundingBox();
  await page.mouse.down();
  await page.mouse.move(330, y + 25, { steps: 40 });
  await page.mouse.up();
  await expectMonth(page, "March 2026", "2026-03");

  await dragFinger(pager, { dx: -170 });
  await expectMonth(page, "April 2026", "2026-04");
  await day(page, "2026-04-10").tap();
  await expect(shown(page, "Friday 10 April 2026")).toBeVisible();
  await tap(page, "Back");
  await expectMonth(page, "April 2026", "2026-04");
});

test("a browser that scrolls a day into view cannot push the grid askew", async ({
  page,
}) => {
  await tap(page, "Previous month");
  await expectMonth(page, "April 2026", "2026-04");
  await day(page, "2026-04-10").evaluate((cell) =>
    cell.scrollIntoView({ block: "nearest", inline: "start" }),
  );
  await expectMonth(page, "April 2026", "2026-04");
});

test("the arrows, the chooser and Today change the month", async ({ page }) => {
  await expect(button(page, "Next month")).toBeDisabled();
  await tap(
    page,
    "Previous month",
    "Previous month",
    "Previous month",
    "Next month",
  );
  await expectMonth(page, "March 2026", "2026-03");

  await page.getByTestId("month-title").tap();
  await expect(button(page, "June 2026: 0 training days")).toBeDisabled();
  await tap(page, "Previous year", "January 2025: 1 training day");
  await expectMonth(page, "January 2025", "2025-01");

  await tap(page, "Today");
  await expectMonth(page, "May 2026", "2026-05");
});

test("the grid follows the week start, and keeps its height", async ({
  page,
}) => {
  const pager = page.getByTestId("month-pager");
  const { height } = await pager.boundingBox();
  const placeOf = async (date) => {
    await day(page, date).tap({ trial: true });
    const boxes = await page
      .getByTestId(/^day-2026/)
      .evaluateAll((cells) =>
        cells.map((cell) => [cell.offsetLeft, cell.offsetTop]),
      );
    const own = boxes[Number(date.slice(8)) - 1];
    return own.map(
      (at, axis) =>
        new Set(boxes.map((box) => box[axis]).filter((other) => other <= at))
          .size,
    );
  };

  await tap(page, "Previous month", "Previous month");
  expect(await placeOf("2026-03-01")).toEqual([7, 1]);
  expect(await placeOf("2026-03-31")).toEqual([2, 6]);
  expect(await pager.boundingBox()).toMatchObject({ height });

  await tap(page, "Settings");
  await page.getByRole("radio", { name: /^Sun/ }).tap();
  await tap(page, "Calendar");
  await expect.poll(() => placeOf("2026-03-01")).toEqual([1, 1]);
});

test("the summary follows the month", async ({ page }) => {
  const figures = page.getByTestId(/^month-(days|sets|volume|weight)$/);
  await expect(figures).toHaveText(["3", "3", "1200", "-0.6"]);
  await expect(page.getByTestId("month-summary")).toHaveText(
    /vs 1–10 Apr.*2 more.*600 kg more/,
  );

  await tap(page, "Previous month");
  await expect(figures).toHaveText(["2", "2", "1200", "–"]);
});

test("the streak history lists runs and weeks, and leads to a run's month", async ({
  page,
}) => {
  await page.getByTestId("current-streak").tap();
  await expect(page.getByTestId("week-streak")).toHaveText("2");
  await expect(page.getByTestId("streak-run").nth(1)).toHaveAccessibleName(
    "2 days, 9–10 May 2026, Current",
  );

  await tap(page, "3 days, 30 Dec 2024 – 1 Jan 2025");
  await expectMonth(page, "December 2024", "2024-12");
});

test("the year view counts a year, and leads from a cell to its Day", async ({
  page,
}) => {
  const selected = page.getByTestId("selected-day");
  await tap(page, "Year view");
  await expect(page.getByTestId("year-days")).toHaveText("5");
  await expect(selected).toHaveText(/Sun 10 May 2026.*1 set · 600 kg/);

  // The Thursday of May's second week.
  await page
    .getByRole("img", { name: "1 May – 31 Aug 2026: 3 training days" })
    .tap({ position: { x: 40, y: 75 } });
  await expect(selected).toHaveText(/Thu 7 May 2026.*1 set · Bodyweight/);
  await tap(page, "Open day");
  await expect(shown(page, "Bodyweight × 10")).toBeVisible();
  await tap(page, "Back");

  await page.getByTestId("year-title").tap();
  await tap(page, "2024: 2 training days");
  await expect(page.getByTestId("year-days")).toHaveText("2");
  await tap(page, "Next day");
  await expect(page.getByTestId("year-title")).toHaveText("2025");
});
