import { create } from "zustand";

import type { User } from "@/contract/accounts";
import { DEFAULT_SETTINGS } from "@/contract/records";
import { buildCatalog } from "@/lib/exercises/catalog";
import { deviceStorage } from "@/lib/store/device-storage";
import type { Logbook } from "@/lib/store/logbook";
import { RecordStore } from "@/lib/store/record-store";

/** The signed-in user's records. Read it through a selector. */
export const useLogbook = create<Logbook>(() => ({
  ...DEFAULT_SETTINGS,
  userId: "",
  history: [],
  catalog: buildCatalog([], []),
  docsOn: () => undefined,
  pending: 0,
  rejected: 0,
  complete: false,
  damaged: false,
}));

let opened: RecordStore | undefined;

export const recordStore = (): RecordStore => {
  if (!opened) throw new Error("No user is signed in");
  return opened;
};

export const openLogbook = async (user: User): Promise<RecordStore> => {
  opened = await RecordStore.open({
    storage: deviceStorage,
    user,
    onChange: useLogbook.setState,
  });
  return opened;
};

export const closeLogbook = async (
  shouldErase: (logbook: Logbook) => boolean,
): Promise<void> => {
  const store = opened;
  opened = undefined;
  await store?.close(shouldErase);
};
