import { TEXT } from "@/constants/texts";
import type { BodyPart, Settings, Unit } from "@/contract/records";

import { type DateKey, formatDate, weekOf } from "../dates";
import type { Day } from "../day";
import { formatLoad, formatMeasure, formatNumber } from "../format";
import type { History } from "../history";
import { type Lift, type Totals, totalsOf } from "../set-math";
import { streakAsOf, trainedOn } from "../streaks";
import { shownTenths } from "../units";
import { type RecordKind, recordOf } from "./records";

/** Equal sets in a row. */
export type SetRun = Lift & { count: number };
export type Amount = { caption: string; value: string; unit: string };
export type WeekDay = { initial: string; trained: boolean; current: boolean };

export type ExerciseContent = {
  name: string;
  bodyPart: BodyPart;
  runs: readonly SetRun[];
  sets: number;
  best: Lift;
  total: Amount;
  record: RecordKind | undefined;
};

/** All that the image may say. Notes and the account are absent, so no layout can leak them. */
export type ImageContent = {
  date: DateKey;
  unit: Unit;
  total: Amount;
  sets: number;
  streak: number;
  week: readonly WeekDay[];
  bodyWeight: string | undefined;
  exercises: readonly ExerciseContent[];
};

const runsOf = (lifts: readonly Lift[], unit: Unit): SetRun[] => {
  const runs: SetRun[] = [];
  for (const { weightKg, reps } of lifts) {
    const last = runs.at(-1);
    const repeats =
      last?.reps === reps &&
      shownTenths(last.weightKg, unit) === shownTenths(weightKg, unit);
    if (repeats) last.count++;
    else runs.push({ weightKg, reps, count: 1 });
  }
  return runs;
};

const heavier = (a: Lift, b: Lift): Lift =>
  (b.weightKg - a.weightKg || b.reps - a.reps) > 0 ? b : a;

const amountOf = ({ volumeKg, reps }: Totals, unit: Unit): Amount =>
  volumeKg > 0
    ? {
        caption: TEXT.dayImage.totalVolume,
        value: formatLoad(volumeKg, unit),
        unit,
      }
    : {
        caption: TEXT.dayImage.totalReps,
        value: formatNumber(reps),
        unit: TEXT.dayImage.repsUnit(reps),
      };

/** Everything is as of the day itself, so later training never changes its image. */
export const imageContent = (
  { date, sessions, totals, bodyWeightKg }: Day,
  history: History,
  { unit, weekStart, hideWeight }: Settings & { hideWeight: boolean },
): ImageContent => ({
  date,
  unit,
  total: amountOf(totals, unit),
  sets: totals.sets,
  streak: streakAsOf(history, date),
  week: weekOf(date, weekStart).map((each) => ({
    initial: formatDate(each, "weekday").charAt(0),
    trained: each <= date && trainedOn(history, each),
    current: each === date,
  })),
  bodyWeight:
    hideWeight || bodyWeightKg === null
      ? undefined
      : `${formatMeasure(bodyWeightKg, unit)} ${unit}`,
  exercises: sessions.map((session) => {
    const runs = runsOf(session.sets, unit);
    return {
      name: session.exercise.name,
      bodyPart: session.exercise.bodyPart,
      runs,
      sets: session.sets.length,
      best: runs.reduce<Lift>(heavier, { weightKg: 0, reps: 0 }),
      total: amountOf(totalsOf(session.sets), unit),
      record: recordOf(history, session, unit),
    };
  }),
});
