import * as fc from "fast-check";

import { pullAnswerSchema } from "@/contract/sync";

import {
  aDayOrder,
  anExercise,
  aNote,
  aSet,
  asPulled,
  aWeight,
  byId,
  edited,
  someSettings,
  times,
} from "../support/items";

export const pushTests = (api) => {
  let phone;
  beforeEach(async () => {
    phone = await api.signUp();
  });
  const pulled = (item) => asPulled(item, phone.user.id);

  test("every collection comes back as it was sent", async () => {
    const items = [
      aSet({ weightKg: 68.49244787 }),
      aWeight(72.4)(phone.user.id),
      anExercise("Landmine Press", "shoulders"),
      aNote("Felt light"),
      aDayOrder(["lib-squat", "lib-bench-press"]),
      someSettings({ unit: "lb" }),
      {
        ...aSet(),
        collection: "exercisePrefs",
        docId: "pref_lib-squat",
        payload: { exerciseId: "lib-squat", sortIndex: -3, hidden: true },
      },
    ];
    expect((await phone.push(items)).body).toEqual({
      accepted: items.map(({ docId }) => docId),
    });
    const tablet = await api.logIn(phone);
    expect((await tablet.pull()).body.records).toEqual(
      Object.fromEntries(
        items.map((item) => [item.collection, [pulled(item)]]),
      ),
    );
  });

  test("an empty push is accepted", async () => {
    expect((await phone.push([])).body).toEqual({ accepted: [] });
  });

  test("a replayed, tied or stale item is accepted and changes nothing", async () => {
    const set = aSet();
    await phone.pushAll([set]);
    const { cursor } = (await phone.pull()).body;
    for (const item of [
      set,
      edited(set, 0, { reps: 1 }),
      edited(set, -1, {}, "delete"),
    ]) {
      expect((await phone.push([item])).body.accepted).toEqual([set.docId]);
    }
    expect(await phone.pullAll()).toEqual([pulled(set)]);
    expect(await phone.pullAll(cursor)).toEqual([]);
  });

  test("however edits are batched, the first of the latest wins", async () => {
    const edit = fc.record({
      doc: fc.nat(2),
      laterMs: fc.nat(3),
      reps: fc.integer({ min: 1, max: 100 }),
      op: fc.constantFrom("upsert", "delete"),
    });
    const pushes = fc.array(fc.array(edit, { maxLength: 6 }), { maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(pushes, async (edits) => {
        const { cursor } = (await phone.pull()).body;
        const sets = times(3, () => aSet());
        const batches = edits.map((batch) =>
          batch.map(({ doc, laterMs, reps, op }) =>
            edited(sets[doc], laterMs, { reps }, op),
          ),
        );
        for (const batch of batches) await phone.pushAll(batch);

        const latestFirst = batches
          .flat()
          .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
        const winners = sets.flatMap(
          (set) => latestFirst.find(({ docId }) => docId === set.docId) ?? [],
        );
        expect(byId(await phone.pullAll(cursor))).toEqual(
          byId(winners.map(pulled)),
        );
      }),
      { seed: 5, numRuns: 25 },
    );
  });

  test("a delete keeps its payload, except a note's text", async () => {
    const [set, note] = [aSet(), aNote("Private")];
    await phone.pushAll([set, note]);
    await phone.pushAll(
      [set, note].map((item) => edited(item, 1, {}, "delete")),
    );
    expect((await phone.pull()).body.records).toMatchObject({
      sets: [{ ...set.payload, deleted: true }],
      notes: [{ ...note.payload, text: "", deleted: true }],
    });
  });

  test("the user comes from the token, and docIds are each user's own", async () => {
    const other = await api.signUp();
    const set = aSet();
    await other.pushAll([set]);
    const claims = { userId: other.user.id, id: "x", deleted: true, extra: 1 };
    await phone.pushAll([
      { ...edited(set, 1, { ...claims, reps: 1 }), ...claims },
    ]);
    expect(await other.pullAll()).toEqual([asPulled(set, other.user.id)]);
    expect(await phone.pullAll()).toEqual([
      pulled(edited(set, 1, { reps: 1 })),
    ]);
  });

  test.each(["a\0b", "half \ud83d", "\udcaa", "\\u0000 ' \" $1 ?", "💪 벤치"])(
    "the text %j is kept exactly",
    async (text) => {
      await phone.pushAll([aNote(text), anExercise(text)]);
      expect((await phone.pull()).body.records).toMatchObject({
        notes: [{ text }],
        exercises: [{ name: text }],
      });
    },
  );

  test.each([
    ["1969-12-31T23:59:59.999Z", "1969-12-31T23:59:59.999Z"],
    ["2026-03-01T09:00:00+05:30", "2026-03-01T03:30:00.000Z"],
    ["2200-01-01T00:00:00.123456Z", "2200-01-01T00:00:00.123Z"],
    ["0000-01-01T00:00:00+14:00", "0000-01-01T00:00:00.000Z"],
    ["9999-12-31T23:59:59-12:00", "9999-12-31T23:59:59.999Z"],
  ])("a clock at %s is no obstacle", async (updatedAt, stored) => {
    const date = updatedAt.slice(0, 10);
    await phone.pushAll([
      { ...aSet({ date, createdAt: updatedAt }), updatedAt },
    ]);
    const { records, cursor } = pullAnswerSchema.parse(
      (await phone.pull()).body,
    );
    expect(records.sets).toMatchObject([{ date, updatedAt: stored }]);

    const next = aSet();
    await phone.pushAll([next]);
    expect(await phone.pullAll(cursor)).toEqual([pulled(next)]);
  });

  test("values at their limits are taken", async () => {
    await phone.pushAll([
      aSet({ weightKg: 0, reps: 1 }),
      aSet({ weightKg: 1000, reps: 100, date: "2024-02-29" }),
      aWeight(20, "2026-01-01")(phone.user.id),
      aWeight(400, "2026-01-02")(phone.user.id),
      aNote("💪".repeat(500)),
      anExercise("💪".repeat(40)),
    ]);
    expect(await phone.pullAll()).toHaveLength(6);
  });
};
