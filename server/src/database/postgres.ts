import { Kysely, PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";

import { migrate } from "./migrations";
import type { Database, Tables } from "./tables";

const ignore = (): void => {};

export const openPostgres = async (url: string): Promise<Database> => {
  // Our bigints are times and counts, which a number holds exactly.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types: parsers,
  });
  // A dying connection emits an error that would end the process if unheard.
  // The pool replaces the connection, and a query that was on it fails by itself.
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(db);
  return db;
};
