import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TEXT } from "@/constants/texts";
import { GAP, GUTTER, MAX_CONTENT_WIDTH, MOTION_MS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Overlay, type OverlayProps } from "./overlay";
import { RoundButton } from "./round-button";
import { Text } from "./text";

const ANIMATION = { duration: MOTION_MS };

/** A bottom sheet for a short choice, open while it is mounted. */
export const Sheet = ({
  title,
  onClose,
  children,
}: OverlayProps): ReactElement => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay title={title} onClose={onClose}>
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <BottomSheet
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top + 40}
          animationConfigs={ANIMATION}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: colors.card }]}
        >
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + GUTTER },
              ]}
            >
              <View style={styles.head}>
                <Text variant="title" role="heading" style={styles.title}>
                  {title}
                </Text>
                <RoundButton
                  icon="close"
                  tone="muted"
                  label={TEXT.common.close}
                  onPress={onClose}
                />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
  sheet: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    overflow: "hidden",
  },
  content: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    marginRight: -5,
  },
  title: { flex: 1 },
});
