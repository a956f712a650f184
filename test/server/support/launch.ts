import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { isRunning, ROOT } from "@/scripts/processes";

import { type Client, createClient } from "./client";
import { eventually, onCleanUp, scratchFolder } from "./scratch";

export type Env = Record<string, string>;

export type LaunchedServer = {
  url: string;
  api: Client;
  pid: number;
  output: () => string;
  /** Resolves to the exit code, which is null after a kill. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Runs the built server on a free port, with the given settings and no others. */
export const launchServer = async (
  settings: Env = {},
  entry: string = path.join(ROOT, "server/dist/main.js"),
): Promise<LaunchedServer> => {
  const child = spawn(process.execPath, [entry], {
    cwd: scratchFolder(),
    env: { NODE_ENV: "production", PORT: "0", ...settings },
  });
  const closed = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => (output += chunk));
  }
  const stop: LaunchedServer["stop"] = async (signal) => {
    child.kill(signal);
    return (await closed)[0];
  };
  onCleanUp(stop);

  const url = await eventually(async () => {
    if (isRunning(child)) return /listening at ([^"]+)"/.exec(output)?.[1];
    const [code] = await closed;
    throw new Error(`Exit code ${code}: ${output}`);
  });
  return {
    url,
    api: createClient(url),
    pid: child.pid!,
    output: () => output,
    stop,
  };
};
