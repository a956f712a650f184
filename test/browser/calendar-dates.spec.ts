import { day, expectMonth, expectStreaks, setsOn } from "./support/calendar";
import { expect, signIn, test } from "./support/fixtures";
import { button, field, shown, tap } from "./support/steps";

/** Gives a function that moves the page to a time zone. */
const traveller = async (page) => {
  const session = await page.context().newCDPSession(page);
  return (timezoneId) =>
    session.send("Emulation.setTimezoneOverride", { timezoneId });
};

test.describe("in London", () => {
  test.use({ timezoneId: "Europe/London" });

  test("a streak crosses the change of the clocks, and ends at the second empty midnight", async ({
    page,
    createAccount,
  }) => {
    await page.clock.install({ time: "2026-03-30T00:10:00+01:00" });
    await signIn(
      page,
      await createAccount(setsOn("2026-03-28", "2026-03-29", "2026-03-30")),
    );
    await expectStreaks(page, 3, 3);

    await page.clock.fastForward("24:00:00");
    await expect(shown(page, "Train today to keep your streak.")).toBeVisible();
    await expectStreaks(page, 3, 3);

    await page.clock.fastForward("24:00:00");
    await expectStreaks(page, 0, 3);
    await expectMonth(page, "April 2026", "2026-04");
  });

  test("past midnight, + opens the new day and an entry being typed keeps its date", async ({
    page,
    createAccount,
  }) => {
    await page.clock.install({ time: "2026-05-31T23:50:00+01:00" });
    await signIn(page, await createAccount(setsOn("2026-05-30")));
    await tap(page, "Log today", "Add exercise", "Bench Press");
    await field(page, "Reps").fill("8");

    await page.clock.fastForward("11:00");
    await tap(page, "Save");
    await expect(shown(page, "Sunday 31 May 2026")).toBeVisible();
    await tap(page, "Back");
    await expectStreaks(page, 2, 2);
    await expectMonth(page, "June 2026", "2026-06");
    await expect(day(page, "2026-06-01")).toHaveAccessibleName(
      "Monday 1 June 2026",
    );

    await tap(page, "Log today");
    await expect(shown(page, "Monday 1 June 2026")).toBeVisible();
  });
});

test("today follows a flight east and back, and no record moves", async ({
  page,
  createAccount,
}) => {
  const flyTo = await traveller(page);
  await flyTo("America/Los_Angeles");
  await page.clock.install({ time: "2026-05-31T15:00:00-07:00" });
  await signIn(
    page,
    await createAccount(setsOn("2026-05-30", "2026-05-31", "2026-06-01")),
  );
  await expectStreaks(page, 2, 2);

  await flyTo("Asia/Tokyo");
  await page.clock.fastForward("01:00");
  await expectStreaks(page, 3, 3);
  await expectMonth(page, "June 2026", "2026-06");

  await flyTo("America/Los_Angeles");
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await expectStreaks(page, 2, 2);
  await expectMonth(page, "May 2026", "2026-05");
  await expect(page.getByRole("button", { name: /, trained/ })).toHaveText([
    /^30/,
    /^31/,
  ]);

  // Tomorrow's set can still be opened, though it lies in the next month.
  await tap(page, "Next month");
  await expect(button(page, "Next month")).toBeDisabled();
  await expect(day(page, "2026-06-02")).toBeDisabled();
  await day(page, "2026-06-01").tap();
  await expect(page.getByTestId("set-row")).toHaveCount(1);
});
