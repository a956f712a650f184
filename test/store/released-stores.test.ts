// Each fixture was written by the release that it names. Never edit or regenerate one.
import { sessionSchema } from "@/contract/accounts";
import { weighIns } from "@/lib/history";
import { unseal } from "@/lib/store/envelope";

import release1 from "../fixtures/device-store-1.0.json";
import libraryIds from "../fixtures/library-ids-1.0.json";
import { dayOf, MemoryStorage, openStore } from "../support/memory-device";

const sessionsOn = async (store, date) =>
  (await dayOf(store, date)).sessions.map(({ exercise, sets, note }) => [
    exercise.name,
    sets.map(({ weightKg, reps }) => `${weightKg}×${reps}`).join(" "),
    note,
  ]);

test("a device store written by 1.0 opens whole", async () => {
  const { user } = unseal(release1["sc/device/session"], sessionSchema);
  const store = await openStore(new MemoryStorage(Object.entries(release1)), {
    user,
  });
  const { history, catalog } = store.logbook();

  expect(history.map(({ totals }) => totals.volumeKg)).toEqual([
    0, 1800, 182, 500,
  ]);
  expect(weighIns(history)).toEqual([
    { date: "2026-12-31", weightKg: 68.49244787 },
    { date: "2027-01-02", weightKg: 72.4 },
  ]);
  expect(await sessionsOn(store, "2026-12-31")).toEqual([
    ["Bench Press", "60×10 60×10 60×10", "Paused\nreps"],
  ]);
  expect(await sessionsOn(store, "2027-01-01")).toEqual([
    ["Landmine Press 💪", "22.75×8", ""],
    ["Pull-Up", "0×12", ""],
  ]);

  expect(catalog.named("Mistake")).toBeUndefined();
  expect(catalog.get("lib-burpee").hidden).toBe(true);
  expect(catalog.all.find(({ bodyPart }) => bodyPart === "back").name).toBe(
    "Pull-Up",
  );

  expect(await store.pending(10)).toMatchObject([
    { exerciseId: "lib-squat", weightKg: 100, reps: 5 },
  ]);
  expect(store.cursor).toBe("2027-01-06T18:30:00.000Z");
  expect(store.logbook()).toMatchObject({
    unit: "lb",
    weekStart: 0,
    rejected: 1,
    complete: true,
    damaged: false,
  });
});

test("every library exercise of 1.0 is still there", async () => {
  const { catalog } = (await openStore()).logbook();
  expect(catalog.all.map(({ id }) => id)).toEqual(
    expect.arrayContaining(libraryIds),
  );
});
