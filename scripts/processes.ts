import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT = path.resolve(__dirname, "..");

export const isRunning = (child: ChildProcess): boolean =>
  child.exitCode === null && child.signalCode === null;

export const stopProcess = async (child: ChildProcess): Promise<void> => {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, "exit");
};

/** Runs a command's body, and turns a failure into its message and exit code. */
export const runCommand = (main: () => Promise<void>): void => {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
};
