import * as z from "zod";

import {
  type Collection,
  instantSchema,
  type Payloads,
  payloadSchemas,
} from "./records";

export type PushItem<C extends Collection = Collection> = {
  [K in C]: {
    collection: K;
    docId: string;
    op: "upsert" | "delete";
    payload: Payloads[K];
    updatedAt: string;
  };
}[C];

export const pushAnswerSchema = z.object({ accepted: z.array(z.string()) });
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

const envelope = {
  id: z.string(),
  userId: z.string(),
  updatedAt: instantSchema,
  deleted: z.boolean(),
};

export const pullAnswerSchema = z.object({
  records: z
    .object({
      sets: payloadSchemas.sets.extend(envelope).array(),
      weights: payloadSchemas.weights.extend(envelope).array(),
      exercises: payloadSchemas.exercises.extend(envelope).array(),
      exercisePrefs: payloadSchemas.exercisePrefs.extend(envelope).array(),
      notes: payloadSchemas.notes.extend(envelope).array(),
      dayOrders: payloadSchemas.dayOrders.extend(envelope).array(),
      settings: payloadSchemas.settings.extend(envelope).array(),
    } satisfies Record<Collection, z.ZodType>)
    .partial(),
  cursor: instantSchema,
  more: z.boolean(),
});
export type PullAnswer = z.infer<typeof pullAnswerSchema>;
