export type Lift = {
  exerciseId: string;
  /** The working weight on the first day; 0 for a bodyweight exercise. */
  startKg: number;
  /** The smallest jump that the plates, dumbbells or stack allow. */
  stepKg: number;
  sets: number;
  reps: number;
};

const lift = (
  name: string,
  sets: number,
  reps: number,
  startKg: number = 0,
  stepKg: number = 2.5,
): Lift => ({ exerciseId: `lib-${name}`, sets, reps, startKg, stepKg });

/** Push, pull and legs in two variants each, listed from the newest day back. */
export const ROUTINE: Lift[][] = [
  [
    lift("bench-press", 4, 5, 55),
    lift("incline-dumbbell-press", 3, 8, 18, 2),
    lift("lateral-raise", 3, 12, 6, 1),
    lift("triceps-pushdown", 3, 10, 20),
    lift("chest-dip", 2, 8),
  ],
  [
    lift("squat", 4, 5, 70),
    lift("romanian-deadlift", 3, 8, 60),
    lift("leg-extension", 3, 12, 35, 5),
    lift("standing-calf-raise", 3, 12, 45, 5),
    lift("hanging-leg-raise", 3, 8),
  ],
  [
    lift("deadlift", 4, 4, 90, 5),
    lift("pull-up", 4, 6),
    lift("seated-cable-row", 3, 10, 40),
    lift("hammer-curl", 3, 10, 10, 2),
  ],
  [
    lift("overhead-press", 4, 5, 35),
    lift("bench-press", 3, 6, 52.5),
    lift("cable-crossover", 3, 12, 12.5),
    lift("skull-crusher", 3, 10, 20),
    lift("push-up", 2, 15),
  ],
  [
    lift("squat", 4, 6, 67.5),
    lift("leg-press", 4, 10, 120, 10),
    lift("lying-leg-curl", 3, 10, 30),
    lift("hip-thrust", 3, 8, 70, 5),
    lift("cable-crunch", 3, 12, 25),
  ],
  [
    lift("barbell-row", 4, 6, 50),
    lift("lat-pulldown", 4, 8, 45),
    lift("face-pull", 3, 14, 15),
    lift("barbell-curl", 3, 8, 22.5),
    lift("back-extension", 2, 10),
  ],
];

export const NOTES = [
  "Moved well. Go up next time.",
  "Last rep was a grind.",
  "Slept badly, kept it steady.",
  "Slow on the way down.",
  "Three minutes of rest felt right.",
  "Two reps left in the tank.",
  "Paused the first rep of each set.",
  "Busy gym, short rests.",
  "Form slipped on the last set.",
];
