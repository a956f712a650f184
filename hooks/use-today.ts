import { AppState } from "react-native";
import { create } from "zustand";

import type { DateKey } from "@/lib/dates";
import { wallDate } from "@/lib/wall-date";

const MINUTE_MS = 60_000;

const useTodayStore = create(() => ({ today: wallDate() }));

/** Reads the clock anew, for actions that must not use a stale date. */
export const refreshToday = (): DateKey => {
  const today = wallDate();
  useTodayStore.setState({ today });
  return today;
};

/** Checks on each full minute, which catches midnight in any zone, and on a return to the app. */
export const watchToday = (): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    refreshToday();
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const subscription = AppState.addEventListener("change", tick);

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

export const useToday = (): DateKey => useTodayStore((state) => state.today);
