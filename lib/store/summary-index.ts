import * as z from "zod";

import { compareText, groupBy } from "../collections";
import { type DateKey, monthOf } from "../dates";
import { type History, indexFrom, summaryOn } from "../history";
import { dateOfBucket } from "./buckets";
import { type DaySummary, hasRecords } from "./day-summary";
import { seal, unseal } from "./envelope";
import type { Shelf } from "./key-value";
import { decodeSummaries, encodeSummaries } from "./summary-codec";

const JOURNAL = "journal";
const MONTH_PREFIX = "m/";
const journalSchema = z.string().array();

export const isIndexName = (name: string): boolean =>
  name.startsWith(MONTH_PREFIX);

/**
 * Every day's summary, stored by month. A date enters the journal before its
 * records change and leaves after its month is written, so after a kill the
 * journal names exactly the summaries that cannot be trusted.
 */
export class SummaryIndex {
  history: History = [];
  /** Dates whose summary in memory may be ahead of the stored month. */
  private readonly unwritten = new Set<DateKey>();
  private readonly shelf: Shelf;

  constructor(shelf: Shelf) {
    this.shelf = shelf;
  }

  get backlog(): number {
    return this.unwritten.size;
  }

  /**
   * Loads the trusted summaries. `stale` dates must be summarized anew, and
   * `lost` says that a summarized day's records have vanished.
   */
  async load(): Promise<{ stale: DateKey[]; lost: boolean }> {
    const names = await this.shelf.names();
    const months = await this.shelf.read(names.filter(isIndexName));
    const summaries = [...months.values()].flatMap(decodeSummaries);
    const stale = new Set(names.flatMap((name) => dateOfBucket(name) ?? []));
    const journal = new Set((await this.readJournal()) ?? stale);
    const lost = summaries
      .filter((day) => !stale.has(day.date) && hasRecords(day))
      .map(({ date }) => date);

    this.history = summaries
      .filter(({ date }) => !journal.has(date) && stale.delete(date))
      .sort((a, b) => compareText(a.date, b.date));

    for (const date of [...journal, ...stale, ...lost])
      this.unwritten.add(date);
    return { stale: [...stale], lost: lost.length > 0 };
  }

  /** Call before changing the records of these dates. */
  async announce(dates: readonly DateKey[]): Promise<void> {
    for (const date of dates) this.unwritten.add(date);
    const journal = await this.readJournal();
    // With no journal, the next launch trusts no summary at all.
    if (!journal) return;
    const added = dates.filter((date) => !journal.includes(date));
    if (added.length > 0)
      await this.shelf.write([[JOURNAL, seal([...journal, ...added])]]);
  }

  /** Keeps `history` the same object when the summary is not new. */
  put(summary: DaySummary): void {
    const known = summaryOn(this.history, summary.date);
    if (known && encodeSummaries([known]) === encodeSummaries([summary]))
      return;

    const history = this.history.slice();
    history.splice(indexFrom(history, summary.date), known ? 1 : 0, summary);
    this.history = history;
    this.unwritten.add(summary.date);
  }

  async flush(): Promise<void> {
    const byMonth = groupBy(
      this.unwritten,
      (date) => MONTH_PREFIX + monthOf(date),
    );
    const stored = await this.shelf.read([...byMonth.keys()]);
    await this.shelf.write(
      Array.from(byMonth, ([name, dates]) => [
        name,
        encodeSummaries([
          ...decodeSummaries(stored.get(name)).filter(
            ({ date }) => !dates.includes(date),
          ),
          ...dates.flatMap((date) => summaryOn(this.history, date) ?? []),
        ]),
      ]),
    );
    const left = ((await this.readJournal()) ?? []).filter(
      (date) => !this.unwritten.has(date),
    );
    await this.shelf.write([[JOURNAL, seal(left)]]);
    this.unwritten.clear();
  }

  private async readJournal(): Promise<DateKey[] | undefined> {
    return unseal(
      (await this.shelf.read([JOURNAL])).get(JOURNAL),
      journalSchema,
    );
  }
}
