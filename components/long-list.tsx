import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type ReactElement, type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

import { GUTTER } from "@/constants/theme";
import { useTabBarClearance } from "@/hooks/use-tab-bar-clearance";

import { PausedWhileHidden } from "./paused-while-hidden";

/** New rows arrive at the top, and must come into view there. */
const FOLLOW_TOP = { disabled: true };
/** Rows are cheap to draw while scrolling, so few are drawn ahead. */
const DRAWN_AHEAD = 120;

/** A row's layout can arrive after a search has removed the row, and FlashList then throws. */
const Cell = ({ onLayout, ...props }: ViewProps): ReactElement => {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
};

export const LongList = <T,>(
  props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> },
): ReactElement => {
  const clearance = useTabBarClearance();
  return (
    <PausedWhileHidden>
      <FlashList
        CellRendererComponent={Cell}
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
