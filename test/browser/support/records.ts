import { randomUUID } from "node:crypto";

import { format, subDays } from "date-fns";

import { dayOrderId, noteId, SETTINGS_ID, weightId } from "@/contract/doc-ids";
import {
  type BodyPart,
  type Collection,
  DEFAULT_SETTINGS,
  type Payloads,
  type Settings,
} from "@/contract/records";
import type { PushItem } from "@/contract/sync";

/** The date, as YYYY-MM-DD, that many days before today on this machine. */
export const daysAgo = (days: number) =>
  format(subDays(new Date(), days), "yyyy-MM-dd");

// Records sort in the order they were built, and any edit in the app is later.
let clock = Date.UTC(2020, 0, 1);
const nextInstant = () => new Date(++clock).toISOString();

const upsert = <C extends Collection>(
  collection: C,
  docId: string,
  payload: Payloads[C],
) =>
  ({
    collection,
    docId,
    op: "upsert",
    payload,
    updatedAt: nextInstant(),
  }) as PushItem<C>;

/** Bench Press, 60 kg × 10, today, unless told otherwise. */
export const aSet = (fields: Partial<Payloads["sets"]> = {}) =>
  upsert("sets", randomUUID(), {
    date: daysAgo(0),
    exerciseId: "lib-bench-press",
    weightKg: 60,
    reps: 10,
    order: 0,
    createdAt: nextInstant(),
    ...fields,
  });

/** A weight's id holds the user's, so it is finished when it is pushed. */
export const aWeight =
  (weightKg: number, date = daysAgo(0)) =>
  (userId: string) =>
    upsert("weights", weightId(userId, date), { date, weightKg });

/** Its `docId` is the `exerciseId` for sets and notes. */
export const anExercise = (name: string, bodyPart: BodyPart = "other") =>
  upsert("exercises", randomUUID(), { name, bodyPart });

export const aNote = (
  text: string,
  { date = daysAgo(0), exerciseId = "lib-bench-press" } = {},
) => upsert("notes", noteId(date, exerciseId), { date, exerciseId, text });

export const aDayOrder = (exerciseIds: string[], date = daysAgo(0)) =>
  upsert("dayOrders", dayOrderId(date), { date, exerciseIds });

export const someSettings = (settings: Partial<Settings>) =>
  upsert("settings", SETTINGS_ID, { ...DEFAULT_SETTINGS, ...settings });
