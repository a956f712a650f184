import { setTimeout as sleep } from "node:timers/promises";

import { createRandom } from "@/dev/histories/random";

import { describeOnBothDatabases } from "./support/backends";
import { bodyOf } from "./support/client";
import { aSet, times } from "./support/items";
import { launchServer } from "./support/launch";
import { cleanUp, eventually } from "./support/scratch";

afterEach(cleanUp);

describeOnBothDatabases("SIGKILL", (prepare) => {
  test("twenty kills during pushes lose nothing accepted and split no push", async () => {
    const random = createRandom(20);
    const settings = await prepare();
    let server = await launchServer(settings);
    const { token } = await server.api.signUp();
    const accepted = [];
    const unanswered = [];

    const pushUntilKilled = async (device) => {
      for (;;) {
        const items = times(random.between(1, 120), () => aSet());
        const answer = await device.push(items).catch(() => null);
        if (!answer) return unanswered.push(items);
        accepted.push(...bodyOf(answer).accepted);
      }
    };

    for (let kills = 0; kills < 20; kills++) {
      const acceptedBefore = accepted.length;
      const writers = times(4, () => pushUntilKilled(server.api.device(token)));
      await eventually(() => accepted.length > acceptedBefore);
      await sleep(random.between(0, 40));
      await server.stop("SIGKILL");
      await Promise.all(writers);
      server = await launchServer(settings);
    }

    const records = await server.api.device(token).pullAll();
    const stored = new Set(records.map(({ id }) => id));
    expect(accepted.filter((docId) => !stored.has(docId))).toEqual([]);
    for (const items of unanswered) {
      const kept = items.filter(({ docId }) => stored.has(docId));
      expect([0, items.length]).toContain(kept.length);
    }
  }, 300_000);
});
