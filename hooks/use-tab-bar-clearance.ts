import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PLUS_RISE, TAB_BAR_HEIGHT } from "@/constants/theme";

/** The height that the floating tab bar and its + cover, or 0 on a screen without them. */
export const useTabBarClearance = (): number => {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined
    ? 0
    : bottom + TAB_BAR_HEIGHT + PLUS_RISE;
};
