import type { DateKey } from "../dates";
import { type History, summaryOn } from "../history";
import { streakDays } from "../streaks";

type GainCounter = (before: History, after: History, today: DateKey) => number;

/**
 * Gives a function to call on each change of the history. It answers with the
 * days that a save on this device has added to the current streak. A day earns
 * that once, so deleting it and bringing it back gains nothing.
 */
export const createGainCounter = (): GainCounter => {
  const earned = new Set<DateKey>();

  return (before, after, today) => {
    const old = streakDays(before, today);
    const now = streakDays(after, today);
    if (now.length === old.length) return 0;

    for (const { date } of old) earned.add(date);
    // Only a local write raises a day's count of unsent changes.
    const savedHere = now.some(
      ({ date, pending }) =>
        !earned.has(date) && pending > (summaryOn(before, date)?.pending ?? 0),
    );
    return savedHere ? now.length - old.length : 0;
  };
};
