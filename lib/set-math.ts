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

/** Launch runs this for every day of the history, so it is one plain pass. */
export const combineTotals = (parts: readonly Totals[]): Totals => {
  const all = {
    sets: 0,
    reps: 0,
    volumeKg: 0,
    maxWeightKg: 0,
    maxReps: 0,
    oneRepMaxKg: 0,
  };
  // Kahan's sum: a plain one of many sets drifts far enough to round a half the wrong way.
  let drift = 0;
  for (const part of parts) {
    const added = part.volumeKg - drift;
    drift = all.volumeKg + added - all.volumeKg - added;
    all.volumeKg += added;
    all.sets += part.sets;
    all.reps += part.reps;
    all.maxWeightKg = Math.max(all.maxWeightKg, part.maxWeightKg);
    all.maxReps = Math.max(all.maxReps, part.maxReps);
    all.oneRepMaxKg = Math.max(all.oneRepMaxKg, part.oneRepMaxKg);
  }
  return all;
};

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
