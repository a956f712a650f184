import type { Credentials, Session } from "@/contract/accounts";
import type { Refusal } from "@/contract/refusals";
import type { PullAnswer, PushAnswer, PushItem } from "@/contract/sync";

/** Every call that the app makes. Each fails with a `BackendError`. */
export type Backend = {
  signUp(credentials: Credentials): Promise<Session>;
  logIn(credentials: Credentials): Promise<Session>;
  requestReset(email: string): Promise<void>;
  logOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  push(token: string, items: readonly PushItem[]): Promise<PushAnswer>;
  pull(token: string, since: string | undefined): Promise<PullAnswer>;
};

type Failure = {
  /** Missing when nothing, or something other than our server, answered in time. */
  status?: number;
  /** Present only when our own server refused, and not a proxy. */
  refusal?: Refusal;
  retryAfterMs?: number;
};

export class BackendError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure = {}) {
    super(
      `Backend call failed: ${failure.refusal?.code ?? failure.status ?? "unreachable"}`,
    );
    this.failure = failure;
  }
}

export const failureOf = (error: unknown): Failure =>
  error instanceof BackendError ? error.failure : {};
