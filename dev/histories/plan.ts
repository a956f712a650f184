import type { BodyPart } from "@/contract/records";

export type PlannedSet = { weightKg: number; reps: number };
export type PlannedLift = {
  exerciseId: string;
  sets: PlannedSet[];
  note?: string;
};
export type PlannedDay = { daysAgo: number; lifts: PlannedLift[] };
export type CustomExercise = { id: string; name: string; bodyPart: BodyPart };

/** A history before it has dates and ids. Days run from the newest back. */
export type Plan = { days: PlannedDay[]; exercises: CustomExercise[] };

/** Takes days until they hold exactly `sets` sets, cutting the oldest one short. */
export const takeDays = (
  sets: number,
  nextDay: (index: number) => PlannedDay,
): PlannedDay[] => {
  const days: PlannedDay[] = [];
  let left = sets;
  while (left > 0) {
    const day = nextDay(days.length);
    const lifts = day.lifts.flatMap((lift) => {
      const kept = lift.sets.slice(0, left);
      left -= kept.length;
      return kept.length > 0 ? [{ ...lift, sets: kept }] : [];
    });
    days.push({ ...day, lifts });
  }
  return days;
};
