import { connectTo, describeWithPostgres } from "./support/backends";
import { outcome } from "./support/client";
import { aSet, times } from "./support/items";
import { launchServer } from "./support/launch";
import { startPostgres } from "./support/postgres";
import { cleanUp, eventually } from "./support/scratch";

describeWithPostgres("faults of PostgreSQL", () => {
  let postgres;
  beforeAll(async () => {
    postgres = await startPostgres();
  });
  afterAll(cleanUp);

  const recovers = (api) =>
    eventually(async () => (await api.call("GET /health")).status === 200);

  test("servers that migrate an empty database at the same moment all start", async () => {
    for (let round = 0; round < 3; round++) {
      await postgres.psql(
        "-c",
        "drop schema public cascade; create schema public",
      );
      await Promise.all(times(4, () => connectTo(postgres.settings)));
      expect(await postgres.psql("-c", "select count(*) from users")).toBe("0");
    }
  });

  test("the server outlives a restart that cuts its idle connections", async () => {
    const { api } = await launchServer(postgres.settings);
    const phone = await api.signUp();
    await phone.pushAll([aSet()]);

    await postgres.stop();
    expect(await outcome(api.call("GET /health"))).toBe("503 unavailable");
    expect(await outcome(phone.push([aSet()]))).toBe("503 unavailable");

    await postgres.start();
    await recovers(api);
    expect(await phone.pullAll()).toHaveLength(1);
  });

  test("a push whose connection dies half way can be retried", async () => {
    const { api } = await launchServer(postgres.settings);
    const phone = await api.signUp();
    const items = [aSet()];
    const db = await connectTo(postgres.settings);

    await db.transaction().execute(async (blocker) => {
      await blocker.selectFrom("users").select("id").forUpdate().execute();
      const held = phone.push(items);
      await eventually(() =>
        postgres.psql(
          "-c",
          "select pg_terminate_backend(pid) from pg_locks where not granted",
        ),
      );
      expect(await outcome(held)).toBe("503 unavailable");
    });

    await phone.pushAll(items);
    expect(await phone.pullAll()).toHaveLength(1);
  });
});
