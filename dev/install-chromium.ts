// Gives the browser tests and the benchmark a browser, if the machine has none.
import { execSync } from "node:child_process";
import { existsSync } from "node:fs";

import { chromium } from "@playwright/test";

import { findChromium } from "./chromium";

if (!findChromium() && !existsSync(chromium.executablePath())) {
  const command =
    process.getuid?.() === 0
      ? "apt-get update && DEBIAN_FRONTEND=noninteractive apt-get install --yes --no-install-recommends chromium"
      : "npx playwright install chromium";
  console.log(`No Chromium on PATH or in CHROME_PATH. Running: ${command}`);
  execSync(command, { stdio: "inherit" });
}
