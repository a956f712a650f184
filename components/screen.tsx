import type { ReactElement, ReactNode } from "react";
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, MAX_CONTENT_WIDTH } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useTabBarClearance } from "@/hooks/use-tab-bar-clearance";
import { useTheme } from "@/hooks/use-theme";

import { Hairline } from "./hairline";

type ScreenProps = { children: ReactNode };

/** Keeps a screen clear of the notch, the home bar and the keyboard. A tab's content runs on under the tab bar. */
export const Screen = ({ children }: ScreenProps): ReactElement => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const covered = useBottomInset();
  const bottom = useTabBarClearance() > 0 ? 0 : covered;

  return (
    <View style={[styles.screen, { backgroundColor: colors.ground }]}>
      <View
        style={[
          styles.column,
          { paddingTop: insets.top, paddingBottom: bottom },
        ]}
      >
        {children}
      </View>
    </View>
  );
};

/** A screen's scrolling column of cards. */
export const ScreenScroll = ({
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement => {
  const clearance = useTabBarClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: GUTTER + clearance },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
};

/** A screen's main actions, held at the bottom, under the thumb and above the keyboard. */
export const ScreenFooter = ({ children }: ScreenProps): ReactElement => (
  <>
    <Hairline />
    <View style={styles.footer}>{children}</View>
  </>
);

export const CenteredScreen = ({ children }: ScreenProps): ReactElement => (
  <Screen>
    <ScreenScroll contentContainerStyle={styles.centered}>
      {children}
    </ScreenScroll>
  </Screen>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
  },
  content: { gap: GAP, paddingHorizontal: GUTTER },
  centered: { flexGrow: 1, justifyContent: "center", paddingTop: GUTTER },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: GAP,
  },
});
