import { expectNothingSerious, scaleText } from "./support/access";
import { day, expectMonth, setsOn } from "./support/calendar";
import { aWeight, daysAgo, expect, signIn, test } from "./support/fixtures";
import { button, shown, tap } from "./support/steps";

const longStreak = () => [
  ...setsOn(...Array.from({ length: 120 }, (_, index) => daysAgo(index))),
  aWeight(72.4),
];

/** Runs the check on the Calendar, the year view and each of their sheets. */
const onEachView = async (page, check) => {
  const inSheet = async (opener) => {
    await page.getByTestId(opener).tap();
    await button(page, "Close").tap({ trial: true });
    await check();
    await tap(page, "Close");
  };
  await check();
  await inSheet("current-streak");
  await inSheet("month-title");
  await tap(page, "Year view");
  await check();
  await inSheet("year-title");
};

for (const [colorScheme, history] of [
  ["light", longStreak],
  ["dark", longStreak],
  ["light", () => []],
]) {
  test(`axe finds nothing serious in the ${colorScheme} theme with ${history().length} records`, async ({
    page,
    createAccount,
  }) => {
    await page.emulateMedia({ colorScheme });
    await signIn(page, await createAccount(history()));
    await onEachView(page, () => expectNothingSerious(page));
  });
}

test("screen readers and the keyboard meet only the month in view", async ({
  page,
  createAccount,
}) => {
  await page.clock.install({ time: "2026-05-10T12:00:00" });
  await signIn(
    page,
    await createAccount([...setsOn("2026-04-01"), aWeight(72, "2026-04-01")]),
  );
  await tap(page, "Previous month");
  await expectMonth(page, "April 2026", "2026-04");
  await expect(page.getByTestId("month-pager").getByRole("button")).toHaveCount(
    30,
  );

  await button(page, "Next month").press("Tab");
  await expect(
    button(page, "Wednesday 1 April 2026, trained, weight logged"),
  ).toBeFocused();
  await day(page, "2026-04-30").press("Tab");
  await expect(button(page, "Year view")).toBeFocused();
});

for (const scale of [1, 2]) {
  test(`no text is cut off at 320 points and ${scale * 100}% text`, async ({
    page,
    createAccount,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await scaleText(page, scale);
    const account = await createAccount();
    await signIn(page, account);
    await expect(
      shown(page, "No training logged yet. Tap + to start."),
    ).toBeInViewport({ ratio: 1 });
    await expect(button(page, "Log weight")).toBeInViewport({ ratio: 1 });

    await account.push(longStreak());
    await page.reload();
    await expect(page.getByTestId("current-streak")).toHaveText("120");
    await onEachView(page, async () => {
      const spilling = await page
        .locator("[dir=auto]:visible")
        .evaluateAll((texts) =>
          texts
            .filter((text) => !text.closest("[aria-hidden=true]"))
            .filter((text) => {
              const own = text.getBoundingClientRect();
              const box = text.parentElement.getBoundingClientRect();
              return (
                own.left < Math.max(0, box.left) - 1 ||
                own.right > Math.min(320, box.right) + 1
              );
            })
            .map((text) => text.textContent),
        );
      expect(spilling).toEqual([]);
    });
  });
}
