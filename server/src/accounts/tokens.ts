import { createHash, randomBytes } from "node:crypto";

import type { Database } from "../database/tables";

export const newToken = (): string => randomBytes(24).toString("base64url");

/** A token is 192 random bits, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token: string): string =>
  createHash("sha256").update(token).digest("base64url");

export const deleteExpiredTokens = async (db: Database): Promise<void> => {
  for (const table of ["sessions", "reset_links"] as const) {
    await db.deleteFrom(table).where("expires_at", "<=", Date.now()).execute();
  }
};
