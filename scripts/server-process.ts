import { type ChildProcess, execSync, spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

import { isRunning, ROOT } from "./processes";

export const buildServer = (): void => {
  execSync("npm run --silent build:server", { cwd: ROOT, stdio: "inherit" });
};

/** Starts the built server with the given settings, and waits until it answers. */
export const startServer = async (
  port: number,
  settings: Partial<NodeJS.ProcessEnv>,
): Promise<ChildProcess> => {
  const server = spawn(process.execPath, ["server/dist/main.js"], {
    cwd: ROOT,
    env: { LOG_LEVEL: "warn", ...process.env, ...settings, PORT: String(port) },
    stdio: ["ignore", "inherit", "inherit"],
  });
  while (isRunning(server)) {
    const health = await fetch(`http://127.0.0.1:${port}/health`).catch(
      () => null,
    );
    if (health?.ok) return server;
    await sleep(100);
  }
  throw new Error("The server stopped as it started.");
};
