import {
  aNote,
  aSet,
  daysAgo,
  expect,
  signIn,
  someSettings,
  test,
} from "./support/fixtures";
import {
  addExercise,
  button,
  field,
  logWeight,
  shown,
  tap,
} from "./support/steps";

const status = (page) => page.getByTestId("sync-status");

/** Leaving the app and coming back makes it sync. */
const returnToApp = (page) =>
  page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });

test("check 10: offline sync", async ({
  page,
  context,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const second = await openDevice();
  for (const device of [page, second]) await signIn(device, account);
  await tap(second, "Log today");

  await context.setOffline(true);
  await tap(page, "Settings");
  await expect(status(page)).toHaveText("Offline");
  await tap(page, "Log today");
  await addExercise(page, "Bench Press", "60", "10");
  await tap(page, "Back");
  await expect(status(page)).toHaveText("Pending 1 change");

  await context.setOffline(false);
  await expect(status(page)).toHaveText("Synced");
  // The second device is left alone, and finds the set at its next poll.
  await expect(second.getByTestId("set-row")).toHaveText([/60 kg × 10/], {
    timeout: 60_000,
  });
});

test("a new phone has everything", async ({
  page,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount([aSet()]);
  await signIn(page, account);
  await logWeight(page, "72.4");
  await tap(page, "Log today", "Add exercise", "New exercise");
  await field(page, "Name").fill("ベンチ <b>& 💪");
  await tap(page, "Save", "ベンチ <b>& 💪");
  for (const [name, text] of Object.entries({
    Weight: "60",
    Reps: "20",
    Note: "Slow",
  }))
    await field(page, name).fill(text);
  await tap(
    page,
    "Save",
    "Reorder Bench Press",
    "Move down",
    "Back",
    "Settings",
    "lb",
    "Sunday",
  );
  await expect(page.getByRole("radio", { name: "Sunday" })).toBeChecked();
  await expect(status(page)).toHaveText("Synced");

  const phone = await openDevice();
  await signIn(phone, account);
  await tap(phone, "Settings");
  await expect(phone.getByRole("radio", { name: "Sunday" })).toBeChecked();
  await expect(shown(phone, account.email)).toBeVisible();
  await tap(phone, "Log today");
  await expect(phone.getByRole("heading", { level: 2 })).toHaveText([
    "ベンチ <b>& 💪",
    "Bench Press",
  ]);
  await expect(phone.getByTestId("day-volume")).toHaveText("3968.3");
  for (const text of ["159.6", "Slow"])
    await expect(shown(phone, text)).toBeVisible();
});

test("a first pull that fails shows no partial history, even after a restart, and can be retried", async ({
  page,
  createAccount,
}) => {
  const { email, password } = await createAccount(
    Array.from({ length: 3000 }, (_, index) =>
      aSet({ date: daysAgo(index % 100) }),
    ),
  );
  await page.route(/since=/, (route) => route.abort());
  await page.goto("/");
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await tap(page, "Sign in");
  await expect(button(page, "Retry")).toBeVisible();
  await page.reload();
  await expect(button(page, "Retry")).toBeVisible();
  await expect(page.getByTestId("current-streak")).toHaveCount(0);

  const held = new Promise((resolve) => page.route(/since=/, resolve));
  await tap(page, "Retry");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await (await held).continue();
  await expect(page.getByTestId("current-streak")).toHaveText("100");
});

test("a 401 leads to Sign-in and keeps the queue", async ({
  page,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount([aSet()]);
  await signIn(page, account);
  await page.route(
    "**/sync/push",
    (route) =>
      route.fulfill({
        status: 401,
        json: { code: "unauthorized", message: "" },
      }),
    { times: 1 },
  );
  await tap(page, "Log today", "Repeat set");
  await expect(field(page, "E-mail")).toHaveValue(account.email);

  await field(page, "Password").fill(account.password);
  await tap(page, "Sign in", "Settings");
  await expect(status(page)).toHaveText("Synced");
  const other = await openDevice();
  await signIn(other, account);
  await tap(other, "Log today");
  await expect(other.getByTestId("set-row")).toHaveCount(2);
});

test("arriving records update an open form, but not what is being typed or its unit", async ({
  page,
  createAccount,
}) => {
  const account = await createAccount([aSet()]);
  await signIn(page, account);
  await tap(page, "Log today", "Add set");
  await field(page, "Weight").fill("100");

  await account.push([
    aSet({ date: daysAgo(2), weightKg: 50 }),
    aNote("From the other phone"),
    someSettings({ unit: "lb" }),
  ]);
  await returnToApp(page);
  await expect(page.getByTestId("past-session")).toHaveCount(1);
  await expect(field(page, "Note")).toHaveValue("From the other phone");
  await expect(field(page, "Weight")).toHaveValue("100");
  await tap(page, "Save");
  await expect(page.getByTestId("set-row").last()).toContainText(
    "220.5 lb × 10",
  );
});

test("a damaged day is reported and fetched again", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([aSet()]));
  await page.evaluate((date) => {
    localStorage[Object.keys(localStorage).find((key) => key.endsWith(date))] =
      "{broken";
  }, daysAgo(0));
  await tap(page, "Log today");
  await expect(page.getByRole("dialog")).toContainText("could not be read");
  await tap(page, "OK");
  await expect(page.getByTestId("day-volume")).toHaveText("600");
});

test("a crash offers a restart, with the data intact", async ({
  page,
  createAccount,
  problems,
}) => {
  await signIn(page, await createAccount([aSet()]));
  await page.evaluate(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (!key.includes("/d/")) return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error("The disk failed");
    };
  });
  await tap(page, "Log today", "Restart", "Log today");
  await expect(page.getByTestId("day-volume")).toHaveText("600");
  expect(problems.splice(0).join()).toContain("The disk failed");
});
