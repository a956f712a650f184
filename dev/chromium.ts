import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";

const COMMANDS = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "chrome",
];

/** The machine's own browser. With none, Playwright falls back on its download. */
export const findChromium = (): string | undefined =>
  process.env.CHROME_PATH ||
  COMMANDS.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--disable-quic"],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: "en-GB",
} satisfies BrowserContextOptions;
