import { type Plan, type PlannedSet, takeDays } from "./plan";
import type { Random } from "./random";
import { type Lift, NOTES, ROUTINE } from "./routine";

// What the routine and the rhythm below come to, holidays included.
const SETS_PER_CALENDAR_DAY = 11;
const CURRENT_STREAK = 5;
const RUN_LENGTHS = [1, 2, 2, 3, 3, 3, 3, 4, 4, 5, 5, 6, 6];

/** Gives, call by call, how many days ago each earlier training day was. */
const createRhythm = (random: Random): (() => number) => {
  let daysAgo = 0;
  let leftInRun = CURRENT_STREAK;
  let nextHoliday = random.between(70, 130);
  return () => {
    if (leftInRun === 0) {
      if (daysAgo >= nextHoliday) {
        daysAgo += random.between(6, 13);
        nextHoliday = daysAgo + random.between(120, 220);
      }
      daysAgo += random.pick([1, 1, 1, 1, 2]);
      leftInRun = random.chance(0.03)
        ? random.between(7, 13)
        : random.pick(RUN_LENGTHS);
    }
    leftInRun -= 1;
    return daysAgo++;
  };
};

/** Strength against the first day's: quick gains that slow down, in waves that make plateaus. */
const strengthAfter = (days: number): number =>
  1 + 0.27 * Math.log1p(days / 110) + 0.025 * Math.sin(days / 21);

const perform = (
  lift: Lift,
  strength: number,
  opensTheDay: boolean,
  random: Random,
): PlannedSet[] => {
  const onPlates = (kg: number): number =>
    Math.floor(kg / lift.stepKg) * lift.stepKg;
  const capacityKg = lift.startKg * strength;
  const weightKg = onPlates(capacityKg);
  // Reps climb until the next plate goes on, then start over.
  const gained =
    weightKg === 0
      ? lift.reps * (strength - 1)
      : (2 * (capacityKg - weightKg)) / lift.stepKg;
  let reps = lift.reps + Math.floor(gained) - Number(random.chance(0.12));

  return Array.from({ length: lift.sets }, (_, index) => {
    if (opensTheDay && index === 0) {
      return { weightKg: onPlates(weightKg * 0.7), reps: lift.reps + 3 };
    }
    if (index > 1 && random.chance(0.45)) reps -= 1;
    return { weightKg, reps };
  });
};

export const typical = (sets: number, random: Random): Plan => {
  const span = sets / SETS_PER_CALENDAR_DAY;
  const nextDaysAgo = createRhythm(random);
  const days = takeDays(sets, (index) => {
    const daysAgo = nextDaysAgo();
    const strength = strengthAfter(Math.max(0, span - daysAgo));
    const lifts = ROUTINE[index % ROUTINE.length]!.map((lift, position) => ({
      exerciseId: lift.exerciseId,
      sets: perform(lift, strength, position === 0, random),
      note: random.chance(position === 0 ? 0.3 : 0.04)
        ? random.pick(NOTES)
        : undefined,
    }));
    return { daysAgo, lifts };
  });
  return { days, exercises: [] };
};
