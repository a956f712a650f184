import { toast } from "sonner-native";

import { TEXT } from "@/constants/texts";
import { announce } from "@/lib/announce";
import { EditRefused } from "@/lib/edits/edit-refused";
import { haptics } from "@/lib/haptics";
import type { Edit } from "@/lib/store/record-store";

import { recordStore } from "./use-logbook";
import { syncAfterSave } from "./use-sync-store";

/** Stores and queues a change, never waiting for the network. On failure it tells the user and gives false. */
export const saveEdit = async (
  edit: Edit,
  feedback: () => void = haptics.success,
): Promise<boolean> => {
  try {
    await recordStore().apply(edit);
  } catch (error) {
    const message =
      error instanceof EditRefused ? error.message : TEXT.common.saveFailed;
    // At the top, where no keyboard can hide it.
    toast.error(message, { position: "top-center" });
    announce(message);
    return false;
  }
  feedback();
  syncAfterSave();
  return true;
};
