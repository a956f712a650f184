import type { PushItem } from "@/contract/sync";

export * from "../../browser/support/records";

/** What a pull must return for an item that won. */
export const asPulled = (item: PushItem, userId: string) => ({
  ...item.payload,
  id: item.docId,
  userId,
  updatedAt: item.updatedAt,
  deleted: item.op === "delete",
});

/** The same record, written `laterMs` after it. */
export const edited = (item, laterMs: number, fields = {}, op = "upsert") => ({
  ...item,
  op,
  payload: { ...item.payload, ...fields },
  updatedAt: new Date(Date.parse(item.updatedAt) + laterMs).toISOString(),
});

export const byId = (records) =>
  [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

export const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));
