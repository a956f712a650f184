// SYNC_HISTORIES=5000 npx jest test/sync/simulation runs the long version.
import fc from "fast-check";

import {
  defineExercise,
  deleteExercise,
  markExerciseHidden,
} from "@/lib/edits/exercises";
import {
  addSets,
  correctSet,
  markSetDeleted,
  orderDay,
  repeatLastSet,
} from "@/lib/edits/sets";
import { changeSettings } from "@/lib/edits/settings";
import { markWeightDeleted, saveWeight } from "@/lib/edits/weights";
import { newId } from "@/lib/new-id";

import { dayOf, slot } from "../support/memory-device";
import { openMemoryServer } from "../support/memory-server";
import { contentOf, keyOf, SimulatedDevice } from "./simulated-device";

let mockIds = 0;
jest.mock("@/lib/new-id", () => ({
  newId: () => `id-${(++mockIds * 7919) % 10007}`,
}));

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 60);
const DATES = [
  "2025-12-31",
  "2026-01-01",
  "2026-01-02",
  ...[2, 3, 4, 5, 6, 7, 8].map((month) => `2026-0${month}-15`),
];
const HOUR = 3_600_000;

/** Each turns a number into an edit that makes sense on the device as it is. */
const EDITS = {
  add: ({ place, lift, n }) =>
    addSets(place, lift, 1 + (n % 3), n % 2 ? `note ${n}` : undefined),
  repeat: ({ place }) => repeatLastSet(place),
  correct: ({ store, set, lift, n }) =>
    set &&
    correctSet(
      slot(store, set.date, set.exerciseId),
      set.id,
      lift,
      n % 2 ? "" : undefined,
    ),
  toggle: ({ set }) => set && markSetDeleted(set, !set.deleted),
  order: ({ place }) => orderDay(place.date, [place.exercise.id]),
  weigh: ({ place, n }) =>
    saveWeight({ date: place.date, weightKg: 60 + n / 10 }),
  move: ({ place, n }) =>
    saveWeight({ date: place.date, weightKg: 70 }, DATES[n % 3]),
  unweigh: ({ place }) => markWeightDeleted(place.date, true),
  create: ({ n }) =>
    defineExercise([newId()], { name: `Lift ${n % 3}`, bodyPart: "other" }),
  remove: ({ place }) =>
    place.exercise.isCustom && deleteExercise(place.exercise),
  hide: ({ place, n }) => markExerciseHidden(place.exercise, n % 2 === 0),
  settings: ({ n }) => changeSettings({ unit: n % 2 ? "kg" : "lb" }),
};

const edit = async (device, { kind, date, n }) => {
  const { store } = device;
  const sets = device
    .storedDocs()
    .filter(({ collection }) => collection === "sets");
  const exercises = store
    .logbook()
    .catalog.all.filter(({ id, isCustom }) => isCustom || id === "lib-squat");
  const place = { date, exercise: exercises[n % exercises.length] };
  const planned = EDITS[kind]({
    store,
    place,
    n,
    set: sets[n % sets.length],
    lift: { weightKg: n, reps: 1 + (n % 20) },
  });
  if (planned) await device.save(planned);
};

const anEdit = fc.record({
  kind: fc.constantFrom("add", "add", "weigh", ...Object.keys(EDITS)),
  date: fc.oneof(
    fc.constantFrom(...DATES.slice(0, 2)),
    fc.constantFrom(...DATES),
  ),
  n: fc.nat(300),
});
const aStep = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom(
    "edit",
    "edit",
    "edit",
    "sync",
    "sync",
    "restart",
    "deliver",
  ),
  edit: anEdit,
  editDuringSync: fc.boolean(),
  faults: fc.array(
    fc.constantFrom("none", "none", "unsent", "unanswered", "repeated", "late"),
    { maxLength: 3 },
  ),
  writesLeft: fc.oneof(fc.constant(Infinity), fc.nat(3), fc.nat(16)),
  // Often no time passes, so that edits tie.
  waitMs: fc.constantFrom(0, 0, 1, 60_000, 30 * 24 * HOUR),
});
const threeClocks = fc.array(
  fc.constantFrom(0, 0, 1, -HOUR, HOUR, -8760 * HOUR, 8760 * HOUR),
  { minLength: 3, maxLength: 3 },
);

const expectSummariesToMatchRecords = (device) => {
  const docs = device.storedDocs();
  const { history, pending } = device.store.logbook();
  const live = (date, name) =>
    docs.filter(
      (doc) => doc.collection === name && doc.date === date && !doc.deleted,
    );
  const summaries = DATES.map((date) =>
    history.find((day) => day.date === date),
  );

  expect([
    pending,
    summaries.map((day) => [
      day?.totals.volumeKg ?? 0,
      day?.bodyWeightKg ?? undefined,
    ]),
  ]).toEqual([
    docs.filter(({ mark }) => mark === "pending").length,
    DATES.map((date) => [
      live(date, "sets").reduce((sum, set) => sum + set.weightKg * set.reps, 0),
      live(date, "weights")[0]?.weightKg,
    ]),
  ]);
};

const byKey = (docs) =>
  Object.fromEntries(
    docs.map((doc) => [
      keyOf(doc),
      { content: contentOf(doc), at: new Date(doc.updatedAt).getTime() },
    ]),
  );

const screensOf = async ({ store }) => ({
  unit: store.logbook().unit,
  exercises: store.logbook().catalog.all,
  days: await Promise.all(DATES.map((date) => dayOf(store, date))),
});

const runHistory = async (server, clocks, steps) => {
  await server.clear();
  mockIds = 0;
  const world = {
    server,
    time: Date.parse("2026-09-01T00:00:00Z"),
    attempted: [],
    confirmed: [],
    delayed: [],
  };
  const devices = clocks.map((skewMs) => new SimulatedDevice(world, skewMs));
  for (const device of devices) await device.start();

  for (const step of steps) {
    const device = devices[step.device];
    const actions = {
      edit: () => edit(device, step.edit),
      sync: () =>
        device.sync(
          step.faults,
          step.editDuringSync ? actions.edit : undefined,
        ),
      restart: () => device.start(),
      deliver: () => world.delayed.shift()?.(),
    };
    world.time += step.waitMs;
    await device.run(actions[step.action], step.writesLeft);
    expectSummariesToMatchRecords(device);
  }

  for (const deliver of world.delayed) await deliver();
  for (const device of [...devices, ...devices]) await device.sync();

  const { records } = await server.backend.pull("");
  const final = byKey(
    Object.entries(records).flatMap(([collection, docs]) =>
      docs.map((doc) => ({ collection, ...doc })),
    ),
  );
  for (const device of devices) {
    expect(byKey(device.storedDocs())).toEqual(final);
    expect(device.store.logbook().pending).toBe(0);
    expect(await screensOf(device)).toEqual(await screensOf(devices[0]));
    expectSummariesToMatchRecords(device);
  }
  // What stands was really written, and only an edit at least as late can have replaced a confirmed one.
  for (const [key, write] of Object.entries(final))
    expect(
      world.attempted.filter(({ content }) => keyOf(content) === key),
    ).toContainEqual(write);
  expect(
    world.confirmed.filter(
      ({ content, at }) => !(final[keyOf(content)]?.at >= at),
    ),
  ).toEqual([]);
};

test(
  `three unreliable devices end equal and lose nothing, over ${HISTORIES} histories`,
  async () => {
    const server = await openMemoryServer();
    await fc.assert(
      fc.asyncProperty(
        threeClocks,
        fc.array(aStep, { minLength: 10, maxLength: 80, size: "max" }),
        (clocks, steps) => runHistory(server, clocks, steps),
      ),
      { seed: 5, numRuns: HISTORIES },
    );
    await server.close();
  },
  HISTORIES * 2000,
);
