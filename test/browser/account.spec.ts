import { aSet, expect, signIn, test } from "./support/fixtures";
import { button, field, shown, tap } from "./support/steps";

const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

test("each sign-in error shows inline", async ({
  page,
  context,
  createAccount,
}) => {
  const { email, password } = await createAccount();
  const submit = async (action, typedEmail, typedPassword) => {
    await field(page, "E-mail").fill(typedEmail);
    await field(page, "Password").fill(typedPassword);
    await tap(page, action);
  };
  await page.goto("/");

  for (const [message, ...form] of [
    [/Wrong password/, "Sign in", email, "not the password"],
    [/already exists/, "Create account", email.toUpperCase(), password],
    [/at least 6 characters/, "Create account", `new-${email}`, "12345"],
    [/valid e-mail/, "Forgot password", "lifter", ""],
    [/reset link is on its way/, "Forgot password", email, ""],
  ]) {
    await submit(...form);
    await expect(page.getByRole("alert")).toHaveText(message);
  }

  await context.setOffline(true);
  await submit("Sign in", email, password);
  await expect(page.getByRole("alert")).toHaveText(/offline/);
  await context.setOffline(false);
  await submit("Sign in", ` ${email.toUpperCase()} `, password);
  await expect(page.getByTestId("current-streak")).toBeVisible();
});

test("signing out clears the device's copy", async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount([aSet()]));
  await tap(page, "Settings", "Sign out");
  await expect(button(page, "Sign in")).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test("unsent changes wait for their own user's next sign-in", async ({
  page,
  context,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount([aSet()]);
  await signIn(page, account);
  await context.setOffline(true);
  await tap(page, "Log today", "Repeat set", "Back", "Settings", "Sign out");
  await expect(page.getByRole("dialog")).toContainText("1 change not synced");
  await button(page.getByRole("dialog"), "Sign out").tap();
  await expect(button(page, "Sign in")).toBeVisible();
  await context.setOffline(false);

  await signIn(page, await createAccount());
  await expect(page.getByTestId("current-streak")).toHaveText("0");
  await tap(page, "Settings", "Sign out");
  await expect(button(page, "Sign in")).toBeVisible();

  await signIn(page, account);
  await tap(page, "Settings");
  await expect(page.getByTestId("sync-status")).toHaveText("Synced");
  const other = await openDevice();
  await signIn(other, account);
  await tap(other, "Log today");
  await expect(other.getByTestId("day-volume")).toHaveText("1200");
});

test("deleting the account asks first, and clears every device", async ({
  page,
  context,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount([aSet()]);
  const other = await openDevice();
  for (const device of [page, other]) await signIn(device, account);

  await context.setOffline(true);
  await tap(
    page,
    "Settings",
    "Delete account",
    "Cancel",
    "Delete account",
    "Delete",
  );
  await expect(page.getByRole("alert")).toHaveText(/offline/);
  await context.setOffline(false);
  await tap(page, "Delete");
  await expect(button(page, "Sign in")).toBeVisible();

  await other.reload();
  for (const device of [page, other]) {
    await expect(shown(device, "This account was deleted")).toBeVisible();
    await expect.poll(() => storedKeys(device)).toEqual([]);
  }
});
