import { type ColumnDefinitionBuilder, type Migration, Migrator } from "kysely";

import type { Database } from "./tables";

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();

const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().primaryKey();

const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references("users.id").onDelete("cascade");

/** Run in the order of their names. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  "001-accounts-and-records": {
    up: async ({ schema }) => {
      const statements = [
        schema
          .createTable("users")
          .addColumn("id", "text", key)
          .addColumn("email", "text", (column) => column.notNull().unique())
          .addColumn("password_hash", "text", required)
          .addColumn("created_at", "bigint", required)
          .addColumn("clock", "bigint", required),
        schema
          .createTable("sessions")
          .addColumn("token_hash", "text", key)
          .addColumn("user_id", "text", (column) =>
            column.references("users.id").onDelete("set null"),
          )
          .addColumn("expires_at", "bigint", required),
        schema.createIndex("sessions_by_user").on("sessions").column("user_id"),
        schema
          .createTable("reset_links")
          .addColumn("token_hash", "text", key)
          .addColumn("user_id", "text", owner)
          .addColumn("expires_at", "bigint", required),
        schema
          .createIndex("reset_links_by_user")
          .on("reset_links")
          .column("user_id"),
        schema
          .createTable("records")
          .addColumn("user_id", "text", owner)
          .addColumn("collection", "text", required)
          .addColumn("doc_id", "text", required)
          .addColumn("payload", "text", required)
          .addColumn("deleted", "smallint", required)
          .addColumn("updated_at", "bigint", required)
          .addColumn("stamp", "bigint", required)
          .addPrimaryKeyConstraint("records_key", [
            "user_id",
            "collection",
            "doc_id",
          ]),
        schema
          .createIndex("records_by_stamp")
          .on("records")
          .columns(["user_id", "stamp"]),
      ];
      for (const statement of statements) await statement.execute();
    },
  },
};

export const migrate = async (db: Database): Promise<void> => {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
};
