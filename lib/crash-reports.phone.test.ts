import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import Bugsnag from "@bugsnag/expo";
import NetInfo from "@react-native-community/netinfo";

import { reportCrash, setCrashUser, startCrashReports } from "./crash-reports";

const API_KEY = "0123456789abcdef0123456789abcdef";
const mockDeviceId = "cdeviceid0000000000000000";

jest.mock("expo-secure-store", () => ({ getItem: () => mockDeviceId }));

// The library looks on disk for reports that an earlier run could not send.
jest.mock("expo-file-system", () => ({
  Paths: { cache: { uri: "file:///cache" } },
  Directory: jest.fn(() => ({ exists: true, list: () => [] })),
}));

const RECORD = {
  email: "lifter@example.com",
  name: "Landmine Press",
  weightKg: 102.125,
};
const PRIVATE = /lifter@|Landmine|102\.125|physio|cdeviceid/;

const hostsCalled: string[] = [];
const endpoint = createServer(async (incoming, response) => {
  const body = await text(incoming);
  response.end(() => endpoint.emit("report", body));
});

/** Sends whatever the library sends to the loopback endpoint instead. */
const fetchOnLoopback = async (url: string, { method, headers, body }) => {
  hostsCalled.push(new URL(url).host);
  const { port } = endpoint.address() as AddressInfo;
  const options = { host: "127.0.0.1", port, method, headers, agent: false };
  const [response] = await once(request(options).end(body), "response");
  return { ok: true, text: () => text(response) };
};

const reportOf = async (error: unknown): Promise<string> => {
  reportCrash(error as Error);
  return (await once(endpoint, "report"))[0];
};

test("without a key, nothing starts and nothing throws", () => {
  delete process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  startCrashReports();
  setCrashUser("user-1");
  reportCrash(new Error("unseen"));
  expect(Bugsnag.isStarted()).toBe(false);
});

describe("with a key", () => {
  const start = jest.spyOn(Bugsnag, "start");

  beforeAll(async () => {
    for (const level of ["debug", "info", "warn"] as const) {
      jest.spyOn(console, level).mockImplementation();
    }
    Object.defineProperty(globalThis, "fetch", { value: fetchOnLoopback });
    ErrorUtils.setGlobalHandler(() => {});
    await once(endpoint.listen(0, "127.0.0.1"), "listening");
    process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = API_KEY;
    startCrashReports();
    startCrashReports();
  });
  beforeEach(() => setCrashUser("user-1"));
  afterAll(() => once(endpoint.close(), "close"));

  test("it starts once, after NetInfo was told not to poll", () => {
    const configure = jest.mocked(NetInfo.configure).mock;
    expect(start).toHaveBeenCalledTimes(1);
    expect(configure.calls[0][0].reachabilityShouldRun()).toBe(false);
    expect(configure.invocationCallOrder[0]).toBeLessThan(
      start.mock.invocationCallOrder[0],
    );
  });

  test("a report holds the user id, the error's class and its stack", async () => {
    const { apiKey, events } = JSON.parse(await reportOf(new RangeError("x")));
    const [{ user, device, breadcrumbs, session, exceptions }] = events;

    expect(apiKey).toBe(API_KEY);
    expect(user).toEqual({ id: "user-1" });
    expect(exceptions[0].errorClass).toBe("RangeError");
    expect(exceptions[0].stacktrace[0].file).toContain("crash-reports.phone");
    expect(device).not.toHaveProperty("id");
    expect(breadcrumbs).toEqual([]);
    expect(session).toBeUndefined();
    expect(new Set(hostsCalled)).toEqual(new Set(["notify.bugsnag.com"]));
  });

  test("after sign-out a report names nobody", async () => {
    setCrashUser(null);
    expect(JSON.parse(await reportOf(new Error())).events[0].user).toEqual({});
  });

  describe.each([
    ["its message", new Error(`Bad record ${JSON.stringify(RECORD)}`)],
    ["its cause", new Error("x", { cause: new Error(RECORD.name) })],
    ["a record as its cause", new Error("x", { cause: RECORD })],
    [
      "lines like frames",
      new Error("Note:\nat physio 9:30\nat physio 1:02:03"),
    ],
    ["a thrown record", RECORD],
  ])("data in %s", (_, error) => {
    test("stays out of a caught error's report", async () => {
      console.info(RECORD);
      expect(await reportOf(error)).not.toMatch(PRIVATE);
    });

    test("stays out of a fatal crash's report", async () => {
      ErrorUtils.getGlobalHandler()(error, true);
      const [body] = await once(endpoint, "report");

      expect(JSON.parse(body).events).toMatchObject([
        { unhandled: true, user: { id: "user-1" } },
      ]);
      expect(body).not.toMatch(PRIVATE);
    });
  });
});
