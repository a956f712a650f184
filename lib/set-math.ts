export type Lift = { weightKg: number; reps: number };

/** The figures of a group of sets. */
export type Totals = {
  sets: number;
  reps: number;
  volumeKg: number;
  maxWeightKg: number;
  maxReps: number;
  /** 0 when no set has both a weight and at most 12 reps. */
  oneRepMaxKg: number;
};

export const MAX_REPS_FOR_ESTIMATE = 12;

/** Epley's estimate, or 0 for a set with too many reps to count. */
export const estimateOneRepMax = ({ weightKg, reps }: Lift): number => {
  if (reps > MAX_REPS_FOR_ESTIMATE) return 0;
  return reps === 1 ? weightKg : (weightKg * (30 + reps)) / 30;
};

const NO_SETS: Totals = {
  sets: 0,
  reps: 0,
  volumeKg: 0,
  maxWeightKg: 0,
  maxReps: 0,
  oneRepMaxKg: 0,
};

export const combineTotals = (parts: readonly Totals[]): Totals =>
  parts.reduce(
    (all, part) => ({
      sets: all.sets + part.sets,
      reps: all.reps + part.reps,
      volumeKg: all.volumeKg + part.volumeKg,
      maxWeightKg: Math.max(all.maxWeightKg, part.maxWeightKg),
      maxReps: Math.max(all.maxReps, part.maxReps),
      oneRepMaxKg: Math.max(all.oneRepMaxKg, part.oneRepMaxKg),
    }),
    NO_SETS,
  );

export const totalsOf = (lifts: readonly Lift[]): Totals =>
  combineTotals(
    lifts.map((lift) => ({
      sets: 1,
      reps: lift.reps,
      volumeKg: lift.weightKg * lift.reps,
      maxWeightKg: lift.weightKg,
      maxReps: lift.reps,
      oneRepMaxKg: estimateOneRepMax(lift),
    })),
  );
