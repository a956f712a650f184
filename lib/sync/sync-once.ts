import { MAX_PUSH_ITEMS } from "@/contract/limits";

import { type Backend, BackendError, failureOf } from "../api/backend";
import type { StoredDoc } from "../store/docs";
import type { RecordStore } from "../store/record-store";
import { fromPulled, toPushItem } from "./wire";

export type SyncLink = {
  store: RecordStore;
  backend: Pick<Backend, "push" | "pull">;
  token: string;
  onPulled?: (records: number) => void;
};

const pushBatch = async (
  link: SyncLink,
  batch: readonly StoredDoc[],
): Promise<void> => {
  const { store, backend, token } = link;
  try {
    const accepted = new Set(
      (await backend.push(token, batch.map(toPushItem))).accepted,
    );
    const handled = batch.filter((doc) => accepted.has(doc.id));
    // An answer that settles nothing must wait for the backoff like any failure.
    if (handled.length === 0) throw new BackendError();
    await store.settle(handled, "synced");
  } catch (error) {
    const { status, refusal } = failureOf(error);
    if (status === 413 && batch.length > 1) {
      const half = Math.ceil(batch.length / 2);
      await pushBatch(link, batch.slice(0, half));
      return pushBatch(link, batch.slice(half));
    }

    const named =
      refusal?.code === "invalid_items" ? refusal.rejected : undefined;
    const refused = batch.filter((doc) =>
      named?.some(({ docId }) => docId === doc.id),
    );
    if (refused.length === 0) throw error;
    for (const doc of refused)
      console.warn(`The server refused ${doc.collection}/${doc.id}`);
    await store.settle(refused, "rejected");
  }
};

const pushAll = async (link: SyncLink): Promise<void> => {
  while (link.store.logbook().pending > 0) {
    const batch = await link.store.pending(MAX_PUSH_ITEMS);
    if (batch.length === 0) return;
    await pushBatch(link, batch);
  }
};

const pullAll = async ({
  store,
  backend,
  token,
  onPulled,
}: SyncLink): Promise<void> => {
  for (;;) {
    const since = store.cursor;
    const { records, cursor, more } = await backend.pull(token, since);
    const docs = fromPulled(records);
    await store.merge({ since, docs, cursor, more });
    onPulled?.(docs.length);
    if (!more && store.cursor === cursor) return;
  }
};

/** Sends the whole queue, then takes all that is new. */
export const syncOnce = async (link: SyncLink): Promise<void> => {
  try {
    await pushAll(link);
  } catch (error) {
    // A proxy that keeps refusing one push must not keep other devices' records away.
    const { status, refusal } = failureOf(error);
    if (status && status < 500 && !refusal) await pullAll(link);
    throw error;
  }
  await pullAll(link);
};
