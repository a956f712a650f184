import type { Refusal, RefusalCode } from "../../contract/refusals";

type Details = { rejected?: Refusal["rejected"]; retryAfterSeconds?: number };

/** A request that the server declines. Its message goes to the caller. */
export class Refused extends Error {
  readonly code: RefusalCode;
  readonly details: Details;

  constructor(code: RefusalCode, message: string, details: Details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export const accountDeleted = (): Refused =>
  new Refused("account_deleted", "This account has been deleted.");
