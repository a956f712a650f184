import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { CrashBoundary } from "@/components/crash-boundary";
import { Toasts } from "@/components/toasts";
import { ThemeContext, THEMES } from "@/hooks/use-theme";

import { Launch } from "./launch";

export const Root = (): ReactElement => {
  const theme = THEMES[useColorScheme() === "dark" ? "dark" : "light"];
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: theme.colors.ground }]}
      >
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <CrashBoundary>
            <Launch />
            <Toasts />
          </CrashBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
