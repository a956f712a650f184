import * as z from "zod";

import {
  dayOrderId,
  exercisePrefId,
  noteId,
  SETTINGS_ID,
  weightId,
} from "../../../contract/doc-ids";
import { MAX_PUSH_ITEMS } from "../../../contract/limits";
import {
  COLLECTIONS,
  instantSchema,
  payloadSchemas,
} from "../../../contract/records";
import type { PushItem } from "../../../contract/sync";
import { Refused } from "../refused";

const envelopeSchema = z.object({
  collection: z.enum(COLLECTIONS),
  docId: z.string(),
  op: z.enum(["upsert", "delete"]),
  payload: z.unknown(),
  updatedAt: instantSchema,
});
const namedSchema = envelopeSchema.pick({ docId: true }).catch({ docId: "" });

/** The one id that the payload can have, where it is not a UUID of the device's choice. */
const derivedId = (item: PushItem, userId: string): string | undefined => {
  switch (item.collection) {
    case "sets":
    case "exercises":
      return undefined;
    case "weights":
      return weightId(userId, item.payload.date);
    case "exercisePrefs":
      return exercisePrefId(item.payload.exerciseId);
    case "notes":
      return noteId(item.payload.date, item.payload.exerciseId);
    case "dayOrders":
      return dayOrderId(item.payload.date);
    case "settings":
      return SETTINGS_ID;
  }
};

const firstFault = ({ issues }: z.ZodError, within: string): string =>
  `${[within, ...(issues[0]?.path ?? [])].join(".")}: ${issues[0]?.message}`;

/** Gives the item without unknown fields, or the reason why it cannot be stored. */
const readItem = (raw: unknown, userId: string): PushItem | string => {
  const envelope = envelopeSchema.safeParse(raw);
  if (!envelope.success) return firstFault(envelope.error, "item");
  const payload = payloadSchemas[envelope.data.collection].safeParse(
    envelope.data.payload,
  );
  if (!payload.success) return firstFault(payload.error, "payload");

  const item = { ...envelope.data, payload: payload.data } as PushItem;
  const id = derivedId(item, userId);
  if (id ? item.docId !== id : !z.regexes.guid.test(item.docId)) {
    return `docId: Expected ${id ?? "a UUID"}`;
  }
  if (item.collection === "notes" && item.op === "delete") {
    item.payload.text = "";
  }
  return item;
};

/** Checks a push's body. One bad item refuses the whole push, naming every bad item. */
export const readPushItems = (body: unknown, userId: string): PushItem[] => {
  if (!Array.isArray(body)) {
    throw new Refused("invalid_request", "Send a JSON array of items.");
  }
  if (body.length > MAX_PUSH_ITEMS) {
    throw new Refused("too_large", `Send at most ${MAX_PUSH_ITEMS} items.`);
  }

  const items: PushItem[] = [];
  const rejected = [];
  for (const raw of body) {
    const result = readItem(raw, userId);
    if (typeof result === "string") {
      rejected.push({ docId: namedSchema.parse(raw).docId, reason: result });
    } else {
      items.push(result);
    }
  }
  if (rejected.length > 0) {
    throw new Refused(
      "invalid_items",
      "Some items are not valid, so none was stored.",
      { rejected },
    );
  }
  return items;
};
