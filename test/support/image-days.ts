import type { BodyPart, Unit } from "@/contract/records";
import type { Day } from "@/lib/day";
import { imageContent } from "@/lib/day-image/content";
import { totalsOf } from "@/lib/set-math";

export type Training = {
  name?: string;
  bodyPart?: BodyPart;
  sets: (readonly [weightKg: number, reps: number])[];
};

const dayOf = (
  date: string,
  trainings: Training[],
  bodyWeightKg: number | null,
) => {
  const sessions = trainings.map(
    ({ name = "Bench Press", bodyPart = "chest", sets }) => ({
      date,
      exercise: { id: name, ids: [name], name, bodyPart },
      sets: sets.map(([weightKg, reps]) => ({ weightKg, reps })),
      note: "A private note",
    }),
  );
  return {
    date,
    sessions,
    totals: totalsOf(sessions.flatMap(({ sets }) => sets)),
    exercises: sessions.map(({ exercise, sets }) => ({
      exerciseId: exercise.id,
      ...totalsOf(sets),
    })),
    bodyWeightKg,
    pending: 0,
    rejected: 0,
  };
};

/** The content of one date's image, the last unless told otherwise, in a log that is given oldest first. */
export const contentOf = (
  log: Record<string, Training[]>,
  {
    date = Object.keys(log).at(-1),
    unit = "kg" as Unit,
    weekStart = 1 as 0 | 1,
    bodyWeightKg = null as number | null,
    hideWeight = false,
  } = {},
) => {
  const history = Object.entries(log).map(([each, trainings]) =>
    dayOf(each, trainings, bodyWeightKg),
  );
  const day = history.find((each) => each.date === date) as unknown as Day;
  return imageContent(day, history, { unit, weekStart, hideWeight });
};

export const HARD_NAMES = [
  "Single-Arm Half-Kneeling Landmine Press!",
  "W".repeat(40),
  "インクラインダンベルベンチプレス（ゆっくり）",
  "ضغط الصدر بالبار على مقعد مائل",
  "💪🔥 Leg day 🏋️‍♀️🇯🇵",
  "<b>& Curl",
  "Жим лёжа Đẩy ngực (j/B)",
];
