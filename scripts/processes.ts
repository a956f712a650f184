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
