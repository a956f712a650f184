import { setImmediate } from "node:timers/promises";

import Sqlite from "better-sqlite3";
import {
  type DatabaseConnection,
  Kysely,
  SqliteDialect,
  SqliteDriver,
} from "kysely";

import { migrate } from "./migrations";
import type { Database, Tables } from "./tables";

/**
 * SQLite blocks the event loop, and Node accepts one new connection per turn of
 * it. Ending the turn before each use keeps busy devices from shutting out new ones.
 */
class YieldingDriver extends SqliteDriver {
  override async acquireConnection(): Promise<DatabaseConnection> {
    return setImmediate(await super.acquireConnection());
  }
}

const yieldingDialect = (database: Sqlite.Database): SqliteDialect =>
  new (class extends SqliteDialect {
    override createDriver(): SqliteDriver {
      return new YieldingDriver({ database });
    }
  })({ database });

export const openSqlite = async (file: string): Promise<Database> => {
  const database = new Sqlite(file);
  database.pragma("journal_mode = WAL");
  // A push is on disk before the device hears that it was accepted.
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // A deleted account must not stay readable in the file's free pages.
  database.pragma("secure_delete = ON");

  const db = new Kysely<Tables>({ dialect: yieldingDialect(database) });
  // Kysely migrates SQLite outside a transaction, where a kill leaves half a schema.
  database.exec("begin immediate");
  await migrate(db);
  database.exec("commit");
  return db;
};
