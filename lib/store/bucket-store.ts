import { groupBy } from "../collections";
import { summaryOn } from "../history";
import { decodeBucket, encodeBucket } from "./bucket-codec";
import { bucketOf, dateOfBucket, dayBucket, UNDATED_BUCKETS } from "./buckets";
import { hasRecords, summarizeDay } from "./day-summary";
import { type Doc, docKey, type StoredDoc } from "./docs";
import type { Shelf } from "./key-value";
import {
  NEVER_PULLED,
  PULL_STATE,
  type PullState,
  readPullState,
  writePullState,
} from "./pull-state";
import { isIndexName, SummaryIndex } from "./summary-index";

type Contents = { text: string | undefined; docs: readonly StoredDoc[] };

/** Gives the record to store for `incoming`, or `current` to leave it alone. */
type Resolve<T> = (
  incoming: T,
  current: StoredDoc | undefined,
) => StoredDoc | undefined;

const EMPTY: Contents = { text: undefined, docs: [] };

/**
 * One user's stored values, written in an order that survives a kill at any
 * point. Calls must not overlap.
 */
export class BucketStore {
  readonly index: SummaryIndex;
  pull: PullState = NEVER_PULLED;
  /** The buckets kept in memory: the undated ones, and the days that were opened. */
  private readonly held = new Map<string, Contents>();
  private readonly shelf: Shelf;

  constructor(shelf: Shelf) {
    this.shelf = shelf;
    this.index = new SummaryIndex(shelf);
  }

  async open(): Promise<void> {
    this.pull = await readPullState(this.shelf);
    const { stale, lost } = await this.index.load();
    if (lost) await this.noteDamage();
    await this.read(stale.map(dayBucket));
    await this.hold(UNDATED_BUCKETS);
  }

  /** A bucket's array stays the same object until its records change. */
  heldDocs(): Map<string, readonly StoredDoc[]> {
    return new Map(
      Array.from(this.held, ([bucket, { docs }]) => [bucket, docs]),
    );
  }

  async hold(buckets: readonly string[]): Promise<void> {
    for (const [bucket, contents] of await this.read(buckets))
      this.held.set(bucket, contents);
  }

  /** Always asks the storage, so that a second browser tab's records are never written over. */
  async read(buckets: readonly string[]): Promise<Map<string, Contents>> {
    const texts = await this.shelf.read(buckets);
    const found = new Map<string, Contents>();
    for (const bucket of buckets) {
      const text = texts.get(bucket);
      let contents = this.held.get(bucket);
      if (!contents || contents.text !== text) {
        contents = await this.decode(bucket, text);
        this.remember(bucket, contents);
      }
      found.set(bucket, contents);
    }
    return found;
  }

  async update<T extends Doc>(
    incoming: readonly T[],
    resolve: Resolve<T>,
  ): Promise<void> {
    const byBucket = groupBy(incoming, bucketOf);
    const changed: { bucket: string; text: string; docs: StoredDoc[] }[] = [];

    for (const [bucket, before] of await this.read([...byBucket.keys()])) {
      const byKey = new Map(before.docs.map((doc) => [docKey(doc), doc]));
      for (const doc of byBucket.get(bucket) ?? []) {
        const resolved = resolve(doc, byKey.get(docKey(doc)));
        if (resolved) byKey.set(docKey(doc), resolved);
      }
      const docs = [...byKey.values()];
      const text = encodeBucket(docs);
      if (docs.length > 0 && text !== before.text)
        changed.push({ bucket, text, docs });
    }

    await this.index.announce(
      changed.flatMap(({ bucket }) => dateOfBucket(bucket) ?? []),
    );
    await this.shelf.write(changed.map(({ bucket, text }) => [bucket, text]));
    for (const { bucket, ...contents } of changed)
      this.remember(bucket, contents);
  }

  async savePull(change: Partial<PullState>): Promise<void> {
    const pull = { ...this.pull, ...change };
    await writePullState(this.shelf, pull);
    this.pull = pull;
  }

  /** Whatever a kill leaves of the records is then pulled and summarized afresh. */
  async erase(): Promise<void> {
    const names = await this.shelf.names();
    await this.shelf.remove([PULL_STATE]);
    await this.shelf.remove(names.filter(isIndexName));
    await this.shelf.remove(names);
  }

  /** Sets an unreadable value aside, having first arranged to pull everything again. */
  private async decode(
    bucket: string,
    text: string | undefined,
  ): Promise<Contents> {
    const date = dateOfBucket(bucket);
    if (text === undefined) {
      if (date && hasRecords(summaryOn(this.index.history, date)))
        await this.noteDamage();
      return EMPTY;
    }
    const docs = decodeBucket(text, date);
    if (docs) return { text, docs };

    await this.noteDamage();
    await this.index.announce(date ? [date] : []);
    await this.shelf.write([[`aside/${bucket}/${Date.now()}`, text]]);
    await this.shelf.remove([bucket]);
    return EMPTY;
  }

  private noteDamage(): Promise<void> {
    return this.savePull({ cursor: undefined, damaged: true });
  }

  private remember(bucket: string, contents: Contents): void {
    if (this.held.has(bucket)) this.held.set(bucket, contents);

    const date = dateOfBucket(bucket);
    if (
      date &&
      (contents.docs.length > 0 || summaryOn(this.index.history, date))
    ) {
      this.index.put(summarizeDay(date, contents.docs));
    }
  }
}
