import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast, Toaster } from "sonner-native";

import { TEXT } from "@/constants/texts";
import { FONTS, GUTTER, MOTION_MS, RADIUS } from "@/constants/theme";
import { saveEdit } from "@/hooks/save-edit";
import { useTheme } from "@/hooks/use-theme";
import { haptics } from "@/lib/haptics";
import type { Edit } from "@/lib/store/record-store";

import { Button } from "./button";
import { Text } from "./text";

const ANIMATION = {
  enter: FadeInDown.duration(MOTION_MS),
  exit: FadeOut.duration(MOTION_MS),
};
const UNDO_MS = 6000;
/** Clears the tab bar's +, and the buttons at the foot of a screen. */
const BOTTOM_OFFSET = 84;

/** Shows what any screen passes to sonner's `toast`. */
export const Toasts = (): ReactElement => {
  const { colors, dark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      offset={bottom + BOTTOM_OFFSET}
      visibleToasts={2}
      // The overlay would shut VoiceOver out of the screen behind it.
      fullWindowOverlay={false}
      animation={ANIMATION}
      theme={dark ? "dark" : "light"}
      swipeToDismissDirection="left"
      toastOptions={{
        style: {
          ...styles.surface,
          backgroundColor: colors.card,
          borderColor: colors.outline,
        },
        titleStyle: {
          color: colors.text,
          fontFamily: FONTS.bold,
          fontWeight: "normal",
        },
      }}
    />
  );
};

type UndoToastProps = { message: string; onUndo: () => void };

const UndoToast = ({ message, onUndo }: UndoToastProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.surface,
        styles.undo,
        { backgroundColor: colors.card, borderColor: colors.outline },
      ]}
    >
      <Text variant="label" role="alert" maxScale={1.5} style={styles.message}>
        {message}
      </Text>
      <Button look="plain" label={TEXT.common.undo} onPress={onUndo} />
    </View>
  );
};

const offerUndo = (message: string, undo: Edit): void => {
  const onUndo = (): void => {
    toast.dismiss(id);
    void saveEdit(undo);
  };
  const id = toast.custom(<UndoToast message={message} onUndo={onUndo} />, {
    duration: UNDO_MS,
  });
};

/** Saves a deletion, and offers to take it back. */
export const deleteWithUndo = async (
  message: string,
  deletion: Edit,
  undo: Edit,
): Promise<boolean> => {
  const deleted = await saveEdit(deletion, haptics.bump);
  // The toast waits for the frame that shows the deletion.
  if (deleted)
    requestAnimationFrame(() => setTimeout(() => offerUndo(message, undo)));
  return deleted;
};

const styles = StyleSheet.create({
  surface: { borderWidth: 1, borderRadius: RADIUS },
  undo: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: GUTTER,
    paddingLeft: GUTTER,
  },
  message: { flex: 1 },
});
