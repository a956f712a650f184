import type { Database } from "../database/tables";
import { accountDeleted, Refused } from "../refused";
import { hashToken, newToken } from "./tokens";

const DAY_MS = 24 * 60 * 60 * 1000;
const IDLE_LIFETIME_MS = 365 * DAY_MS;

export const openSession = async (
  db: Database,
  userId: string,
): Promise<string> => {
  const token = newToken();
  await db
    .insertInto("sessions")
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      expires_at: Date.now() + IDLE_LIFETIME_MS,
    })
    .execute();
  return token;
};

/** Gives the id of the token's user, and keeps a session that is in use alive. */
export const authenticate = async (
  db: Database,
  token: string,
): Promise<string> => {
  const now = Date.now();
  const tokenHash = hashToken(token);
  const session = await db
    .selectFrom("sessions")
    .select(["user_id", "expires_at"])
    .where("token_hash", "=", tokenHash)
    .where("expires_at", ">", now)
    .executeTakeFirst();
  if (!session) throw new Refused("unauthorized", "Sign in to continue.");
  if (session.user_id === null) throw accountDeleted();

  // Renewing at most once a day keeps a pull free of writes.
  const renewed = now + IDLE_LIFETIME_MS;
  if (renewed - session.expires_at > DAY_MS) {
    await db
      .updateTable("sessions")
      .set({ expires_at: renewed })
      .where("token_hash", "=", tokenHash)
      .execute();
  }
  return session.user_id;
};

export const closeSession = async (
  db: Database,
  token: string,
): Promise<void> => {
  await db
    .deleteFrom("sessions")
    .where("token_hash", "=", hashToken(token))
    .execute();
};
