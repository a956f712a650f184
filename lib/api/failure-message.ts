import { TEXT } from "@/constants/texts";
import type { RefusalCode } from "@/contract/refusals";

import { BackendError } from "./backend";

const REFUSALS: Partial<Record<RefusalCode, string>> = {
  exists: TEXT.account.exists,
  invalid_email: TEXT.account.invalidEmail,
  rate_limited: TEXT.account.rateLimited,
  weak_password: TEXT.account.weakPassword,
  wrong_password: TEXT.account.wrongPassword,
};

/** What to tell the user when an account action fails, on the server or in the device's storage. */
export const failureMessage = (error: unknown): string => {
  if (!(error instanceof BackendError)) return TEXT.common.saveFailed;
  const { status, refusal } = error.failure;
  if (status === undefined) return TEXT.account.offline;
  return (refusal && REFUSALS[refusal.code]) ?? TEXT.account.serverTrouble;
};
