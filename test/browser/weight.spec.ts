import { aWeight, daysAgo, expect, signIn, test } from "./support/fixtures";
import { button, field, logWeight, shown, tap } from "./support/steps";

const rows = (page) => page.getByTestId("weight-row");

test("check 3: weight overwrite", async ({ page, createAccount }) => {
  await signIn(page, await createAccount([aWeight(72.4)]));
  await logWeight(page, "72.0");
  await tap(page, "Weight");
  await expect(rows(page)).toHaveText([/72\.0 kg/]);
});

test("check 12: unit change", async ({ page, createAccount }) => {
  await signIn(page, await createAccount([aWeight(72.4)]));
  await tap(page, "Weight", "Settings", "lb", "Weight");
  await expect(rows(page)).toHaveText([/159\.6 lb/]);
});

test("changing the date shows that date's entry, but keeps a typed number", async ({
  page,
  createAccount,
}) => {
  await signIn(
    page,
    await createAccount([aWeight(72.4), aWeight(71, daysAgo(1))]),
  );
  await tap(page, "Weight", "Log weight");
  await expect(field(page, "Body weight")).toHaveValue("72.4");
  await page.getByLabel("Date").fill(daysAgo(1));
  await expect(field(page, "Body weight")).toHaveValue("71.0");

  await field(page, "Body weight").fill("935");
  await expect(page.getByRole("alert")).toHaveText("Weight 20–400 kg");
  await field(page, "Body weight").fill("93,5");
  await page.getByLabel("Date").fill(daysAgo(-1));
  await expect(page.getByRole("alert")).toHaveText(
    "Dates cannot be in the future",
  );
  await expect(button(page, "Save")).toBeDisabled();

  await page.getByLabel("Date").fill(daysAgo(2));
  await tap(page, "Save");
  await expect(rows(page)).toHaveText([/72\.4 kg$/, /71\.0 kg$/, /93\.5 kg$/]);
});

test("an entry moves to another date, and names what it replaces first", async ({
  page,
  createAccount,
}) => {
  await signIn(
    page,
    await createAccount([aWeight(72.4), aWeight(71, daysAgo(1))]),
  );
  await tap(page, "Weight");
  await rows(page).first().tap();
  await page.getByLabel("Date").fill(daysAgo(1));
  await expect(shown(page, /replaces.*71\.0 kg/)).toBeVisible();
  await tap(page, "Save");
  await expect(rows(page)).toHaveText([/72\.4 kg/]);
  await rows(page).tap();
  await expect(page.getByLabel("Date")).toHaveValue(daysAgo(1));
});

test("a deleted entry comes back with Undo", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([aWeight(72.4)]));
  await tap(page, "Weight");
  await rows(page).tap();
  await tap(page, "Delete");
  await expect(shown(page, "No weight logged yet")).toBeVisible();
  await tap(page, "Undo");
  await expect(rows(page)).toHaveText([/72\.4 kg/]);
});

test("years of entries keep only a few rows mounted, also after a visit elsewhere", async ({
  page,
  createAccount,
}) => {
  await signIn(
    page,
    await createAccount(
      Array.from({ length: 1000 }, (_, days) => aWeight(70, daysAgo(days + 1))),
    ),
  );
  await tap(page, "Weight");
  await logWeight(page, "72.4");
  await tap(page, "Settings", "lb", "Weight");
  await expect(shown(page, "159.6 lb")).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(60);
});
