import { buildDay } from "@/lib/day";
import { addSets } from "@/lib/edits/sets";
import type { KeyValue } from "@/lib/store/key-value";
import { RecordStore } from "@/lib/store/record-store";

export const USER = {
  id: "user-1",
  email: "lifter@example.com",
  unit: "kg",
  weekStart: 1,
  createdAt: "2026-01-01T00:00:00.000Z",
} as const;

export class Killed extends Error {}

/** Storage whose batches are not atomic, and which can die between any two writes. */
export class MemoryStorage implements KeyValue {
  values: Map<string, string>;
  writesLeft = Infinity;
  written = 0;
  readKeys: string[] = [];

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    this.readKeys.push(...keys);
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(pairs: [string, string][]) {
    for (const [key, text] of pairs.toReversed()) {
      if (this.writesLeft-- <= 0) throw new Killed();
      this.values.set(key, text);
      this.written += text.length;
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      if (this.writesLeft-- <= 0) throw new Killed();
      this.values.delete(key);
    }
  }

  keyEnding(end: string) {
    return [...this.values.keys()].find((key) => key.endsWith(end))!;
  }
}

export const openStore = async (
  storage = new MemoryStorage(),
  options = {},
) => {
  const store = await RecordStore.open({ storage, user: USER, ...options });
  // Lets the housekeeping that follows a launch finish.
  await store.loadDays([]);
  return store;
};

export const slot = (
  store: RecordStore,
  date: string,
  exerciseId = "lib-bench-press",
) => ({
  date,
  exercise: store.logbook().catalog.get(exerciseId),
});

export const logSets = (
  store: RecordStore,
  date: string,
  {
    weightKg = 60,
    reps = 10,
    count = 1,
    exerciseId = "lib-bench-press",
    note = undefined,
  } = {},
) =>
  store.apply(
    addSets(slot(store, date, exerciseId), { weightKg, reps }, count, note),
  );

export const dayOf = async (store: RecordStore, date: string) => {
  await store.loadDays([date]);
  const { docsOn, catalog } = store.logbook();
  return buildDay(date, docsOn(date)!, catalog);
};

export const setsOf = async (store: RecordStore, date: string) =>
  (await dayOf(store, date)).sessions.flatMap(({ sets }) => sets);
