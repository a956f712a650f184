import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { createStore, useStore } from "zustand";

import type { Logbook } from "@/lib/store/logbook";

import { useLogbook } from "./use-logbook";

/**
 * `useLogbook` for screens that stay mounted out of sight. It holds its value
 * while the screen is hidden, so a save never pays for redrawing a graph.
 */
export const useFocusedLogbook = <T>(select: (logbook: Logbook) => T): T => {
  const navigation = useNavigation();
  const [shown] = useState(() => createStore(useLogbook.getState));

  useEffect(() => {
    const catchUp = (): void => {
      if (navigation.isFocused()) shown.setState(useLogbook.getState(), true);
    };
    catchUp();
    const stops = [
      useLogbook.subscribe(catchUp),
      navigation.addListener("focus", catchUp),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, shown]);

  return useStore(shown, select);
};
