import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";

import { TEXT } from "@/constants/texts";
import { GUTTER } from "@/constants/theme";
import { saveEdit } from "@/hooks/save-edit";
import { useTheme } from "@/hooks/use-theme";
import { announce } from "@/lib/announce";
import { haptics } from "@/lib/haptics";
import type { Edit } from "@/lib/store/record-store";

import { Button } from "./button";
import { Text } from "./text";
import { toastSurface } from "./toasts";

type UndoToastProps = { message: string; onUndo: () => void };
type Describe = (count: number) => string;
type Offer = {
  id: string | number;
  describe: Describe;
  undos: readonly Edit[];
};

const UNDO_MS = 6000;

const UndoToast = ({ message, onUndo }: UndoToastProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={[toastSurface(colors), styles.toast]}>
      <Text variant="label" role="alert" maxScale={1.5} style={styles.message}>
        {message}
      </Text>
      <Button look="plain" label={TEXT.common.undo} onPress={onUndo} />
    </View>
  );
};

let showing: Offer | undefined;

/** Deletions of one kind that follow each other share a toast, whose Undo takes them all back. */
const offerUndo = (describe: Describe, undo: Edit): void => {
  const joined = showing?.describe === describe ? showing : undefined;
  const undos = [...(joined?.undos ?? []), undo];
  const message = describe(undos.length);

  const forget = (): void => {
    if (showing?.id === id) showing = undefined;
  };
  const onUndo = (): void => {
    forget();
    toast.dismiss(id);
    for (const each of undos) void saveEdit(each);
  };
  const id = toast.custom(<UndoToast message={message} onUndo={onUndo} />, {
    id: joined?.id,
    duration: UNDO_MS,
    onDismiss: forget,
    onAutoClose: forget,
  });
  showing = { id, describe, undos };
  announce(message);
};

/** Saves a deletion, and offers to take it back. */
export const deleteWithUndo = async (
  describe: Describe,
  deletion: Edit,
  undo: Edit,
): Promise<boolean> => {
  const deleted = await saveEdit(deletion, haptics.bump);
  // The toast waits for the frame that shows the deletion.
  if (deleted)
    requestAnimationFrame(() => setTimeout(() => offerUndo(describe, undo)));
  return deleted;
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: GUTTER,
    paddingLeft: GUTTER,
  },
  message: { flex: 1 },
});
