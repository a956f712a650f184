import * as z from "zod";

import {
  BODY_WEIGHT_KG,
  characterCount,
  EXERCISE_NAME_LENGTH,
  isWithin,
  type Limit,
  NOTE_LENGTH,
  REPS,
  SET_WEIGHT_KG,
} from "./limits";

export const BODY_PARTS = [
  "chest",
  "back",
  "legs",
  "shoulders",
  "arms",
  "core",
  "other",
] as const;
export type BodyPart = (typeof BODY_PARTS)[number];

const numberWithin = ({ min, max }: Limit): z.ZodNumber =>
  z.number().min(min).max(max);

const textWithin = (limit: Limit): z.ZodString =>
  z.string().refine((text) => isWithin(characterCount(text), limit), {
    error: `Expected ${limit.min} to ${limit.max} characters`,
  });

export const instantSchema = z.iso.datetime({ offset: true });
const date = z.iso.date();
const exerciseId = z.string().regex(/^[\w-]{1,64}$/);

export const payloadSchemas = {
  sets: z.object({
    date,
    exerciseId,
    weightKg: numberWithin(SET_WEIGHT_KG),
    reps: numberWithin(REPS).int(),
    order: z.int(),
    createdAt: instantSchema,
  }),
  weights: z.object({ date, weightKg: numberWithin(BODY_WEIGHT_KG) }),
  exercises: z.object({
    name: textWithin(EXERCISE_NAME_LENGTH).regex(/\S/, {
      error: "Expected a name that is not blank",
    }),
    bodyPart: z.enum(BODY_PARTS),
  }),
  exercisePrefs: z.object({
    exerciseId,
    sortIndex: z.int(),
    hidden: z.boolean(),
  }),
  notes: z.object({ date, exerciseId, text: textWithin(NOTE_LENGTH) }),
  dayOrders: z.object({ date, exerciseIds: z.array(exerciseId).max(1000) }),
  settings: z.object({
    unit: z.enum(["kg", "lb"]),
    weekStart: z.literal([0, 1]),
  }),
};

export type Collection = keyof typeof payloadSchemas;
export const COLLECTIONS = Object.keys(payloadSchemas) as Collection[];

export type Payloads = {
  [C in Collection]: z.infer<(typeof payloadSchemas)[C]>;
};

export type Settings = Payloads["settings"];
export type Unit = Settings["unit"];
/** 0 is Sunday and 1 is Monday. */
export type WeekStart = Settings["weekStart"];

export const DEFAULT_SETTINGS: Settings = { unit: "kg", weekStart: 1 };
