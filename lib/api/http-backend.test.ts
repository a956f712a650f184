import { failureMessage } from "./failure-message";
import { httpBackend } from "./http-backend";

const backend = httpBackend("https://api.example.com");
const CREDENTIALS = { email: "lifter@example.com", password: "secret" };

const answer = (body, init?) =>
  jest
    .spyOn(globalThis, "fetch")
    .mockImplementation(async () => new Response(body, init));
const errorOf = (call) =>
  call.then(
    () => undefined,
    (error) => error,
  );

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("a pull carries the token and its cursor", async () => {
  const fetch = answer(
    '{"records":{},"cursor":"2026-01-01T00:00:00Z","more":false}',
  );
  await backend.pull("abc", "2026-01-01T00:00:00+01:00");
  expect(fetch.mock.calls[0]).toMatchObject([
    "https://api.example.com/sync/pull?since=2026-01-01T00%3A00%3A00%2B01%3A00",
    { headers: { Authorization: "Bearer abc" } },
  ]);
});

test.each([
  [401, "wrong_password", /^Wrong password/],
  [409, "exists", /already exists/],
  [400, "weak_password", /at least 6 characters/],
  [503, "unavailable", /server/],
])("a %d %s has its own message", async (status, code, message) => {
  answer(JSON.stringify({ code, message: "" }), { status });
  expect(failureMessage(await errorOf(backend.signUp(CREDENTIALS)))).toMatch(
    message,
  );
});

test("a captive portal's 200 is no success for any call", async () => {
  answer("<html>Welcome to the gym's network</html>");
  for (const call of [
    backend.logIn(CREDENTIALS),
    backend.requestReset("a@example.com"),
    backend.deleteAccount("t"),
    backend.push("t", []),
    backend.pull("t", undefined),
  ].map(errorOf)) {
    expect(failureMessage(await call)).toMatch(/offline/);
  }
});

test("a proxy's refusal is told apart from our own", async () => {
  answer("Slow down", { status: 429, headers: { "Retry-After": "7" } });
  expect((await errorOf(backend.push("t", []))).failure).toEqual({
    status: 429,
    refusal: undefined,
    retryAfterMs: 7000,
  });
});

test("a call gives up after 15 s with the offline message", async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, "fetch")
    .mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener("abort", reject),
        ),
    );
  let message;
  backend
    .logIn(CREDENTIALS)
    .catch((error) => (message = failureMessage(error)));

  await jest.advanceTimersByTimeAsync(14_999);
  expect(message).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(message).toMatch(/offline/);
});
