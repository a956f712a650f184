import { AppState } from "react-native";
import { create } from "zustand";

import { TEXT } from "@/constants/texts";
import type { Refusal } from "@/contract/refusals";
import { failureOf } from "@/lib/api/backend";
import { failureMessage } from "@/lib/api/failure-message";
import { watchConnection } from "@/lib/connectivity";
import { type SyncLink, syncOnce } from "@/lib/sync/sync-once";
import { SyncScheduler } from "@/lib/sync/sync-scheduler";

type SyncState = {
  /** Set while there is no connection or the last attempt failed, in words for the user. */
  problem: string | undefined;
  /** Records received since syncing started, for the first pull's progress. */
  pulled: number;
};

export const useSyncStore = create<SyncState>(() => ({
  problem: undefined,
  pulled: 0,
}));

let scheduler: SyncScheduler | undefined;
let stopWatching: (() => void) | undefined;

export const stopSync = (): void => {
  scheduler?.stop();
  stopWatching?.();
  scheduler = stopWatching = undefined;
};

export const startSync = (
  link: SyncLink,
  onUnauthorized: (refusal?: Refusal) => void,
): void => {
  stopSync();
  useSyncStore.setState(useSyncStore.getInitialState());
  const onPulled = (records: number): void =>
    useSyncStore.setState(({ pulled }) => ({ pulled: pulled + records }));

  const started = new SyncScheduler({
    sync: () => syncOnce({ ...link, onPulled }),
    onSuccess: () => useSyncStore.setState({ problem: undefined }),
    onFailure: (error) => {
      useSyncStore.setState({ problem: failureMessage(error) });
      const { status, refusal } = failureOf(error);
      if (status === 401) onUnauthorized(refusal);
    },
  });
  scheduler = started;
  started.syncNow();

  const appState = AppState.addEventListener("change", (state) =>
    started.setForeground(state !== "background"),
  );
  const stopConnection = watchConnection((online) => {
    if (!online) useSyncStore.setState({ problem: TEXT.account.offline });
    else if (useSyncStore.getState().problem) started.syncNow();
  });
  stopWatching = () => {
    appState.remove();
    stopConnection();
  };
};

export const syncAfterSave = (): void => scheduler?.noteSave();

export const retrySync = (): void => {
  useSyncStore.setState({ problem: undefined });
  scheduler?.syncNow();
};
