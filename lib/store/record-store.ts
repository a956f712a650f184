import type { User } from "@/contract/accounts";

import { groupBy } from "../collections";
import type { DateKey } from "../dates";
import { BucketStore } from "./bucket-store";
import { bucketOf, dayBucket, UNDATED_BUCKETS } from "./buckets";
import type { Doc, StoredDoc, SyncMark } from "./docs";
import { type KeyValue, openShelf } from "./key-value";
import { type Logbook, logbookReader } from "./logbook";

/** A user's change. `plan` runs with `dates` loaded and with no other write in between. */
export type Edit = {
  dates: readonly DateKey[];
  plan(logbook: Logbook, now: number): Doc[];
};

export type PulledPage = {
  since: string | undefined;
  docs: readonly StoredDoc[];
  cursor: string;
  more: boolean;
};

type Options = {
  storage: KeyValue;
  user: User;
  onChange?: (logbook: Logbook) => void;
  now?: () => number;
};

/** How many days launch may have to summarize again. Below it, a save writes its own day only. */
const MAX_BACKLOG = 7;

/** The device's working copy of one user's records, and their sync queue. */
export class RecordStore {
  private readonly buckets: BucketStore;
  private readonly options: Options;
  readonly logbook: () => Logbook;
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(options: Options) {
    this.options = options;
    this.buckets = new BucketStore(openShelf(options.storage, options.user.id));
    this.logbook = logbookReader(this.buckets, options.user);
  }

  static async open(options: Options): Promise<RecordStore> {
    const store = new RecordStore(options);
    await store.inTurn(() => store.buckets.open());
    // Launch does not wait for this. If it fails, the journal still names the same days.
    store.inTurn(() => store.buckets.index.flush()).catch(() => undefined);
    return store;
  }

  get cursor(): string | undefined {
    return this.buckets.pull.cursor;
  }

  loadDays(dates: readonly DateKey[]): Promise<void> {
    return this.inTurn(() => this.buckets.hold(dates.map(dayBucket)));
  }

  /** Resolves once the records and their pending marks are stored. */
  apply({ dates, plan }: Edit): Promise<void> {
    return this.inTurn(async () => {
      await this.buckets.hold(dates.map(dayBucket));
      const now = (this.options.now ?? Date.now)();
      // One bucket at a time, in the plan's order: a moved entry arrives before it leaves.
      for (const docs of groupBy(
        plan(this.logbook(), now),
        bucketOf,
      ).values()) {
        await this.buckets.update(docs, (doc, current) => ({
          ...doc,
          updatedAt: Math.max(now, (current?.updatedAt ?? 0) + 1),
          mark: "pending",
        }));
      }
    });
  }

  /** The head of the queue. Exercises go before the sets that name them. */
  pending(limit: number): Promise<StoredDoc[]> {
    return this.inTurn(async () => {
      const buckets = [...UNDATED_BUCKETS];
      let count = 0;
      for (const day of this.buckets.index.history) {
        if (day.pending > 0 && count < limit) buckets.push(dayBucket(day.date));
        count += day.pending;
      }
      return [...(await this.buckets.read(buckets)).values()]
        .flatMap(({ docs }) => docs.filter((doc) => doc.mark === "pending"))
        .slice(0, limit);
    });
  }

  /** Takes pushed records off the queue, except those edited since they were sent. */
  settle(
    sent: readonly StoredDoc[],
    mark: Exclude<SyncMark, "pending">,
  ): Promise<void> {
    return this.inTurn(async () => {
      await this.buckets.update(sent, (doc, current) =>
        current?.updatedAt === doc.updatedAt && current.mark === "pending"
          ? { ...current, mark }
          : current,
      );
      await this.catchUpIndex();
    });
  }

  merge({ since, docs, cursor, more }: PulledPage): Promise<void> {
    return this.inTurn(async () => {
      await this.buckets.update(docs, (doc, current) =>
        current && current.updatedAt > doc.updatedAt ? current : doc,
      );
      // A cursor that was reset while this page travelled stays reset.
      const { pull } = this.buckets;
      const complete = pull.complete || !more;
      if (
        pull.cursor === since &&
        (cursor !== since || complete !== pull.complete)
      ) {
        await this.buckets.savePull({ cursor, complete });
      }
      await this.catchUpIndex();
    });
  }

  /** For an account that was created a moment ago, and so has nothing to pull. */
  markComplete(): Promise<void> {
    return this.inTurn(() => this.buckets.savePull({ complete: true }));
  }

  acknowledgeDamage(): Promise<void> {
    return this.inTurn(async () => {
      // A lost day's old summary would raise the alarm again at the next launch.
      await this.buckets.index.flush();
      await this.buckets.savePull({ damaged: false });
    });
  }

  /** Waits for the writes under way and refuses later ones. */
  close(shouldErase: (logbook: Logbook) => boolean): Promise<void> {
    return this.inTurn(async () => {
      this.closed = true;
      if (shouldErase(this.logbook())) await this.buckets.erase();
    });
  }

  private async catchUpIndex(): Promise<void> {
    if (this.buckets.index.backlog > MAX_BACKLOG)
      await this.buckets.index.flush();
  }

  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = this.queue.then(async () => {
      if (this.closed) throw new Error("The record store is closed");
      try {
        return await task();
      } finally {
        this.options.onChange?.(this.logbook());
      }
    });
    this.queue = result.catch(() => undefined);
    return result;
  }
}
