import { EXERCISE_LIBRARY } from "@/constants/exercise-library";

import { expectNothingSerious, scaleText } from "./support/access";
import { aSet, aWeight, expect, test } from "./support/fixtures";
import {
  dayImage,
  download,
  expectSameAsPreview,
  openPreview,
} from "./support/images";
import { button, shown, tap } from "./support/steps";

const longDay = () => [
  aWeight(72.4),
  ...Object.values(EXERCISE_LIBRARY)
    .flatMap(Object.keys)
    .slice(0, 20)
    .flatMap((exerciseId) =>
      [0, 1, 2, 3, 4].map((order) =>
        aSet({ exerciseId, order, weightKg: 60 + 5 * order }),
      ),
    ),
];

test("a long day is summed up, and Tall holds every set", async ({
  page,
  createAccount,
}) => {
  await openPreview(page, await createAccount(longDay()));
  await expect(dayImage(page).getByText("best 80 kg × 10")).toHaveCount(20);
  await expect(shown(page, "Tall shows every set")).toBeVisible();

  await tap(page, "Tall");
  await expect(dayImage(page).getByText(/^\d+ kg × 10$/)).toHaveCount(100);
  await expectNothingSerious(page);
  const { png } = await download(page);
  expect(png.height).toBeGreaterThan(1350);
  expect(png.height).toBeLessThanOrEqual(4096);
  await expectSameAsPreview(page, png);
});

for (const [width, height, textSize, colorScheme] of [
  [390, 844, 16, "light"],
  [320, 568, 32, "dark"],
] as const) {
  test(`all is in view at ${width} × ${height}, ${colorScheme}`, async ({
    createAccount,
    openDevice,
  }) => {
    const page = await openDevice({ viewport: { width, height }, colorScheme });
    await scaleText(page, textSize / 16);
    await openPreview(page, await createAccount(longDay()));

    for (const size of ["Post", "Square", "Story"]) {
      await tap(page, size);
      for (const part of [
        dayImage(page),
        button(page, "Share"),
        button(page, "Save"),
        page.getByRole("switch"),
        ...(await page.getByRole("radio").all()),
      ])
        await expect(part).toBeInViewport({ ratio: 0.99 });
    }
    await expectNothingSerious(page);
  });
}

test("says so when another device deletes the day's last set", async ({
  page,
  context,
  createAccount,
}) => {
  const set = aSet();
  const account = await createAccount([set]);
  await openPreview(page, account);

  await context.setOffline(true);
  await account.push([
    { ...set, op: "delete", updatedAt: new Date().toISOString() },
  ]);
  await context.setOffline(false);
  await expect(shown(page, "Nothing to share")).toBeVisible({
    timeout: 60_000,
  });
  await expect(button(page, "Share")).toHaveCount(0);
  await tap(page, "Back to the day");
  await expect(button(page, "Share")).toBeDisabled();
});
