import { pullAnswerSchema } from "@/contract/sync";
import { sampleHistory } from "@/dev/histories";

import { outcome, recordsOf } from "../support/client";
import {
  aDayOrder,
  aSet,
  asPulled,
  byId,
  daysAgo,
  edited,
  times,
} from "../support/items";

export const pullTests = (api) => {
  let phone;
  beforeEach(async () => {
    phone = await api.signUp();
  });
  const pulled = (item) => asPulled(item, phone.user.id);

  test.each(["", "?since="])(
    "a new account starts at the epoch (%j)",
    async (query) => {
      const { token } = phone;
      expect(
        (await api.call(`GET /sync/pull${query}`, { token })).body,
      ).toEqual({
        records: {},
        cursor: "1970-01-01T00:00:00.000Z",
        more: false,
      });
    },
  );

  test("with nothing new, the cursor repeats since", async () => {
    await phone.pushAll([aSet()]);
    const { cursor } = (await phone.pull()).body;
    for (const since of [cursor, "9999-12-31T23:59:59-12:00"]) {
      const { body } = await phone.pull(since);
      expect(body).toEqual({ records: {}, cursor: since, more: false });
    }
    expect(await phone.pullAll("0000-01-01T00:00:00+14:00")).toHaveLength(1);
  });

  test("a since that is no ISO time is refused", async () => {
    for (const since of [
      "yesterday",
      "1767225600000",
      "2026-02-30T00:00:00Z",
      "2026-01-01T00:00:00",
      "%2B275760-09-13T00:00:00.001Z",
      "%00",
      "2026-01-01T00:00:00Z&since=2026-01-01T00:00:00Z",
    ]) {
      const { token } = phone;
      const answer = api.call(`GET /sync/pull?since=${since}`, { token });
      expect(await outcome(answer)).toBe("400 invalid_since");
    }
  });

  test("a set logged before a pull but pushed after it still arrives", async () => {
    const loggedOffline = aSet();
    await phone.pushAll([aSet()]);
    const { cursor } = (await phone.pull()).body;
    await phone.pushAll([loggedOffline]);
    expect(await phone.pullAll(cursor)).toEqual([pulled(loggedOffline)]);
  });

  test("a year comes whole, in compressed pages that split no push", async () => {
    const userId = phone.user.id;
    const items = sampleHistory({ userId, sets: 4000, endDate: "2026-06-30" });
    for (let start = 0; start < items.length; start += 450) {
      await phone.pushAll(items.slice(start, start + 450));
    }
    const pages = (await phone.pullPages()).map((page) =>
      recordsOf(pullAnswerSchema.parse(page)),
    );
    // Record 2,000 lies in the fifth push of 450.
    expect(pages.map((page) => page.length)).toEqual([
      2250,
      items.length - 2250,
    ]);
    expect(byId(pages.flat())).toEqual(byId(items.map(pulled)));
    expect((await phone.pull()).headers.get("content-encoding")).toBe("gzip");
  });

  test("edits made between two pages arrive with the later one", async () => {
    const sets = times(2001, () => aSet());
    await phone.pushAll(sets);
    const first = (await phone.pull()).body;
    expect([first.records.sets.length, first.more]).toEqual([2000, true]);

    const edits = [sets[0], sets[2000]].map((set) =>
      edited(set, 1, { reps: 1 }),
    );
    await phone.pushAll(edits);
    expect(byId(await phone.pullAll(first.cursor))).toEqual(
      byId(edits.map(pulled)),
    );
  });

  test("large records make for short pages", async () => {
    const ids = times(1000, (index) => `${index}`.padStart(64, "x"));
    for (let day = 0; day < 10; day++) {
      await phone.pushAll([aDayOrder(ids, daysAgo(day))]);
    }
    // At 67 kB each, the eighth passes 512 KiB.
    const pages = await phone.pullPages();
    expect(pages.map((page) => recordsOf(page).length)).toEqual([8, 2]);
  });
};
