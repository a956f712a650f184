import { scaleText } from "./support/access";
import {
  aDayOrder,
  aNote,
  aSet,
  aWeight,
  daysAgo,
  expect,
  signIn,
  someSettings,
  test,
} from "./support/fixtures";
import {
  dayImage,
  download,
  expectSameAsPreview,
  fakeShareSheet,
  openPreview,
} from "./support/images";
import { field, shown, tap } from "./support/steps";

const FILE_NAME = `setchalk-${daysAgo(0)}.png`;

const workout = () => [
  ...[0, 1, 2].map((order) => aSet({ order })),
  aSet({ exerciseId: "lib-squat", weightKg: 100, reps: 5 }),
  aSet({ date: daysAgo(1), weightKg: 55 }),
  aDayOrder(["lib-squat", "lib-bench-press"]),
  aNote("Sore shoulder"),
  aWeight(72.4),
];

test("check 11: share", async ({ page, createAccount }) => {
  const share = await fakeShareSheet(page);
  await openPreview(page, await createAccount(workout()));
  await expect(dayImage(page)).toHaveText(
    /Total volume\s+2300\s+kg\s+2 days[^]+72\.4 kg[^]+Squat\s+100 kg × 5\s+Bench Press\s+Weight \+ 1RM PR\s+60 kg × 10\s+3 sets\s+4 sets\s+Setchalk/,
    { useInnerText: true },
  );
  await expect(dayImage(page)).not.toContainText(/Sore|@/);
  await expect(dayImage(page)).toHaveAttribute("aria-busy", "false");

  const { name, type, png } = await share();
  expect([name, type, png.width, png.height]).toEqual([
    FILE_NAME,
    "image/png",
    1080,
    1350,
  ]);
  expect([...png.data.subarray(0, 4)]).toEqual([0x00, 0xcc, 0xbb, 0xff]);
  expect([...png.data.subarray(-4)]).toEqual([0x1a, 0x1a, 0x1a, 0xff]);
  await expectSameAsPreview(page, png);
});

test("shares what is shown straight after each change, offline too", async ({
  page,
  context,
  createAccount,
}) => {
  const share = await fakeShareSheet(page);
  await signIn(page, await createAccount(workout()));
  await context.setOffline(true);
  await tap(page, "Log today", "Share");

  for (const [theme, size, height] of [
    ["Chalk", "Square", 1080],
    ["Ember", "Story", 1920],
    ["Midnight", "Post", 1350],
  ] as const) {
    await tap(page, size, theme);
    const { png } = await share();
    expect([png.width, png.height]).toEqual([1080, height]);
    expect(png.data.every((value, at) => at % 4 < 3 || value === 255)).toBe(
      true,
    );
    await expectSameAsPreview(page, png);
  }
});

test("the pixels are the same on any phone", async ({
  page,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount(workout());
  const other = await openDevice({
    viewport: { width: 320, height: 568 },
    deviceScaleFactor: 2.625,
    colorScheme: "dark",
    locale: "ar-EG",
  });
  await scaleText(other, 2);
  await openPreview(page, account);
  await openPreview(other, account);

  const [first, second] = [await download(page), await download(other)];
  expect(first.name).toBe(FILE_NAME);
  expect(first.png.data.equals(second.png.data)).toBe(true);
  await expectSameAsPreview(other, first.png);
});

test("remembers the choices, and a hidden weight never shows again", async ({
  page,
  createAccount,
}) => {
  const share = await fakeShareSheet(page);
  await openPreview(
    page,
    await createAccount([...workout(), someSettings({ unit: "lb" })]),
  );
  await tap(page, "Ember", "Square");
  await expect(dayImage(page)).toContainText("159.6 lb");
  const withWeight = await share();
  await page.getByRole("switch", { name: "Hide body weight" }).tap();
  const without = await share();
  expect(without.png.data.equals(withWeight.png.data)).toBe(false);

  await page.reload();
  await page.evaluate(() => {
    window.everShown = "";
    new MutationObserver(() => {
      window.everShown += document.querySelector(
        "[data-testid=day-image]",
      )?.outerHTML;
    }).observe(document.body, { subtree: true, childList: true });
  });
  await tap(page, "Log today", "Share");
  await expect(page.getByRole("switch")).toBeChecked();
  expect((await share()).png.data.equals(without.png.data)).toBe(true);
  const everShown = await page.evaluate(() => window.everShown);
  expect(everShown).toContain("Squat");
  expect(everShown).not.toContain("159.6 lb");
});

test("Share downloads where there is no share sheet", async ({
  page,
  createAccount,
}) => {
  await page.addInitScript(() => delete Navigator.prototype.canShare);
  await openPreview(page, await createAccount(workout()));
  expect((await download(page, "Share")).name).toBe(FILE_NAME);
  await expect(shown(page, "Image downloaded")).toBeVisible();
});

test("cancelling is no error, and a failed capture can be retried", async ({
  page,
  createAccount,
}) => {
  const share = await fakeShareSheet(page);
  await page.addInitScript(() => {
    const failOnce = (owner: object, method: string, error: string) => {
      const real = owner[method];
      owner[method] = async () => {
        owner[method] = real;
        window.lastFailure = error;
        throw new DOMException("", error);
      };
    };
    addEventListener("load", () => {
      failOnce(OffscreenCanvas.prototype, "convertToBlob", "EncodingError");
      failOnce(navigator, "share", "AbortError");
    });
  });
  await openPreview(page, await createAccount(workout()));
  await expect(shown(page, "Could not make the image.")).toBeVisible();
  await tap(page, "Retry", "Share");
  await page.waitForFunction(() => window.lastFailure === "AbortError");
  expect((await share()).name).toBe(FILE_NAME);
  expect(await shown(page, "Could not").count()).toBe(0);
});

test("a record badge goes when the slip behind it is fixed", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount([
    aSet({ date: daysAgo(3), weightKg: 40 }),
    aSet({ weightKg: 375 }),
  ]);
  await openPreview(page, account);
  await expect(dayImage(page)).toContainText("Weight + 1RM PR");

  await tap(page, "Back");
  await page.getByTestId("set-row").tap();
  await field(page, "Weight").fill("37.5");
  await tap(page, "Save", "Share");
  await expect(dayImage(page)).toContainText("37.5 kg × 10");
  await expect(dayImage(page)).not.toContainText("PR");
});
