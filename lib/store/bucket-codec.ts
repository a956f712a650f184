import * as z from "zod";

import { COLLECTIONS, payloadSchemas } from "@/contract/records";

import { groupBy } from "../collections";
import type { DateKey } from "../dates";
import { docsOf, type StoredDoc, SYNC_MARKS, type SyncMark } from "./docs";
import { seal, unseal } from "./envelope";

// Rows are tuples and leave out the bucket's date, since a browser allows
// about 5 MB. Sets, nearly all of the data, also share their exercise's id.

const packFlags = ({ mark, deleted }: StoredDoc): number =>
  SYNC_MARKS.indexOf(mark) * 2 + Number(deleted);

const unpackFlags = (flags: number): { mark: SyncMark; deleted: boolean } => ({
  mark: SYNC_MARKS[flags >> 1] ?? "pending",
  deleted: flags % 2 === 1,
});

const n = z.number();
const setRow = z.tuple([z.string(), n, n, n, n, n, n]);
const otherRow = z.tuple([
  z.enum(COLLECTIONS),
  z.string(),
  z.looseObject({}),
  n,
  n,
]);
const rowsSchema = z.tuple([
  z.tuple([z.string(), setRow.array()]).array(),
  otherRow.array(),
]);

const packSet = (set: StoredDoc<"sets">): z.infer<typeof setRow> => {
  const created = Date.parse(set.createdAt);
  return [
    set.id,
    set.weightKg,
    set.reps,
    set.order,
    created,
    set.updatedAt - created,
    packFlags(set),
  ];
};

const packOther = (doc: StoredDoc): z.infer<typeof otherRow> => {
  const {
    collection,
    id,
    updatedAt,
    deleted: _deleted,
    mark: _mark,
    ...payload
  } = doc;
  return [
    collection,
    id,
    { ...payload, date: undefined },
    updatedAt,
    packFlags(doc),
  ];
};

export const encodeBucket = (docs: readonly StoredDoc[]): string =>
  seal([
    Array.from(
      groupBy(docsOf(docs, "sets"), (set) => set.exerciseId),
      ([exerciseId, sets]) => [exerciseId, sets.map(packSet)],
    ),
    docs.filter((doc) => doc.collection !== "sets").map(packOther),
  ]);

/** Gives `undefined` when any part of the value is unreadable. */
export const decodeBucket = (
  text: string,
  date: DateKey = "",
): StoredDoc[] | undefined => {
  const rows = unseal(text, rowsSchema);
  if (!rows) return undefined;

  const docs: StoredDoc[] = [];
  for (const [exerciseId, sets] of rows[0]) {
    for (const [id, weightKg, reps, order, created, age, flags] of sets) {
      const createdAt: string | null = new Date(created).toJSON();
      if (!createdAt) return undefined;
      docs.push({
        collection: "sets",
        id,
        date,
        exerciseId,
        weightKg,
        reps,
        order,
        createdAt,
        updatedAt: created + age,
        ...unpackFlags(flags),
      });
    }
  }
  for (const [collection, id, fields, updatedAt, flags] of rows[1]) {
    const payload = payloadSchemas[collection].safeParse({
      ...fields,
      date,
    }).data;
    if (!payload) return undefined;
    docs.push({
      collection,
      id,
      ...payload,
      updatedAt,
      ...unpackFlags(flags),
    } as StoredDoc);
  }
  return docs;
};
