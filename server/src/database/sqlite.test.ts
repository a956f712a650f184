import { setImmediate } from "node:timers/promises";

import { openSqlite } from "./sqlite";

test("a queue of queries lets the event loop turn between them", async () => {
  const db = await openSqlite(":memory:");
  const finished = [];
  const queries = [1, 2, 3, 4, 5].map(async (number) => {
    await db.selectFrom("users").selectAll().execute();
    finished.push(number);
  });

  await queries[0];
  await setImmediate();
  expect(finished.length).toBeLessThanOrEqual(2);
  await Promise.all(queries);
  expect(finished).toEqual([1, 2, 3, 4, 5]);
  await db.destroy();
});
