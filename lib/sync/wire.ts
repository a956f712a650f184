import { COLLECTIONS } from "@/contract/records";
import type { PullAnswer, PushItem } from "@/contract/sync";

import type { StoredDoc } from "../store/docs";

export const toPushItem = ({
  collection,
  id,
  deleted,
  updatedAt,
  mark: _mark,
  ...payload
}: StoredDoc): PushItem =>
  ({
    collection,
    docId: id,
    op: deleted ? "delete" : "upsert",
    payload,
    updatedAt: new Date(updatedAt).toISOString(),
  }) as PushItem;

export const fromPulled = (records: PullAnswer["records"]): StoredDoc[] =>
  COLLECTIONS.flatMap((collection) =>
    (records[collection] ?? []).map(({ userId: _userId, ...record }) => {
      const doc = {
        ...record,
        collection,
        updatedAt: Date.parse(record.updatedAt),
        mark: "synced",
      } as StoredDoc;
      // Sets sort by this text, so every spelling of an instant becomes one.
      if (doc.collection === "sets")
        doc.createdAt = new Date(doc.createdAt).toISOString();
      return doc;
    }),
  );
