import type { Collection, Payloads } from "@/contract/records";

/** A record's content: its payload, and whether it is deleted. */
export type Doc<C extends Collection = Collection> = {
  [K in C]: { collection: K; id: string; deleted: boolean } & Payloads[K];
}[C];

/** `pending` records are the sync queue. `rejected` ones were refused by the server and stay here. */
export const SYNC_MARKS = ["synced", "pending", "rejected"] as const;
export type SyncMark = (typeof SYNC_MARKS)[number];

export type StoredDoc<C extends Collection = Collection> = Doc<C> & {
  /** Milliseconds since the epoch. */
  updatedAt: number;
  mark: SyncMark;
};

export type Unsent = { pending: number; rejected: number };

export const docsOf = <C extends Collection>(
  docs: readonly StoredDoc[],
  collection: C,
): StoredDoc<C>[] =>
  docs.filter(
    (doc): doc is StoredDoc & StoredDoc<C> => doc.collection === collection,
  );

export const liveDocsOf = <C extends Collection>(
  docs: readonly StoredDoc[],
  collection: C,
): StoredDoc<C>[] => docsOf(docs, collection).filter((doc) => !doc.deleted);

export const docKey = (doc: Doc): string => `${doc.collection}/${doc.id}`;

export const countUnsent = (docs: readonly StoredDoc[]): Unsent => ({
  pending: docs.filter((doc) => doc.mark === "pending").length,
  rejected: docs.filter((doc) => doc.mark === "rejected").length,
});
