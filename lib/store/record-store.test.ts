import { sampleHistory } from "@/dev/histories";
import {
  logSets,
  MemoryStorage,
  openStore,
  setsOf,
  USER,
} from "@/test/support/memory-device";

import { changeSettings } from "../edits/settings";
import { markWeightDeleted, saveWeight } from "../edits/weights";

const DATE = "2026-05-05";
const CURSOR = "2026-05-05T10:00:00.000Z";

const volumes = (store) =>
  store.logbook().history.map(({ date, totals }) => [date, totals.volumeKg]);
const isDayKey = (key) => key.includes("/d/");

let storage;
beforeEach(() => {
  storage = new MemoryStorage();
});

test("a restart finds the records and the queue", async () => {
  const before = await openStore(storage);
  await logSets(before, DATE, { count: 3 });
  await before.apply(changeSettings({ unit: "lb" }));

  const after = await openStore(storage);
  expect(volumes(after)).toEqual([[DATE, 1800]]);
  expect(after.logbook()).toMatchObject({
    pending: 4,
    unit: "lb",
    weekStart: 1,
  });
});

test("another user on the device sees and sends none of it", async () => {
  await logSets(await openStore(storage), DATE);
  const other = await openStore(storage, { user: { ...USER, id: "user" } });
  expect([volumes(other), await other.pending(10)]).toEqual([[], []]);

  await other.close(() => true);
  expect(volumes(await openStore(storage))).toEqual([[DATE, 600]]);
});

test("a failed write shows nothing as saved, and the next one works", async () => {
  const store = await openStore(storage);
  await logSets(store, DATE);
  storage.writesLeft = 0;
  await expect(logSets(store, DATE)).rejects.toThrow();
  expect(volumes(store)).toEqual([[DATE, 600]]);

  storage.writesLeft = Infinity;
  await logSets(store, DATE);
  expect(volumes(store)).toEqual([[DATE, 1200]]);
});

test("a full device still opens", async () => {
  await logSets(await openStore(storage), DATE);
  storage.writesLeft = 0;
  expect(volumes(await openStore(storage))).toEqual([[DATE, 600]]);
});

test("each change is later than the last, even as the clock runs backwards", async () => {
  let clock = 5000;
  const store = await openStore(storage, { now: () => (clock -= 1000) });
  await store.apply(saveWeight({ date: DATE, weightKg: 70 }));
  await store.apply(markWeightDeleted(DATE, true));
  await store.apply(saveWeight({ date: DATE, weightKg: 71 }));
  expect(await store.pending(10)).toMatchObject([
    { weightKg: 71, deleted: false, updatedAt: 4002 },
  ]);
});

test("two browser tabs do not write over each other", async () => {
  const tabs = [await openStore(storage), await openStore(storage)];
  for (const tab of [...tabs, ...tabs]) await logSets(tab, DATE);
  expect(volumes(await openStore(storage))).toEqual([[DATE, 2400]]);
});

test("closing erases everything, and a late pull cannot bring it back", async () => {
  const store = await openStore(storage);
  await logSets(store, DATE);
  const docs = await store.pending(10);
  await store.close(() => true);

  await expect(
    store.merge({ since: undefined, docs, cursor: CURSOR, more: false }),
  ).rejects.toThrow();
  expect(storage.values.size).toBe(0);
});

test.each(["while open", "while closed"])(
  "a day that vanishes %s is reported once, and pulled again",
  async (when) => {
    const first = await openStore(storage);
    await logSets(first, DATE);
    await first.merge({
      since: undefined,
      docs: [],
      cursor: CURSOR,
      more: false,
    });
    const running = await openStore(storage);
    storage.values.delete(storage.keyEnding(DATE));

    const store = when === "while open" ? running : await openStore(storage);
    await store.loadDays([DATE]);
    expect([store.cursor, store.logbook().damaged]).toEqual([undefined, true]);
    await store.acknowledgeDamage();
    expect((await openStore(storage)).logbook().damaged).toBe(false);
  },
);

describe.each([
  "",
  "{",
  "null",
  '{"v":1,"data":[1,2]}',
  '{"v":2,"data":[[],[]]}',
])("the unreadable value %j", (garbage) => {
  beforeEach(async () => {
    const store = await openStore(storage);
    await logSets(store, "2026-04-01");
    await logSets(store, DATE, { count: 2 });
    await store.merge({
      since: undefined,
      docs: [],
      cursor: CURSOR,
      more: false,
    });
    await openStore(storage);
  });

  test("as a day is set aside, reported, and pulled again from the beginning", async () => {
    storage.values.set(storage.keyEnding(DATE), garbage);
    await logSets(await openStore(storage), DATE, { reps: 1 });

    const store = await openStore(storage);
    expect(
      [...storage.values]
        .filter(([key]) => key.includes("/aside/"))
        .map(([, text]) => text),
    ).toEqual([garbage]);
    expect([store.cursor, store.logbook().damaged]).toEqual([undefined, true]);
    expect(volumes(store)).toEqual([
      ["2026-04-01", 600],
      [DATE, 60],
    ]);
  });

  test.each(["m/2026-05", "journal"])(
    "as %s is rebuilt from the records",
    async (name) => {
      storage.values.set(storage.keyEnding(name), garbage);
      const store = await openStore(storage);
      expect(volumes(store)).toEqual([
        ["2026-04-01", 600],
        [DATE, 1200],
      ]);
      expect([
        store.cursor,
        store.logbook().damaged,
        store.logbook().pending,
      ]).toEqual([CURSOR, false, 3]);
    },
  );

  test("found while a page travels keeps the cursor at the beginning", async () => {
    const store = await openStore(storage);
    storage.values.set(storage.keyEnding(DATE), garbage);
    await store.loadDays([DATE]);
    await store.merge({
      since: CURSOR,
      docs: [],
      cursor: "2026-05-06T00:00:00.000Z",
      more: false,
    });
    expect(store.cursor).toBeUndefined();
  });
});

test.each(["typical", "short-days", "huge-days", "many-exercises"])(
  "with 40,000 sets of a %s history, launch reads no sets and a save writes under 50 KB",
  async (shape) => {
    const docs = sampleHistory({
      userId: USER.id,
      sets: 40_000,
      shape,
      endDate: DATE,
      seed: 1,
    }).map((item) => ({
      ...item.payload,
      collection: item.collection,
      id: item.docId,
      deleted: item.op === "delete",
      updatedAt: Date.parse(item.updatedAt),
      mark: "synced",
    }));
    await (
      await openStore(storage)
    ).merge({ since: undefined, docs, cursor: CURSOR, more: false });

    storage.readKeys = [];
    const store = await openStore(storage);
    expect(storage.readKeys.filter(isDayKey)).toEqual([]);
    expect(
      store.logbook().history.reduce((sum, day) => sum + day.totals.sets, 0),
    ).toBe(40_000);

    const before = (await setsOf(store, DATE)).length;
    storage.written = 0;
    await logSets(store, DATE);
    expect(await setsOf(store, DATE)).toHaveLength(before + 1);
    expect(storage.written).toBeLessThan(50_000);
    expect(
      Math.max(...[...storage.values.values()].map(({ length }) => length)),
    ).toBeLessThan(50_000);
  },
);
