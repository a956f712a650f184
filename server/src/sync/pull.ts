import { sql } from "kysely";

import type { Database, Tables } from "../database/tables";

// A page ends with the stamp in which it reaches either figure.
const PAGE_RECORDS = 2000;
const PAGE_PAYLOAD_BYTES = 512 * 1024;

const EPOCH = new Date(0).toISOString();

type Row = Omit<Tables["records"], "user_id">;

// Payloads are JSON objects already. Splicing them in saves parsing and printing
// each one again.
const answerJson = (
  userId: string,
  rows: Row[],
  cursor: string,
  more: boolean,
): string => {
  const quote = JSON.stringify;
  const owner = quote(userId);
  const records: Record<string, string[]> = {};
  for (const row of rows) {
    const updatedAt = new Date(row.updated_at).toISOString();
    (records[row.collection] ??= []).push(
      `{"id":${quote(row.doc_id)},"userId":${owner},"updatedAt":"${updatedAt}","deleted":${row.deleted === 1},${row.payload.slice(1)}`,
    );
  }
  const lists = Object.entries(records).map(
    ([collection, list]) => `"${collection}":[${list.join()}]`,
  );
  return `{"records":{${lists.join()}},"cursor":${quote(cursor)},"more":${more}}`;
};

/** Gives, as the JSON of a `PullAnswer`, the next page of records stored after `since`. */
export const pullPage = async (
  db: Database,
  userId: string,
  since: string = EPOCH,
): Promise<string> => {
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
  if (!last) return answerJson(userId, [], since, false);

  const next = await owned
    .select("stamp")
    .where("stamp", ">", last.stamp)
    .orderBy("stamp")
    .limit(1)
    .executeTakeFirst();
  const cursor = new Date(last.stamp).toISOString();
  return answerJson(userId, rows, cursor, next !== undefined);
};
