import { mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

const undoSteps: (() => unknown)[] = [];

export const onCleanUp = (undo: () => unknown): void => {
  undoSteps.push(undo);
};

/** Stops and removes, newest first, all that was started or made since the last call. */
export const cleanUp = async (): Promise<void> => {
  for (const undo of undoSteps.splice(0).reverse()) await undo();
};

export const scratchFolder = (): string => {
  const folder = mkdtempSync(path.join(tmpdir(), "setchalk-"));
  onCleanUp(() => rm(folder, { recursive: true, force: true }));
  return folder;
};

/** Polls until `look` gives something truthy. */
export const eventually = async <Value>(
  look: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> => {
  for (let tries = 0; tries < 2400; tries++) {
    const value = await look();
    if (value) return value;
    await sleep(25);
  }
  throw new Error(`Gave up waiting for ${look}`);
};
