import { totalsOf } from "@/lib/set-math";

type Day = { sets?: number; weightKg?: number; bodyWeightKg?: number };

/** A history in which each set has 10 reps, at 60 kg unless told otherwise. */
export const historyOf = (days: Record<string, Day>) =>
  Object.keys(days)
    .sort()
    .map((date) => {
      const { sets = 0, weightKg = 60, bodyWeightKg = null } = days[date];
      const totals = totalsOf(Array(sets).fill({ weightKg, reps: 10 }));
      return {
        date,
        totals,
        bodyWeightKg,
        exercises: [],
        pending: 0,
        rejected: 0,
      };
    });

export const trainingOn = (...dates: string[]) =>
  historyOf(Object.fromEntries(dates.map((date) => [date, { sets: 1 }])));

export const may = (day: number) => `2026-05-${String(day).padStart(2, "0")}`;

export const trainingInMay = (...days: number[]) =>
  trainingOn(...days.map(may));
