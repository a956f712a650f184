import * as fc from "fast-check";

import { fromClient, outcome } from "../support/client";

const JSON_TYPE = { "content-type": "application/json" };
const WITH_BODY = [
  "POST /auth/signup",
  "POST /auth/login",
  "POST /auth/reset",
  "POST /sync/push",
  "POST /reset",
];

export const httpTests = (api) => {
  test("health answers 200", async () => {
    expect(await outcome(api.call("GET /health"))).toBe("200");
  });

  test.each([
    ["GET /nowhere", "404 not_found"],
    ["GET /auth/login", "404 not_found"],
    ["GET /%E0%A4%A", "400 invalid_request"],
  ])("%s is refused with %s", async (route, refusal) => {
    expect(await outcome(api.call(route))).toBe(refusal);
  });

  test("a page on any origin may delete, send a token and read Retry-After", async () => {
    const origin = "https://app.example.test";
    const { status, headers } = await api.call("OPTIONS /account", {
      headers: {
        origin,
        "access-control-request-method": "DELETE",
        "access-control-request-headers": "authorization",
      },
    });
    expect(status).toBe(204);
    expect(headers.get("access-control-allow-methods")).toContain("DELETE");
    expect(headers.get("access-control-allow-headers")).toBe("authorization");

    const refusal = await api.call("GET /sync/pull", { headers: { origin } });
    expect(Object.fromEntries(refusal.headers)).toMatchObject({
      "access-control-allow-origin": "*",
      "access-control-expose-headers": "Retry-After",
      "cache-control": "no-store",
    });
  });

  test.each(["POST /auth/logout", "DELETE /account"])(
    "%s takes an empty body labelled as JSON",
    async (route) => {
      const { token, pull } = await api.signUp();
      const options = { token, body: "", headers: JSON_TYPE };
      expect(await outcome(api.call(route, options))).toBe("204");
      expect((await pull()).status).toBe(401);
    },
  );

  test.each(WITH_BODY)("%s refuses a body it cannot read", async (route) => {
    const { token } = await api.signUp();
    for (const options of [
      {},
      { body: "", headers: JSON_TYPE },
      { body: '{"email":', headers: JSON_TYPE },
      { body: '{"__proto__":{"email":"a"}}', headers: JSON_TYPE },
      { body: "<a/>", headers: { "content-type": "text/xml" } },
      { json: null },
      { json: { email: 1, password: [], token: {} } },
    ]) {
      expect(await outcome(api.call(route, { token, ...options }))).toBe(
        "400 invalid_request",
      );
    }
  });

  test("no text in any field causes a server error", async () => {
    const unit = fc.constantFrom("a", "@", ".", " ", "\0", "\ud83d", "💪", "'");
    const text = fc.string({ unit });
    const email = fc.oneof(
      text,
      text.map((name) => `${name}@example.test`),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...WITH_BODY),
        fc.record({ email, password: text, token: text }),
        async (route, json) => {
          const headers = fromClient(200);
          const { status } = await api.call(route, { json, headers });
          expect(status).toBeLessThan(500);
        },
      ),
      { seed: 5, numRuns: 150 },
    );
  });
};
