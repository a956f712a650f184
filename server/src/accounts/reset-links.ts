import type { Database } from "../database/tables";
import { hashPassword } from "./passwords";
import { hashToken, newToken } from "./tokens";
import { findAccount, withAccountLocked } from "./users";

const LIFETIME_MS = 60 * 60 * 1000;

// Caps the mail to one address whoever asks. A new link leaves earlier ones valid,
// so a stranger who uses up the cap has only sent the owner links that work.
const MAX_LIVE_LINKS = 5;

/** Gives the token to mail, or nothing for an unknown address or one at its cap. */
export const issueResetToken = async (
  db: Database,
  email: string,
): Promise<string | undefined> => {
  const account = await findAccount(db, email);
  if (!account) return undefined;
  return withAccountLocked(db, account.id, async (trx) => {
    const live = await trx
      .selectFrom("reset_links")
      .select("token_hash")
      .where("user_id", "=", account.id)
      .where("expires_at", ">", Date.now())
      .execute();
    if (live.length >= MAX_LIVE_LINKS) return undefined;

    const token = newToken();
    await trx
      .insertInto("reset_links")
      .values({
        token_hash: hashToken(token),
        user_id: account.id,
        expires_at: Date.now() + LIFETIME_MS,
      })
      .execute();
    return token;
  });
};

/** For a link that was never sent, which must not count towards the cap. */
export const withdrawResetToken = async (
  db: Database,
  token: string,
): Promise<void> => {
  await db
    .deleteFrom("reset_links")
    .where("token_hash", "=", hashToken(token))
    .execute();
};

export const findResetOwner = (
  db: Database,
  token: string,
): Promise<{ id: string; email: string } | undefined> =>
  db
    .selectFrom("reset_links")
    .innerJoin("users", "users.id", "reset_links.user_id")
    .select(["users.id", "users.email"])
    .where("token_hash", "=", hashToken(token))
    .where("expires_at", ">", Date.now())
    .executeTakeFirst();

/** Sets the password, spends every link and ends every session. False if the link is no longer good. */
export const resetPassword = async (
  db: Database,
  reset: { userId: string; token: string; password: string },
): Promise<boolean> => {
  const passwordHash = await hashPassword(reset.password);
  const done = await withAccountLocked(
    db,
    reset.userId,
    async (trx, { id }) => {
      // Under the lock, only one of two racing submissions still finds the link.
      if ((await findResetOwner(trx, reset.token))?.id !== id) return false;
      await trx
        .updateTable("users")
        .set({ password_hash: passwordHash })
        .where("id", "=", id)
        .execute();
      await trx.deleteFrom("reset_links").where("user_id", "=", id).execute();
      await trx.deleteFrom("sessions").where("user_id", "=", id).execute();
      return true;
    },
  );
  return done ?? false;
};
