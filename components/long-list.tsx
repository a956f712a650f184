import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

import { GUTTER } from "@/constants/theme";
import { useTabBarClearance } from "@/hooks/use-tab-bar-clearance";

import { PausedWhileHidden } from "./paused-while-hidden";

/** New rows arrive at the top, and must come into view there. */
const FOLLOW_TOP = { disabled: true };
/** Rows are cheap to draw while scrolling, so few are drawn ahead. */
const DRAWN_AHEAD = 120;

export const LongList = <T,>(
  props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> },
): ReactElement => {
  const clearance = useTabBarClearance();
  return (
    <PausedWhileHidden>
      <FlashList
        drawDistance={DRAWN_AHEAD}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FOLLOW_TOP}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: GUTTER + clearance,
        }}
        {...props}
      />
    </PausedWhileHidden>
  );
};
