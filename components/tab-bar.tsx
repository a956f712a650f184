import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import {
  MAX_CONTENT_WIDTH,
  PLUS_RISE,
  TAB_BAR_HEIGHT,
} from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { refreshToday } from "@/hooks/use-today";
import { haptics } from "@/lib/haptics";
import type { TabRoutes } from "@/lib/routes";

import { Icon, type IconName } from "./icon";
import { Tap } from "./tap";
import { Text } from "./text";

const ICONS: Record<keyof TabRoutes, IconName> = {
  Calendar: "calendar",
  Progress: "stats-chart",
  Weight: "scale",
  Settings: "settings",
};

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const { colors, dark } = useTheme();

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const selected = index === state.index;
    const tone = selected ? "accent" : "muted";
    return (
      <Tap
        key={name}
        role="tab"
        aria-label={TEXT.tabs[name]}
        aria-selected={selected}
        testID={`tab-${name.toLowerCase()}`}
        style={styles.tab}
        onPress={() => {
          haptics.select();
          navigation.navigate(name, route.params);
        }}
      >
        <Icon name={ICONS[name]} size={23} tone={tone} />
        <Text variant="label" size={11} maxScale={1.15} tone={tone}>
          {TEXT.tabs[name]}
        </Text>
      </Tap>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <BlurView tint={dark ? "dark" : "light"} style={styles.glass} />
      <View
        style={[
          styles.glass,
          styles.edge,
          { backgroundColor: colors.tabBar, borderColor: colors.line },
        ]}
      />
      <View style={styles.row}>
        <View role="tablist" style={styles.side}>
          {tabs.slice(0, 2)}
        </View>
        <Tap
          aria-label={TEXT.tabs.logToday}
          style={[styles.plus, { backgroundColor: colors.accentFill }]}
          onPress={() => {
            haptics.bump();
            navigation.navigate("Day", { date: refreshToday() });
          }}
        >
          <Icon name="add" size={36} tone="onAccent" />
        </Tap>
        <View role="tablist" style={styles.side}>
          {tabs.slice(2)}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "box-none",
  },
  glass: { position: "absolute", left: 0, right: 0, bottom: 0, top: PLUS_RISE },
  edge: { borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    flexDirection: "row",
    gap: 4,
    pointerEvents: "box-none",
  },
  side: {
    flex: 1,
    flexDirection: "row",
    height: TAB_BAR_HEIGHT,
    marginTop: PLUS_RISE,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 3 },
  plus: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: "center",
    justifyContent: "center",
  },
});
