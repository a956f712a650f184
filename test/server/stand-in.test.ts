import { startStandIn } from "@/dev/stand-in";
import { TEST_LOGINS } from "@/dev/stand-in/logins";

import { createClient, outcome } from "./support/client";
import { aSet } from "./support/items";

let standIn, api, phone;
const flip = (json) => api.call("POST /switches", { json });

beforeAll(async () => {
  standIn = await startStandIn({ host: "127.0.0.1", port: 0 });
  api = createClient(standIn.url);
});
beforeEach(async () => {
  await flip({ delayMs: 0, fault: "none" });
  phone = await api.signUp();
});
afterAll(() => standIn.close());

test.each(TEST_LOGINS)(
  "$email is on the page and has $sets sets",
  async (login) => {
    expect((await api.call("GET /")).body).toContain(login.email);
    const records = await (await api.logIn(login)).pullAll();
    expect(records.filter((record) => "reps" in record).length).toBe(
      login.sets,
    );
  },
);

test.each([
  ["5xx", "503 unavailable"],
  ["401", "401 unauthorized"],
  ["400", "400 invalid_items"],
])(
  "the %s switch refuses a push and stores nothing",
  async (fault, refusal) => {
    await flip({ fault });
    const answer = await phone.push([aSet()]);
    expect(await outcome(answer)).toBe(refusal);
    expect(answer.headers.get("access-control-allow-origin")).toBe("*");
    await flip({ fault: "none" });
    expect(await phone.pullAll()).toEqual([]);
  },
);

test("the 400 switch names only the first item", async () => {
  standIn.switches.fault = "400";
  const items = [aSet(), aSet()];
  const { body } = await phone.push(items);
  expect(body.rejected).toMatchObject([{ docId: items[0].docId }]);
});

test("a push whose answer is lost is stored all the same", async () => {
  await flip({ fault: "lost" });
  await expect(phone.push([aSet()])).rejects.toThrow();
  await flip({ fault: "none" });
  expect(await phone.pullAll()).toHaveLength(1);
});

test("an unknown switch or position is refused", async () => {
  expect(await outcome(flip({ fault: "418" }))).toBe("400 invalid_request");
  expect(await outcome(flip({ delay: 5 }))).toBe("400 invalid_request");
});

test("the delay holds the app's calls, but not the stand-in's own or its closing", async () => {
  await flip({ delayMs: 600_000 });
  const settled = jest.fn();
  phone.pull().then(settled, settled);
  for (let calls = 0; calls < 50; calls++) await api.call("GET /health");
  expect(settled).not.toHaveBeenCalled();
});
