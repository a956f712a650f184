import { TEXT } from "@/constants/texts";
import type { BodyPart, Settings, Unit } from "@/contract/records";

import { formatDate, weekOf } from "../dates";
import type { Day } from "../day";
import { formatLoad, formatMeasure, formatNumber } from "../format";
import type { History } from "../history";
import { type Lift, type Totals, totalsOf } from "../set-math";
import { streakAsOf, trainedOn } from "../streaks";
import { shownTenths } from "../units";
import { type RecordKind, recordsOf } from "./records";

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
  date: string;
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

/** The heaviest set, and of equally heavy ones the longest. */
const bestOf = (lifts: readonly Lift[], unit: Unit): Lift =>
  lifts.reduce((best, lift) => {
    const gain =
      shownTenths(lift.weightKg, unit) - shownTenths(best.weightKg, unit);
    return (gain || lift.reps - best.reps) > 0 ? lift : best;
  });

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

const exercisesOf = (
  day: Day,
  history: History,
  unit: Unit,
): ExerciseContent[] => {
  const records = recordsOf(day, history, unit);
  return day.sessions.map(({ exercise, sets }, index) => ({
    name: exercise.name,
    bodyPart: exercise.bodyPart,
    runs: runsOf(sets, unit),
    sets: sets.length,
    best: bestOf(sets, unit),
    total: amountOf(totalsOf(sets), unit),
    record: records[index],
  }));
};

/** Everything is as of the day itself, so later training never changes its image. */
export const imageContent = (
  day: Day,
  history: History,
  { unit, weekStart, hideWeight }: Settings & { hideWeight: boolean },
): ImageContent => ({
  date: formatDate(day.date, "full"),
  unit,
  total: amountOf(day.totals, unit),
  sets: day.totals.sets,
  streak: streakAsOf(history, day.date),
  week: weekOf(day.date, weekStart).map((each) => ({
    initial: formatDate(each, "weekday").charAt(0),
    trained: each <= day.date && trainedOn(history, each),
    current: each === day.date,
  })),
  bodyWeight:
    hideWeight || day.bodyWeightKg === null
      ? undefined
      : `${formatMeasure(day.bodyWeightKg, unit)} ${unit}`,
  exercises: exercisesOf(day, history, unit),
});
