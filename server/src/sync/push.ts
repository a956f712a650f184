import { sql } from "kysely";

import type { PushItem } from "../../../contract/sync";
import type { Database, Tables } from "../database/tables";
import { accountDeleted } from "../refused";

type Change = Omit<Tables["records"], "user_id" | "stamp">;

// A zone offset can carry a time past the four-digit years, and no device could
// read a pull that held such a time.
const EARLIEST = Date.parse("0000-01-01T00:00:00.000Z");
const LATEST = Date.parse("9999-12-31T23:59:59.999Z");

const toChange = (item: PushItem): Change => ({
  collection: item.collection,
  doc_id: item.docId,
  payload: JSON.stringify(item.payload),
  deleted: item.op === "delete" ? 1 : 0,
  updated_at: Math.min(Math.max(Date.parse(item.updatedAt), EARLIEST), LATEST),
});

/** One statement may write a row only once, so rivals within a push are settled first. */
const winners = (changes: Change[]): Change[] => {
  const byKey = new Map<string, Change>();
  for (const change of changes) {
    const key = `${change.collection}/${change.doc_id}`;
    const rival = byKey.get(key);
    if (!rival || change.updated_at > rival.updated_at) byKey.set(key, change);
  }
  return [...byKey.values()];
};

/** Stores the items that are newer than the server's copies, all under one stamp. */
export const storeItems = async (
  db: Database,
  userId: string,
  items: PushItem[],
): Promise<void> => {
  if (items.length === 0) return;
  const changes = winners(items.map(toChange));

  await db.transaction().execute(async (trx) => {
    // The user's row stays locked until the commit, so stamps rise in commit order
    // and no pull can pass a push that is still under way.
    const now = Date.now();
    const user = await trx
      .updateTable("users")
      .set({
        clock: sql`case when clock < ${now} then ${now} else clock + 1 end`,
      })
      .where("id", "=", userId)
      .returning("clock")
      .executeTakeFirst();
    if (!user) throw accountDeleted();

    await trx
      .insertInto("records")
      .values(
        changes.map((row) => ({ ...row, user_id: userId, stamp: user.clock })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(["user_id", "collection", "doc_id"])
          .doUpdateSet((eb) => ({
            payload: eb.ref("excluded.payload"),
            deleted: eb.ref("excluded.deleted"),
            updated_at: eb.ref("excluded.updated_at"),
            stamp: eb.ref("excluded.stamp"),
          }))
          .whereRef("excluded.updated_at", ">", "records.updated_at"),
      )
      .execute();
  });
};
