import { fsum, max, sum } from "d3-array";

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

export const combineTotals = (parts: readonly Totals[]): Totals => ({
  sets: sum(parts, (part) => part.sets),
  reps: sum(parts, (part) => part.reps),
  // A plain sum of many sets drifts far enough to round a half the wrong way.
  volumeKg: fsum(parts, (part) => part.volumeKg),
  maxWeightKg: max(parts, (part) => part.maxWeightKg) ?? 0,
  maxReps: max(parts, (part) => part.maxReps) ?? 0,
  oneRepMaxKg: max(parts, (part) => part.oneRepMaxKg) ?? 0,
});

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
