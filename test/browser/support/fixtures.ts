// Browser tests run the production web build against the real server.
//
//   import { aSet, aWeight, daysAgo, expect, signIn, test } from "./support/fixtures";
//
//   test("...", async ({ page, createAccount, openDevice }) => {
//     const account = await createAccount([aSet({ date: daysAgo(1) }), aWeight(72.4)]);
//     await signIn(page, account);
//     await signIn(await openDevice({ colorScheme: "dark" }), account);
//   });
//
// Run one file with `npx playwright test calendar`; put REUSE_BUILD=1 in front
// while only tests change. A page error or a console warning fails the test: one
// that provokes them on purpose asserts on `problems.splice(0)`.
import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test";

import { startPreview } from "@/dev/web-preview";

import { type Account, createAccountAt, type Seed } from "./accounts";

export { expect };
export * from "./accounts";
export * from "./records";

type TestFixtures = {
  problems: string[];
  createAccount: (history?: Seed[]) => Promise<Account>;
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
};

type WorkerFixtures = { preview: Awaited<ReturnType<typeof startPreview>> };

const collectProblems = (context: BrowserContext, problems: string[]) => {
  context.on("weberror", (event) => {
    problems.push(event.error().stack ?? event.error().message);
  });
  context.on("console", (message) => {
    const isProblem = ["warning", "error"].includes(message.type());
    // The browser itself logs each refused or offline request.
    if (isProblem && !message.text().startsWith("Failed to load resource")) {
      problems.push(message.text());
    }
  });
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  preview: [
    async ({}, provide) => {
      const preview = await startPreview();
      await provide(preview);
      await preview.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ preview }, provide) => provide(preview.url),

  problems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, "page errors and console warnings").toEqual([]);
  },

  context: async ({ context, problems }, provide) => {
    collectProblems(context, problems);
    await provide(context);
  },

  createAccount: ({ preview }, provide) =>
    provide((history) => createAccountAt(preview.apiUrl, history)),

  openDevice: async ({ browser, problems }, provide) => {
    const devices: BrowserContext[] = [];
    await provide(async (options) => {
      const device = await browser.newContext(options);
      devices.push(device);
      collectProblems(device, problems);
      return device.newPage();
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});
