import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";

import { migrate } from "./migrations";
import type { Database, Tables } from "./tables";

export const openSqlite = async (file: string): Promise<Database> => {
  const database = new Sqlite(file);
  database.pragma("journal_mode = WAL");
  // A push is on disk before the device hears that it was accepted.
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // A deleted account must not stay readable in the file's free pages.
  database.pragma("secure_delete = ON");

  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  // Kysely migrates SQLite outside a transaction, where a kill leaves half a schema.
  database.exec("begin immediate");
  await migrate(db);
  database.exec("commit");
  return db;
};
