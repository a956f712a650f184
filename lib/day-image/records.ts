import type { Unit } from "@/contract/records";

import type { Session } from "../day";
import { exerciseDays, type History, indexFrom } from "../history";
import { combineTotals, totalsOf } from "../set-math";
import { shownTenths } from "../units";

export type RecordKind = "weight" | "oneRepMax" | "both";

/** What the session beat, of all the exercise's earlier days. Figures are compared as they are shown. */
export const recordOf = (
  history: History,
  { date, exercise, sets }: Session,
  unit: Unit,
): RecordKind | undefined => {
  const earlier = history.slice(0, indexFrom(history, date));
  const before = combineTotals(exerciseDays(earlier, exercise));
  const now = totalsOf(sets);
  const beats = (figure: "maxWeightKg" | "oneRepMaxKg"): boolean =>
    shownTenths(now[figure], unit) > shownTenths(before[figure], unit);

  const weight = before.sets > 0 && beats("maxWeightKg");
  // A first estimate has nothing to beat, like a first day.
  const oneRepMax = before.oneRepMaxKg > 0 && beats("oneRepMaxKg");

  if (weight) return oneRepMax ? "both" : "weight";
  return oneRepMax ? "oneRepMax" : undefined;
};
