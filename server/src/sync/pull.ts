import { sql } from "kysely";

import type { PullAnswer } from "../../../contract/sync";
import type { Database } from "../database/tables";

// A page ends with the stamp in which it reaches either figure.
const PAGE_RECORDS = 2000;
const PAGE_PAYLOAD_BYTES = 512 * 1024;

const EPOCH = new Date(0).toISOString();

/** Gives the next page of records that the server stored after `since`. */
export const pullPage = async (
  db: Database,
  userId: string,
  since: string = EPOCH,
): Promise<PullAnswer> => {
  const owned = db.selectFrom("records").where("user_id", "=", userId);
  const unseen = owned.where("stamp", ">", Date.parse(since)).orderBy("stamp");

  const bytesBefore = sql<number>`sum(octet_length(payload))
    over (order by stamp rows unbounded preceding) - octet_length(payload)`;
  const lastStamp = db
    .selectFrom(
      unseen
        .select(["stamp", bytesBefore.as("bytes_before")])
        .limit(PAGE_RECORDS)
        .as("head"),
    )
    .select((eb) => eb.fn.max("stamp").as("stamp"))
    .where("bytes_before", "<", PAGE_PAYLOAD_BYTES);

  // One statement, and so one snapshot.
  const rows = await unseen
    .select([
      "collection",
      "doc_id",
      "payload",
      "deleted",
      "updated_at",
      "stamp",
    ])
    .where("stamp", "<=", lastStamp)
    .execute();
  const last = rows.at(-1);
  if (!last) return { records: {}, cursor: since, more: false };

  const records: PullAnswer["records"] = {};
  for (const row of rows) {
    (records[row.collection] ??= []).push(
      Object.assign(JSON.parse(row.payload), {
        id: row.doc_id,
        userId,
        updatedAt: new Date(row.updated_at).toISOString(),
        deleted: row.deleted === 1,
      }),
    );
  }
  const next = await owned
    .select("stamp")
    .where("stamp", ">", last.stamp)
    .orderBy("stamp")
    .limit(1)
    .executeTakeFirst();
  return {
    records,
    cursor: new Date(last.stamp).toISOString(),
    more: next !== undefined,
  };
};
