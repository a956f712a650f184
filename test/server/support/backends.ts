import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { startStandIn } from "@/dev/stand-in";
import { openPostgres } from "@/server/src/database/postgres";
import { openSqlite } from "@/server/src/database/sqlite";

import { startInbox } from "./inbox";
import { launchServer } from "./launch";
import { HAS_POSTGRES, startPostgres } from "./postgres";
import { onCleanUp, scratchFolder } from "./scratch";

/** `describe`, for tests that need PostgreSQL. CI may not leave them out. */
export const describeWithPostgres = (name: string, tests: () => void) => {
  if (HAS_POSTGRES) return describe(name, tests);
  const notice = `PostgreSQL is not installed, so "${name}" was left out.`;
  if (process.env.CI) throw new Error(notice);
  process.stderr.write(`${notice}\n`);
  describe.skip(name, tests);
};

/** Runs the tests on each database. `prepare` gives the settings of a fresh one. */
export const describeOnBothDatabases = (name: string, tests) => {
  describe(`${name} on SQLite`, () =>
    tests(async () => ({ DATA_DIR: scratchFolder() })));
  describeWithPostgres(`${name} on PostgreSQL`, () =>
    tests(async () => (await startPostgres()).settings),
  );
};

/** The test's own connection to the database that a server with these settings uses. */
export const connectTo = async ({ DATABASE_URL, DATA_DIR }) => {
  const db = await (DATABASE_URL
    ? openPostgres(DATABASE_URL)
    : openSqlite(path.join(DATA_DIR, "setchalk.sqlite")));
  onCleanUp(() => db.destroy());
  return db;
};

export const mailInFolder = (dataDir: string) => {
  const folder = path.join(dataDir, "mail");
  return (existsSync(folder) ? readdirSync(folder) : []).map((name) => {
    const text = readFileSync(path.join(folder, name), "utf8");
    return { to: /^To: (.*)/.exec(text)?.[1], text };
  });
};

export const embeddedBackend = async () => {
  const DATA_DIR = scratchFolder();
  const { url } = await launchServer({ DATA_DIR });
  return { urls: [url], publicUrl: url, mail: () => mailInFolder(DATA_DIR) };
};

export const postgresBackend = async () => {
  const inbox = await startInbox();
  const settings = { ...(await startPostgres()).settings, SMTP_URL: inbox.url };
  const servers = await Promise.all([1, 2].map(() => launchServer(settings)));
  return {
    urls: servers.map(({ url }) => url),
    publicUrl: settings.PUBLIC_URL,
    mail: () => inbox.mail,
  };
};

export const standInBackend = async () => {
  const { url, mail, close } = await startStandIn({ logins: [] });
  onCleanUp(close);
  return { urls: [url], publicUrl: url, mail: () => mail };
};
