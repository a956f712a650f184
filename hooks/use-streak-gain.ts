import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { MOTION_MS } from "@/constants/theme";
import { createGainCounter } from "@/lib/calendar/streak-gain";
import { haptics } from "@/lib/haptics";
import { streakAsOf } from "@/lib/streaks";
import { wallDate } from "@/lib/wall-date";

import { useLogbook } from "./use-logbook";

const SHOWN_MS = 2500;

const streakNow = (): number =>
  streakAsOf(useLogbook.getState().history, wallDate());

/**
 * The days that the user has just added to the streak, for a moment, and
 * otherwise 0. Sets are saved on other screens, so the moment waits until this
 * one has slid back into view.
 */
export const useStreakGain = (): number => {
  const navigation = useNavigation();
  const [gain, setGain] = useState(0);

  useEffect(() => {
    const countGain = createGainCounter();
    let grownFrom: number | undefined;
    let timer: ReturnType<typeof setTimeout>;

    const celebrate = (): void => {
      const days = grownFrom === undefined ? 0 : streakNow() - grownFrom;
      grownFrom = undefined;
      if (days <= 0) return;
      haptics.success();
      setGain(days);
      timer = setTimeout(() => setGain(0), SHOWN_MS);
    };

    const stops = [
      useLogbook.subscribe(({ history }, previous) => {
        if (history === previous.history) return;
        const days = countGain(previous.history, history, wallDate());
        if (days > 0) grownFrom ??= streakNow() - days;
      }),
      navigation.addListener("focus", () => {
        timer = setTimeout(celebrate, MOTION_MS);
      }),
      navigation.addListener("blur", () => {
        clearTimeout(timer);
        setGain(0);
      }),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return gain;
};
