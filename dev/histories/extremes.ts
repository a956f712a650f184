import { EXERCISE_LIBRARY } from "@/constants/exercise-library";
import { BODY_PARTS } from "@/contract/records";

import { type Plan, type PlannedLift, takeDays } from "./plan";
import type { Random } from "./random";

const LIBRARY = BODY_PARTS.flatMap((bodyPart) =>
  Object.entries(EXERCISE_LIBRARY[bodyPart]).map(([id, name]) => ({
    id,
    name,
    bodyPart,
  })),
);
const VARIATIONS = ["Paused", "Tempo", "Banded", "Partial", "Cluster"];
const CUSTOM_EXERCISES = 500;

const liftOf = (
  exerciseId: string,
  sets: number,
  random: Random,
): PlannedLift => ({
  exerciseId,
  sets: Array.from({ length: sets }, () => ({
    weightKg: random.between(16, 40) * 2.5,
    reps: random.between(3, 12),
  })),
});

/** `count` exercises in a row from the list, starting over at its end. */
const inTurn = (
  list: { id: string }[],
  turn: number,
  count: number,
): string[] =>
  Array.from(
    { length: count },
    (_, index) => list[(turn * count + index) % list.length]!.id,
  );

/** Two to four sets of Bench Press every day: the longest streak and the longest graph. */
export const shortDays = (sets: number, random: Random): Plan => ({
  exercises: [],
  days: takeDays(sets, (index) => ({
    daysAgo: index,
    lifts: [liftOf("lib-bench-press", random.between(2, 4), random)],
  })),
});

/** Twenty sets each of twenty exercises, every other day. */
export const hugeDays = (sets: number, random: Random): Plan => ({
  exercises: [],
  days: takeDays(sets, (index) => ({
    daysAgo: index * 2,
    lifts: inTurn(LIBRARY, index, 20).map((id) => liftOf(id, 20, random)),
  })),
});

/** Custom exercises only, six a day in turn, with every fourth day off. */
export const manyExercises = (sets: number, random: Random): Plan => {
  const exercises = VARIATIONS.flatMap((variation) =>
    LIBRARY.map(({ name, bodyPart }) => ({
      id: random.uuid(),
      name: `${variation} ${name}`,
      bodyPart,
    })),
  ).slice(0, CUSTOM_EXERCISES);
  const days = takeDays(sets, (index) => ({
    daysAgo: index + Math.floor(index / 3),
    lifts: inTurn(exercises, index, 6).map((id) => liftOf(id, 3, random)),
  }));
  return { exercises, days };
};
