import { BackendError } from "../api/backend";
import { SyncScheduler } from "./sync-scheduler";

let seconds, outcome, scheduler;

const failing = (failure?) => () => Promise.reject(new BackendError(failure));
const pass = (time) => jest.advanceTimersByTimeAsync(time * 1000);

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  seconds = [];
  outcome = async () => {};
  scheduler = new SyncScheduler({
    sync: () => {
      seconds.push(Date.now() / 1000);
      return outcome();
    },
    onSuccess: () => {},
    onFailure: () => {},
  });
});
afterEach(() => jest.useRealTimers());

test("retries wait 2 s, 4 s and so on up to 5 min, whatever is saved meanwhile", async () => {
  outcome = failing();
  scheduler.syncNow();
  await pass(3);
  scheduler.noteSave();
  await pass(1200);

  expect(seconds.slice(1).map((time, index) => time - seconds[index])).toEqual([
    2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
  ]);
  expect(scheduler.attempts).toBe(11);
});

test("a reconnect syncs at once and resets the backoff", async () => {
  outcome = failing();
  scheduler.syncNow();
  await pass(20);
  scheduler.syncNow();
  await pass(3);
  expect(seconds).toEqual([0, 2, 6, 14, 20, 22]);
});

test("a 429 waits for its Retry-After", async () => {
  outcome = failing({ status: 429, retryAfterMs: 40_000 });
  scheduler.syncNow();
  await pass(41);
  expect(seconds).toEqual([0, 40]);
});

test("it syncs every 30 s in the foreground, and on leaving and returning", async () => {
  scheduler.syncNow();
  await pass(70);
  scheduler.setForeground(false);
  await pass(200);
  scheduler.setForeground(true);
  await pass(31);
  expect(seconds).toEqual([0, 30, 60, 70, 270, 300]);
});

test("a save during a run gets a run of its own afterwards", async () => {
  outcome = () => new Promise((resolve) => setTimeout(resolve, 5000));
  scheduler.syncNow();
  scheduler.noteSave();
  await pass(20);
  expect(seconds).toEqual([0, 5.5]);
});

test("nothing runs once stopped", async () => {
  scheduler.syncNow();
  scheduler.stop();
  await pass(100);
  scheduler.noteSave();
  await pass(100);
  expect(seconds).toEqual([0]);
});
