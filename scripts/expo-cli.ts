import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { ROOT } from "./processes";

export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Runs an Expo command to its end, offline and without the local .env files. */
export const runExpo = async (
  args: string[],
  settings: Partial<NodeJS.ProcessEnv>,
): Promise<void> => {
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: ROOT,
    env: {
      ...process.env,
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      ...settings,
    },
  });
};
