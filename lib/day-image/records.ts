import type { Unit } from "@/contract/records";

import type { Day } from "../day";
import type { History } from "../history";
import { type Totals, totalsOf } from "../set-math";
import { shownTenths } from "../units";

export type RecordKind = "weight" | "oneRepMax" | "both";

type Bests = Pick<Totals, "sets" | "maxWeightKg" | "oneRepMaxKg">;

/** Figures are compared as they are shown. */
const recordOf = (
  now: Bests,
  before: Bests,
  unit: Unit,
): RecordKind | undefined => {
  const beats = (figure: "maxWeightKg" | "oneRepMaxKg"): boolean =>
    shownTenths(now[figure], unit) > shownTenths(before[figure], unit);

  const weight = before.sets > 0 && beats("maxWeightKg");
  // A first estimate has nothing to beat, like a first day.
  const oneRepMax = before.oneRepMaxKg > 0 && beats("oneRepMaxKg");

  if (weight) return oneRepMax ? "both" : "weight";
  return oneRepMax ? "oneRepMax" : undefined;
};

/** What each session beat, of all its exercise's earlier days. One pass serves them all, which keeps a long history cheap. */
export const recordsOf = (
  { date, sessions }: Day,
  history: History,
  unit: Unit,
): (RecordKind | undefined)[] => {
  const bestsById = new Map<string, Bests>();
  const contests = sessions.map(({ exercise, sets }) => {
    const before = { sets: 0, maxWeightKg: 0, oneRepMaxKg: 0 };
    for (const id of exercise.ids) bestsById.set(id, before);
    return { now: totalsOf(sets), before };
  });

  for (const day of history) {
    if (day.date >= date) break;
    for (const totals of day.exercises) {
      const bests = bestsById.get(totals.exerciseId);
      if (!bests) continue;
      bests.sets += totals.sets;
      bests.maxWeightKg = Math.max(bests.maxWeightKg, totals.maxWeightKg);
      bests.oneRepMaxKg = Math.max(bests.oneRepMaxKg, totals.oneRepMaxKg);
    }
  }
  return contests.map(({ now, before }) => recordOf(now, before, unit));
};
