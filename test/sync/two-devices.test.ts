import { BackendError } from "@/lib/api/backend";
import { defineExercise, deleteExercise } from "@/lib/edits/exercises";
import { markSetDeleted } from "@/lib/edits/sets";
import { changeSettings } from "@/lib/edits/settings";
import { saveWeight } from "@/lib/edits/weights";
import { countSets, weighIns } from "@/lib/history";
import { syncOnce } from "@/lib/sync/sync-once";

import {
  dayOf,
  logSets,
  MemoryStorage,
  openStore,
  setsOf,
} from "../support/memory-device";
import { openMemoryServer } from "../support/memory-server";

const DATE = "2026-05-05";

let server, a, b;
let clock = Date.parse("2026-05-05T09:00:00Z");

const openDevice = (storage?) =>
  openStore(storage, { user: server.user, now: () => (clock += 1000) });
const sync = (store, calls = {}) =>
  syncOnce({ store, token: "", backend: { ...server.backend, ...calls } });
const syncBoth = async () => {
  for (const store of [a, b, a]) await sync(store);
};
const refuse = (failure) => Promise.reject(new BackendError(failure));
const reps = async (store) =>
  (await setsOf(store, DATE)).map((set) => set.reps);

beforeAll(async () => {
  server = await openMemoryServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.clear();
  [a, b] = [await openDevice(), await openDevice()];
});

describe("two offline devices", () => {
  test("that each log a set end with both, in the same order", async () => {
    await logSets(b, DATE, { reps: 1 });
    await logSets(a, DATE, { reps: 2 });
    await syncBoth();
    expect([await reps(a), await reps(b)]).toEqual([
      [1, 2],
      [1, 2],
    ]);
  });

  test("keep a deleted set deleted", async () => {
    await logSets(a, DATE);
    await syncBoth();
    await a.apply(markSetDeleted((await setsOf(a, DATE))[0], true));
    await syncBoth();
    expect([await reps(a), await reps(b)]).toEqual([[], []]);
  });

  test("keep the later of two weights, whichever is pushed last", async () => {
    await b.apply(saveWeight({ date: DATE, weightKg: 70 }));
    await a.apply(saveWeight({ date: DATE, weightKg: 71 }));
    await syncBoth();
    for (const store of [a, b])
      expect(weighIns(store.logbook().history)).toEqual([
        { date: DATE, weightKg: 71 },
      ]);
  });

  test("settle a tie on the copy that reached the server first", async () => {
    const sameMoment = clock;
    await b.apply(saveWeight({ date: DATE, weightKg: 70 }));
    clock = sameMoment;
    await a.apply(saveWeight({ date: DATE, weightKg: 71 }));
    await syncBoth();
    for (const store of [a, b])
      expect(weighIns(store.logbook().history)).toEqual([
        { date: DATE, weightKg: 71 },
      ]);
  });

  test("that create one name show one exercise, with both histories and notes", async () => {
    for (const [store, exerciseId, name] of [
      [a, "id-a", "Sled Push"],
      [b, "id-b", "sled  push"],
    ]) {
      await store.apply(
        defineExercise([exerciseId], { name, bodyPart: "legs" }),
      );
      await logSets(store, DATE, { exerciseId, note: exerciseId });
    }
    await syncBoth();
    for (const store of [a, b]) {
      const { catalog, history } = store.logbook();
      expect(catalog.all.filter(({ isCustom }) => isCustom)).toMatchObject([
        { name: "Sled Push" },
      ]);
      expect(countSets(history, catalog.get("id-b"))).toBe(2);
      expect((await dayOf(store, DATE)).sessions).toMatchObject([
        { note: "id-a\nid-b" },
      ]);
    }
  });

  test("keep an exercise that one deleted while the other used it", async () => {
    await a.apply(
      defineExercise(["own"], { name: "Sled Push", bodyPart: "legs" }),
    );
    await syncBoth();
    await logSets(b, DATE, { exerciseId: "own" });
    await a.apply(deleteExercise(a.logbook().catalog.get("own")));
    expect(a.logbook().catalog.named("Sled Push")).toBeUndefined();

    await syncBoth();
    for (const store of [a, b])
      expect(store.logbook().catalog.named("Sled Push").id).toBe("own");
  });

  test("never let default settings replace chosen ones", async () => {
    await b.apply(changeSettings({ unit: "lb" }));
    await syncBoth();
    expect([a.logbook().unit, b.logbook().unit]).toEqual(["lb", "lb"]);
  });
});

describe("the queue", () => {
  test("repeats a push whose answer was lost, without a duplicate", async () => {
    await logSets(a, DATE);
    await expect(
      sync(a, {
        push: (...call) => server.backend.push(...call).then(() => refuse({})),
      }),
    ).rejects.toThrow();
    expect(a.logbook().pending).toBe(1);
    await syncBoth();
    expect([await reps(b), a.logbook().pending]).toEqual([[10], 0]);
  });

  test("keeps an edit made during a push", async () => {
    await a.apply(saveWeight({ date: DATE, weightKg: 70 }));
    const push = jest
      .fn(server.backend.push)
      .mockImplementationOnce(async (...call) => {
        await a.apply(saveWeight({ date: DATE, weightKg: 71 }));
        return server.backend.push(...call);
      });
    await sync(a, { push });
    await sync(b);
    expect(weighIns(b.logbook().history)).toMatchObject([{ weightKg: 71 }]);
  });

  test.each([400, 401, 408, 413, 429, 500])(
    "drops nothing on a bare %d",
    async (status) => {
      await logSets(a, DATE);
      await expect(
        sync(a, { push: () => refuse({ status }) }),
      ).rejects.toThrow();
      expect(a.logbook()).toMatchObject({ pending: 1, rejected: 0 });
    },
  );

  test("splits a push that is too large", async () => {
    await logSets(a, DATE, { count: 7 });
    await sync(a, {
      push: (token, items) =>
        items.length > 2
          ? refuse({ status: 413 })
          : server.backend.push(token, items),
    });
    await sync(b);
    expect(await reps(b)).toHaveLength(7);
  });

  test("drops only what the server names, keeps it on the device, and logs no payload", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    for (const count of [1, 2]) await logSets(a, DATE, { reps: count });
    const [{ id }] = await setsOf(a, DATE);
    const refusal = {
      code: "invalid_items",
      message: "",
      rejected: [{ docId: id, reason: "" }],
    };
    await sync(a, {
      push: jest
        .fn(server.backend.push)
        .mockImplementationOnce(() => refuse({ status: 400, refusal })),
    });
    await syncBoth();

    expect([await reps(a), await reps(b)]).toEqual([[1, 2], [2]]);
    expect(a.logbook()).toMatchObject({ pending: 0, rejected: 1 });
    expect(warn.mock.calls).toEqual([[`The server refused sets/${id}`]]);
    warn.mockRestore();
  });
});

test("a first pull that is cut off resumes, and counts as complete only at its end", async () => {
  for (const day of [1, 2, 3])
    await logSets(a, `2026-05-0${day}`, { count: 1000 });
  await sync(a);

  const storage = new MemoryStorage();
  const pull = (token, since) =>
    since ? refuse({}) : server.backend.pull(token, since);
  await expect(sync(await openDevice(storage), { pull })).rejects.toThrow();

  const restarted = await openDevice(storage);
  expect(restarted.logbook().complete).toBe(false);
  expect(restarted.cursor).toBeDefined();
  await sync(restarted);
  expect(restarted.logbook().complete).toBe(true);
  expect(restarted.logbook().history.map(({ totals }) => totals.sets)).toEqual([
    1000, 1000, 1000,
  ]);
});
