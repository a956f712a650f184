import { formatISO, parseISO, subDays } from "date-fns";

import { noteId, weightId } from "@/contract/doc-ids";
import { MAX_PUSH_ITEMS } from "@/contract/limits";
import type { Collection, Payloads } from "@/contract/records";
import type { PushItem } from "@/contract/sync";

import { hugeDays, manyExercises, shortDays } from "./extremes";
import type { PlannedLift } from "./plan";
import { createRandom, type Random } from "./random";
import { typical } from "./typical";

const PLANNERS = {
  typical,
  "short-days": shortDays,
  "huge-days": hugeDays,
  "many-exercises": manyExercises,
};

export type HistoryShape = keyof typeof PLANNERS;
export const HISTORY_SHAPES = Object.keys(PLANNERS) as HistoryShape[];

export type HistoryOptions = {
  userId: string;
  sets: number;
  shape?: HistoryShape;
  /** The last training day, as YYYY-MM-DD. */
  endDate: string;
  seed?: number;
};

// Counted from the moment at which the date begins in the earliest time zone, so
// that whatever is logged or edited on `endDate`, anywhere, is later than the sample.
const instantOn = (date: string, step: number = 0): string =>
  new Date(Date.parse(`${date}T00:00:00+14:00`) + step).toISOString();

const upsert = <C extends Collection>(
  collection: C,
  docId: string,
  payload: Payloads[C],
  updatedAt: string,
): PushItem<C> => ({ collection, docId, op: "upsert", payload, updatedAt });

const trainingItems = (
  date: string,
  lifts: PlannedLift[],
  random: Random,
): PushItem[] => {
  const items: PushItem[] = [];
  for (const { exerciseId, sets, note } of lifts) {
    sets.forEach((set, order) => {
      const createdAt = instantOn(date, items.length);
      const payload = { date, exerciseId, ...set, order, createdAt };
      items.push(upsert("sets", random.uuid(), payload, createdAt));
    });
    if (note) {
      const payload = { date, exerciseId, text: note };
      const id = noteId(date, exerciseId);
      items.push(upsert("notes", id, payload, instantOn(date)));
    }
  }
  return items;
};

/** Slow bulks and cuts that end on a cut, under the scale's daily noise. */
const bodyWeightKg = (daysAgo: number, random: Random): number => {
  const trend = 74 + 4 * Math.exp(-daysAgo / 2500);
  const phase = 2.4 * Math.sin((daysAgo - 45) / 58);
  const noise = 0.4 * (random.next() - random.next());
  return Math.round((trend + phase + noise) * 10) / 10;
};

/** A made-up history, oldest first: exactly `sets` sets, and a body weight for each day that it spans. */
export const sampleHistory = ({
  userId,
  sets,
  shape = "typical",
  endDate,
  seed = 1,
}: HistoryOptions): PushItem[] => {
  const random = createRandom(seed);
  const { days, exercises } = PLANNERS[shape](sets, random);
  const liftsByDay = new Map(days.map((day) => [day.daysAgo, day.lifts]));
  const oldest = days.at(-1)?.daysAgo ?? -1;
  const dateOf = (daysAgo: number): string =>
    formatISO(subDays(parseISO(endDate), daysAgo), { representation: "date" });

  const items: PushItem[] = exercises.map(({ id, ...payload }) =>
    upsert("exercises", id, payload, instantOn(dateOf(oldest + 1))),
  );
  for (let daysAgo = oldest; daysAgo >= 0; daysAgo--) {
    const date = dateOf(daysAgo);
    const weight = { date, weightKg: bodyWeightKg(daysAgo, random) };
    items.push(
      upsert("weights", weightId(userId, date), weight, instantOn(date)),
      ...trainingItems(date, liftsByDay.get(daysAgo) ?? [], random),
    );
  }
  return items;
};

/** Splits items into the largest pushes that the server takes. */
export const inPushes = (items: PushItem[]): PushItem[][] =>
  Array.from({ length: Math.ceil(items.length / MAX_PUSH_ITEMS) }, (_, index) =>
    items.slice(index * MAX_PUSH_ITEMS, (index + 1) * MAX_PUSH_ITEMS),
  );
