import { BackendError } from "@/lib/api/backend";
import { decodeBucket } from "@/lib/store/bucket-codec";
import { syncOnce } from "@/lib/sync/sync-once";

import { Killed, MemoryStorage, openStore } from "../support/memory-device";

export const keyOf = ({ collection, id }) => `${collection}/${id}`;
export const contentOf = ({ updatedAt, mark, userId, ...content }) => content;

/** The app's real store and sync code on a wrong clock, a bad network and a process that gets killed. */
export class SimulatedDevice {
  storage = new MemoryStorage();

  constructor(world, skewMs) {
    this.world = world;
    this.skewMs = skewMs;
  }

  async start() {
    const { server } = this.world;
    this.store = await openStore(this.storage, {
      user: server.user,
      now: () => this.world.time + this.skewMs,
    });
  }

  /** What is on disk, read without the store's summaries or caches. */
  storedDocs() {
    return [...this.storage.values].flatMap(([key, text]) => {
      const match = /\/(?:d\/(.*)|u\/\d+)$/.exec(key);
      return match ? decodeBucket(text, match[1]) : [];
    });
  }

  /** Runs the action with the process dying after that many writes, then starts the app again. */
  async run(action, writesLeft = Infinity) {
    this.storage.writesLeft = writesLeft;
    try {
      await action();
    } catch (error) {
      if (!(error instanceof Killed || error instanceof BackendError))
        throw error;
    }
    const killed = this.storage.writesLeft < 0;
    this.storage.writesLeft = Infinity;
    if (killed) await this.start();
  }

  async save({ dates, plan }) {
    const seen = new Map(
      this.storedDocs().map((doc) => [keyOf(doc), doc.updatedAt]),
    );
    let writes = [];
    const watchedPlan = (logbook, now) => {
      const docs = plan(logbook, now);
      writes = docs.map((doc) => ({
        content: contentOf(doc),
        at: Math.max(now, (seen.get(keyOf(doc)) ?? 0) + 1),
      }));
      this.world.attempted.push(...writes);
      return docs;
    };
    await this.store.apply({ dates, plan: watchedPlan });
    this.world.confirmed.push(...writes);
  }

  /** `faults` befall the calls in turn. `meanwhile` happens while the first answer travels. */
  sync(faults = [], meanwhile = undefined) {
    const { server, delayed } = this.world;
    let calls = 0;
    const unreliable =
      (call) =>
      async (...args) => {
        const fault = faults[calls++];
        if (fault === "late") delayed.push(() => call(...args));
        if (fault === "late" || fault === "unsent") throw new BackendError();
        if (fault === "repeated") await call(...args);
        const answer = await call(...args);
        if (calls === 1) await meanwhile?.();
        if (fault === "unanswered") throw new BackendError();
        return answer;
      };
    const backend = {
      push: unreliable(server.backend.push),
      pull: unreliable(server.backend.pull),
    };
    return syncOnce({ store: this.store, backend, token: "" });
  }
}
