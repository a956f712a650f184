import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS, PHONE } from "@/dev/chromium";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  globalSetup: "./test/browser/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Generous, so that a busy machine fails nothing. The benchmark judges speed.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
