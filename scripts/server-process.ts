import { type ChildProcess, execSync, spawn } from "node:child_process";

import { ROOT } from "./processes";

export const buildServer = (): void => {
  execSync("npm run --silent build:server", { cwd: ROOT, stdio: "inherit" });
};

export const spawnServer = (
  settings: Partial<NodeJS.ProcessEnv>,
): ChildProcess =>
  spawn(process.execPath, ["server/dist/main.js"], {
    cwd: ROOT,
    env: { LOG_LEVEL: "warn", ...process.env, ...settings },
    stdio: ["ignore", "inherit", "inherit"],
  });
