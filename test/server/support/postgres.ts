import { execFile, execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import {
  chmodSync,
  chownSync,
  existsSync,
  readdirSync,
  writeFileSync,
} from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import path from "node:path";
import { promisify } from "node:util";

import which from "which";

import { isRunning } from "@/scripts/processes";

import type { Env } from "./launch";
import { eventually, onCleanUp, scratchFolder } from "./scratch";

const run = promisify(execFile);

// Debian keeps PostgreSQL's programs off the PATH.
const DEBIAN = "/usr/lib/postgresql";
const SEARCH_PATH = [
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN) : []).map((version) =>
    path.join(DEBIAN, version, "bin"),
  ),
  process.env.PATH,
].join(path.delimiter);

const program = (name: string): string =>
  which.sync(name, { path: SEARCH_PATH });

export const HAS_POSTGRES =
  which.sync("postgres", { path: SEARCH_PATH, nothrow: true }) !== null;

const freePort = async (): Promise<number> => {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
};

/** PostgreSQL refuses to run as root. */
const unprivileged = (folder: string): { uid?: number; gid?: number } => {
  if (process.getuid?.() !== 0) return {};
  const uid = Number(execFileSync("id", ["-u", "postgres"]));
  const gid = Number(execFileSync("id", ["-g", "postgres"]));
  chownSync(folder, uid, gid);
  return { uid, gid };
};

export type Postgres = {
  url: string;
  /** All that a server needs to run on it. Nothing listens at the SMTP address. */
  settings: Env;
  psql: (...args: string[]) => Promise<string>;
  stop: () => Promise<void>;
  start: () => Promise<void>;
};

/** Starts a throwaway cluster with stock settings on a free loopback port. */
export const startPostgres = async (): Promise<Postgres> => {
  const cwd = scratchFolder();
  const options = { cwd, ...unprivileged(cwd) };
  const password = randomUUID();
  writeFileSync(path.join(cwd, "password"), password);
  chmodSync(path.join(cwd, "password"), 0o644);
  const flags = "-U setchalk -A scram-sha-256 -E UTF8 --no-locale --no-sync";
  await run(
    program("initdb"),
    [...flags.split(" "), "--pwfile=password", "data"],
    options,
  );

  const port = await freePort();
  const url = `postgres://setchalk:${password}@127.0.0.1:${port}/postgres`;
  const psql: Postgres["psql"] = async (...args) =>
    (
      await run(program("psql"), [
        "-XAt",
        "-v",
        "ON_ERROR_STOP=1",
        ...args,
        url,
      ])
    ).stdout.trim();

  let stop = async (): Promise<void> => {};
  const start = async (): Promise<void> => {
    const child = spawn(
      program("postgres"),
      ["-D", "data", "-h", "127.0.0.1", "-p", `${port}`, "-k", ""],
      { ...options, stdio: "ignore" },
    );
    const exited = once(child, "exit");
    stop = async () => {
      child.kill("SIGINT");
      await exited;
    };
    await eventually(() => {
      if (!isRunning(child)) throw new Error("PostgreSQL did not start.");
      return psql("-c", "select 1").catch(() => "");
    });
  };
  onCleanUp(() => stop());
  await start();

  const settings = {
    DATABASE_URL: url,
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    PUBLIC_URL: "https://sync.example.test",
  };
  return { url, settings, psql, start, stop: () => stop() };
};
