import { once } from "node:events";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { Agent, request } from "node:http";
import path from "node:path";

import { readSettings } from "@/server/src/settings";

import { fromClient, newCredentials, outcome } from "./support/client";
import { aNote, aSet, times } from "./support/items";
import { launchServer } from "./support/launch";
import { cleanUp, eventually, scratchFolder } from "./support/scratch";

afterEach(cleanUp);

test("unset or blank settings mean loopback and the embedded database", () => {
  expect(readSettings({ HOST: "", PORT: " ", DATABASE_URL: "" })).toEqual({
    HOST: "127.0.0.1",
    PORT: 8787,
    DATA_DIR: "./data",
    TRUST_PROXY: "loopback",
    LOG_LEVEL: "info",
  });
});

test.each([
  ["SMTP_URL must be set", { DATABASE_URL: "postgres://127.0.0.1:0/none" }],
  ["PUBLIC_URL must be set", { SMTP_URL: "smtp://127.0.0.1:0" }],
  ["PUBLIC_URL must look like", { PUBLIC_URL: "example.test" }],
  ["DATABASE_URL must look like", { DATABASE_URL: "setchalk.sqlite" }],
  ["PORT must be a whole number", { PORT: "70000" }],
])("the start stops with: %s", async (message, settings) => {
  await expect(launchServer(settings)).rejects.toThrow(
    `Exit code 1: The server cannot start: ${message}`,
  );
});

test("SIGTERM lets a push that is under way finish, then exits cleanly", async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const { api, url, stop } = await launchServer(settings);
  const { token } = await api.signUp();
  const push = request(`${url}/sync/push`, {
    method: "POST",
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(push, "continue");

  const exitCode = stop("SIGTERM");
  await eventually(() =>
    api.call("GET /health").then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(push.end(JSON.stringify([aSet()])), "response");
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);

  const next = await launchServer(settings);
  expect(await next.api.device(token).pullAll()).toHaveLength(1);
});

test("the data folder is private, and keeps no trace of a deleted account", async () => {
  const DATA_DIR = path.join(scratchFolder(), "not/yet/there");
  const { api, stop } = await launchServer({ DATA_DIR });
  const [gone, kept] = [await api.signUp(), await api.signUp()];
  await gone.pushAll([aNote("Sore elbow"), ...times(400, () => aSet())]);
  await api.call("DELETE /account", { token: gone.token });
  await stop();

  expect(readdirSync(DATA_DIR)).toEqual(["setchalk.sqlite"]);
  const file = path.join(DATA_DIR, "setchalk.sqlite");
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const bytes = readFileSync(file);
  const traces = [kept.email, gone.email, gone.user.id, "Sore elbow"];
  expect(traces.filter((trace) => bytes.includes(trace))).toEqual([kept.email]);
});

test("one IP address gets 2,000 sign-up calls, and its limit stops no one's sync", async () => {
  const { api } = await launchServer();
  const phone = await api.signUp();
  const attempt = (headers) =>
    outcome(api.call("POST /auth/signup", { json: { email: "" }, headers }));
  for (let calls = 1; calls < 2000; calls++) {
    expect(await attempt()).toBe("400 invalid_email");
  }
  expect(await attempt()).toBe("429 rate_limited");
  expect(await attempt(fromClient(1))).toBe("400 invalid_email");
  expect(await outcome(phone.pull())).toBe("200");
});

test("a caller that is not a trusted proxy cannot pose as many clients", async () => {
  const { api } = await launchServer({ TRUST_PROXY: "198.51.100.0/24" });
  const json = newCredentials();
  const answers = await Promise.all(
    times(11, (client) =>
      outcome(
        api.call("POST /auth/login", { json, headers: fromClient(client) }),
      ),
    ),
  );
  expect(answers).toContain("429 rate_limited");
});
