import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

import { EXPO_CLI } from "./expo-cli";
import { ROOT } from "./processes";

/**
 * Runs Expo's development server with this command's arguments, until it ends,
 * `server` ends or this process is told to.
 */
export const runApp = async (
  apiUrl: string,
  server?: ChildProcess,
): Promise<void> => {
  // Port 0 is the first free one from 8081. A later --port overrides it.
  const args = ["start", "--port", "0", ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: ROOT,
    stdio: "inherit",
    env: {
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => expo.kill());
  }
  server?.on("exit", () => expo.kill());
  await once(expo, "exit");
  process.exitCode = expo.killed
    ? (server?.exitCode ?? 0)
    : (expo.exitCode ?? 1);
};
