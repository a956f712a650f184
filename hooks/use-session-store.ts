import { toast } from "sonner-native";
import { create } from "zustand";

import {
  type Credentials,
  type Session,
  sessionSchema,
} from "@/contract/accounts";
import type { Refusal } from "@/contract/refusals";
import { API_URL } from "@/lib/api-url";
import { failureOf } from "@/lib/api/backend";
import { httpBackend } from "@/lib/api/http-backend";
import { setCrashUser } from "@/lib/crash-reports";
import { discardSharedCopy } from "@/lib/day-image/png";
import { deviceValue } from "@/lib/store/device-value";
import { type Logbook, unsentCount } from "@/lib/store/logbook";

import { closeLogbook, openLogbook } from "./use-logbook";
import { startSync, stopSync } from "./use-sync-store";

type Ending = { reason: "expired" | "deleted"; email?: string };

type SessionState = {
  /** `undefined` while launch is still reading it, and `null` when signed out. */
  session: Session | null | undefined;
  /** Why the last session ended, unless the user signed out. */
  ending?: Ending;
};

export const useSessionStore = create<SessionState>(() => ({
  session: undefined,
}));

const backend = httpBackend(API_URL);
const storedSession = deviceValue("session", sessionSchema);

const leave = async (
  shouldErase: (logbook: Logbook) => boolean,
  ending?: Ending,
): Promise<void> => {
  stopSync();
  // An Undo must not outlive its user's session.
  toast.dismiss();
  try {
    await closeLogbook(shouldErase);
  } finally {
    setCrashUser(null);
    useSessionStore.setState({ session: null, ending });
    await storedSession.remove();
    discardSharedCopy();
  }
};

const leaveDeleted = (): Promise<void> =>
  leave(() => true, { reason: "deleted" });

const leaveUnauthorized = (refusal?: Refusal): Promise<void> =>
  refusal?.code === "account_deleted"
    ? leaveDeleted()
    : leave(() => false, {
        reason: "expired",
        email: useSessionStore.getState().session?.user.email,
      });

const enter = async (session: Session, isNewAccount = false): Promise<void> => {
  const store = await openLogbook(session.user);
  if (isNewAccount) await store.markComplete();
  setCrashUser(session.user.id);
  useSessionStore.setState({ session, ending: undefined });
  startSync(
    { store, backend, token: session.token },
    (refusal) => void leaveUnauthorized(refusal),
  );
};

export const restoreSession = async (): Promise<void> => {
  if (useSessionStore.getState().session !== undefined) return;
  const session = await storedSession.read();
  if (session) await enter(session);
  else useSessionStore.setState({ session: null });
};

export const signIn = async (
  how: "logIn" | "signUp",
  credentials: Credentials,
): Promise<void> => {
  const session = await backend[how](credentials);
  await storedSession.write(session);
  await enter(session, how === "signUp");
};

export const requestPasswordReset = backend.requestReset;

/** Unsent changes keep the device's copy for this user's next sign-in. */
export const signOut = async ({ token }: Session): Promise<void> => {
  await leave((logbook) => unsentCount(logbook) === 0);
  // Signing out works offline too: the token is gone from here, and expires on the server.
  backend.logOut(token).catch(() => undefined);
};

export const deleteAccount = ({ token }: Session): Promise<void> =>
  backend.deleteAccount(token).then(leaveDeleted, (error: unknown) => {
    const { status, refusal } = failureOf(error);
    if (status !== 401) throw error;
    return leaveUnauthorized(refusal);
  });
