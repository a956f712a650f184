import { hash, verify } from "@node-rs/argon2";

import {
  characterCount,
  isWithin,
  PASSWORD_LENGTH,
} from "../../../contract/limits";

// Argon2id, the library's default, with 19 MiB and two passes.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export const PASSWORD_RULE = `Use a password of ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`;

export const isUsablePassword = (password: string): boolean =>
  isWithin(characterCount(password), PASSWORD_LENGTH);

// Keyboards differ in how they encode an accented letter.
const canonical = (password: string): string => password.normalize("NFKC");

export const hashPassword = (password: string): Promise<string> =>
  hash(canonical(password), COST);

/** Takes as long with no stored hash as with one, so timing reveals no account. */
export const matchesPassword = async (
  password: string,
  storedHash: string | undefined,
): Promise<boolean> => {
  if (storedHash) return verify(storedHash, canonical(password));
  await hashPassword(password);
  return false;
};
