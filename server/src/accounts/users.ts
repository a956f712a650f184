import { randomUUID } from "node:crypto";

import type { Credentials, Session } from "../../../contract/accounts";
import { SETTINGS_ID } from "../../../contract/doc-ids";
import { DEFAULT_SETTINGS, type Settings } from "../../../contract/records";
import type { Database, Tables } from "../database/tables";
import { Refused } from "../refused";
import { hashPassword, matchesPassword } from "./passwords";
import { openSession } from "./sessions";

export type Account = Tables["users"];

export const findAccount = (
  db: Database,
  email: string,
): Promise<Account | undefined> =>
  db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();

/**
 * Runs `work` in a transaction that holds the account's row, so that it cannot
 * overlap a deletion or a new password. Does nothing if the account is gone.
 */
export const withAccountLocked = <Result>(
  db: Database,
  userId: string,
  work: (trx: Database, account: Account) => Promise<Result>,
): Promise<Result | undefined> =>
  db.transaction().execute(async (trx) => {
    // SQLite has no "select for update"; a write locks on both databases.
    const account = await trx
      .updateTable("users")
      .set((eb) => ({ clock: eb.ref("clock") }))
      .where("id", "=", userId)
      .returningAll()
      .executeTakeFirst();
    return account && work(trx, account);
  });

const newSession = async (db: Database, account: Account): Promise<Session> => {
  const synced = await db
    .selectFrom("records")
    .select("payload")
    .where("user_id", "=", account.id)
    .where("collection", "=", "settings")
    .where("doc_id", "=", SETTINGS_ID)
    .where("deleted", "=", 0)
    .executeTakeFirst();
  return {
    token: await openSession(db, account.id),
    user: {
      id: account.id,
      email: account.email,
      ...(synced ? (JSON.parse(synced.payload) as Settings) : DEFAULT_SETTINGS),
      createdAt: new Date(account.created_at).toISOString(),
    },
  };
};

export const signUp = async (
  db: Database,
  { email, password }: Credentials,
): Promise<Session> => {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const account = await trx
      .insertInto("users")
      .values({
        id: randomUUID(),
        email,
        password_hash: passwordHash,
        created_at: Date.now(),
        clock: 0,
      })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!account) {
      throw new Refused("exists", "This e-mail already has an account.");
    }
    return newSession(trx, account);
  });
};

export const logIn = async (
  db: Database,
  account: Account | undefined,
  password: string,
): Promise<Session | undefined> => {
  const matches = await matchesPassword(password, account?.password_hash);
  if (!account || !matches) return undefined;
  // A reset may have replaced the password while it was being checked.
  return withAccountLocked(db, account.id, async (trx, current) =>
    current.password_hash === account.password_hash
      ? newSession(trx, current)
      : undefined,
  );
};

/** Foreign keys take its records and reset links, and disown its sessions, in the same statement. */
export const deleteAccount = async (
  db: Database,
  userId: string,
): Promise<void> => {
  await db.deleteFrom("users").where("id", "=", userId).execute();
};
