import { TEXT } from "@/constants/texts";

import type { DateKey } from "../dates";
import type { History } from "../history";
import {
  isTrainingDay,
  longestOf,
  type Run,
  runsAsOf,
  streakAsOf,
  trainedOn,
} from "../streaks";

/** Where the user stands today. */
export type Standing = {
  current: number;
  longest: number;
  trainedToday: boolean;
  /** Oldest first. While `current` is above 0, the last one is the current streak. */
  runs: readonly Run[];
  message: string;
};

const LINES = TEXT.calendar.standing;

const praise = (current: number, earlierBest: number): string => {
  if (current < earlierBest) return LINES.chasing(earlierBest - current);
  if (current === 1) return LINES.begun;
  return current === earlierBest ? LINES.level : LINES.record;
};

const invitation = (current: number, history: History): string => {
  if (current > 0) return LINES.due;
  return history.some(isTrainingDay) ? LINES.fresh : TEXT.calendar.empty;
};

export const standingOn = (history: History, today: DateKey): Standing => {
  const runs = runsAsOf(history, today);
  const current = streakAsOf(history, today);
  const trainedToday = trainedOn(history, today);
  return {
    current,
    longest: longestOf(runs),
    trainedToday,
    runs,
    message: trainedToday
      ? praise(current, longestOf(runs.slice(0, -1)))
      : invitation(current, history),
  };
};
