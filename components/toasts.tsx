import type { ReactElement } from "react";
import type { ViewStyle } from "react-native";
import { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { FONTS, MOTION_MS, type Palette, RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const ANIMATION = {
  enter: FadeInDown.duration(MOTION_MS),
  exit: FadeOut.duration(MOTION_MS),
};
/** Clears the tab bar's +, and the buttons at the foot of a screen. */
const BOTTOM_OFFSET = 84;

export const toastSurface = (colors: Palette): ViewStyle => ({
  borderWidth: 1,
  borderRadius: RADIUS,
  backgroundColor: colors.card,
  borderColor: colors.outline,
});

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
        style: toastSurface(colors),
        titleStyle: {
          color: colors.text,
          fontFamily: FONTS.bold,
          fontWeight: "normal",
        },
      }}
    />
  );
};
