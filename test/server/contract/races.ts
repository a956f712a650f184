import { newCredentials, outcome, recordsOf } from "../support/client";
import { aSet, edited, times } from "../support/items";

export const raceTests = (api) => {
  test("of several sign-ups for one address, one succeeds", async () => {
    const json = newCredentials();
    const results = await Promise.all(
      times(4, () => outcome(api.call("POST /auth/signup", { json }))),
    );
    expect(results.sort()).toEqual(["200", ...times(3, () => "409 exists")]);
  });

  test("a device that pulls during overlapping pushes gets each set once", async () => {
    const phone = await api.signUp();
    // Slow, large pushes beside quick ones are what would commit out of order.
    const queues = times(6, (writer) =>
      times(12, () => times(writer % 3 === 0 ? 120 : 1, () => aSet())),
    );
    let pushing = true;
    const writers = Promise.all(
      queues.map(async (queue) => {
        for (const items of queue) await phone.pushAll(items);
      }),
    ).finally(() => (pushing = false));

    const pages = [];
    const catchUp = async () =>
      pages.push(...(await phone.pullPages(pages.at(-1)?.cursor)));
    while (pushing) await catchUp();
    await writers;
    await catchUp();

    const sent = queues.flat(2).map(({ docId }) => docId);
    const received = pages.flatMap(recordsOf).map(({ id }) => id);
    expect(received.sort()).toEqual(sent.sort());
  });

  test("overlapping pushes of the same records end on the latest", async () => {
    const phone = await api.signUp();
    const sets = times(50, () => aSet());
    await Promise.all(
      [3, 8, 1, 6, 2, 7, 4, 5].map((reps) =>
        phone.pushAll(sets.reverse().map((set) => edited(set, reps, { reps }))),
      ),
    );
    const stored = (await phone.pullAll()).map(({ reps }) => reps);
    expect(stored).toEqual(times(50, () => 8));
  });

  test("pushes that race the account's deletion succeed or hear of it", async () => {
    const phone = await api.signUp();
    const pushUntilRefused = async () => {
      const result = await outcome(phone.push(times(50, () => aSet())));
      return result === "200" ? pushUntilRefused() : result;
    };
    const refusals = Promise.all(times(6, pushUntilRefused));
    await phone.pushAll([aSet()]);
    const deletion = api.call("DELETE /account", { token: phone.token });
    expect(await outcome(deletion)).toBe("204");
    expect(await refusals).toEqual(times(6, () => "401 account_deleted"));
  });
};
