import { outcome } from "../support/client";
import {
  aDayOrder,
  anExercise,
  aNote,
  aSet,
  aWeight,
  someSettings,
  times,
} from "../support/items";

const PREF = { exerciseId: "lib-squat", sortIndex: 0, hidden: false };

export const badItemTests = (api) => {
  let phone;
  beforeAll(async () => {
    phone = await api.signUp();
  });
  afterEach(async () => expect(await phone.pullAll()).toEqual([]));

  test.each([
    ["collection", { ...aSet(), collection: "users" }],
    ["collection", { ...aSet(), collection: "constructor" }],
    ["op", { ...aSet(), op: "merge" }],
    ["updatedAt", { ...aSet(), updatedAt: "yesterday" }],
    ["updatedAt", { ...aSet(), updatedAt: 1767225600000 }],
    ["payload", { ...aSet(), op: "delete", payload: undefined }],
    ["reps", aSet({ reps: 0 })],
    ["reps", aSet({ reps: 101 })],
    ["reps", aSet({ reps: 8.5 })],
    ["weightKg", aSet({ weightKg: 1000.01 })],
    ["weightKg", aSet({ weightKg: "60" })],
    ["weightKg", aWeight(19.9)("anyone")],
    ["order", aSet({ order: 1e300 })],
    ["date", aSet({ date: "2026-02-29" })],
    ["exerciseId", aSet({ exerciseId: "a\0" })],
    ["name", anExercise("x".repeat(41))],
    ["name", anExercise("  ")],
    ["bodyPart", anExercise("Neck Curl", "neck")],
    ["text", aNote("x".repeat(501))],
    ["unit", someSettings({ unit: "stone" })],
    ["docId", { ...aSet(), docId: "set\0\ud83d" }],
    ["docId", { ...anExercise("Squat"), docId: "lib-squat" }],
    ["docId", aWeight(72.4)("another-user")],
    ["docId", { ...aNote("x"), docId: "note_2001-01-01_lib-bench-press" }],
    ["docId", { ...aDayOrder([]), docId: "order_2001-01-01" }],
    ["docId", { ...someSettings({}), docId: "other" }],
    ["docId", { ...aSet(), collection: "exercisePrefs", payload: PREF }],
  ])("a bad %s is named, and nothing is stored (%#)", async (field, item) => {
    const answer = await phone.push([aSet(), item, aSet()]);
    expect(await outcome(answer)).toBe("400 invalid_items");
    expect(answer.body.rejected).toEqual([
      { docId: item.docId, reason: expect.stringContaining(`${field}:`) },
    ]);
  });

  test("every bad item is listed, even one with no docId", async () => {
    const bad = aSet({ reps: 0 });
    const { body } = await phone.push([null, aSet(), bad, { docId: 7 }]);
    expect(body.rejected.map(({ docId }) => docId)).toEqual([
      "",
      bad.docId,
      "",
    ]);
  });

  test("501 items are too many", async () => {
    const answer = phone.push(times(501, () => aSet()));
    expect(await outcome(answer)).toBe("413 too_large");
  });

  test("2 MB are taken, and one byte more is not", async () => {
    const pushOf = (bytes) =>
      api.call("POST /sync/push", {
        token: phone.token,
        body: "[]".padEnd(bytes),
        headers: { "content-type": "application/json" },
      });
    expect(await outcome(pushOf(2_097_152))).toBe("200");
    const refusal = await pushOf(2_097_153);
    expect(await outcome(refusal)).toBe("413 too_large");
    expect(refusal.headers.get("connection")).toBe("keep-alive");
  });
};
