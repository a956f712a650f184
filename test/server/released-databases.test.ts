import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { FIXTURE_LOGIN } from "@/dev/stand-in/logins";

import { describeWithPostgres } from "./support/backends";
import { aSet, asPulled, byId } from "./support/items";
import { launchServer } from "./support/launch";
import { startPostgres } from "./support/postgres";
import { cleanUp, scratchFolder } from "./support/scratch";

// Each server-<version> folder holds the databases that the release wrote, and
// what a device sent to it and heard back. They are never written again.
const FIXTURES = path.join(__dirname, "../fixtures");
const RELEASES = readdirSync(FIXTURES).filter((name) => /^server-/.test(name));

afterEach(cleanUp);

describe.each(RELEASES)("%s", (release) => {
  const file = (name) => path.join(FIXTURES, release, name);

  const expectWhole = async (settings, transcript) => {
    const { user, beforeCursor, cursor, afterCursor } = JSON.parse(
      readFileSync(file(transcript), "utf8"),
    );
    const pulled = (items) =>
      byId(items.map((item) => asPulled(item, user.id)));
    const { api } = await launchServer(settings);

    const newPhone = await api.logIn(FIXTURE_LOGIN);
    expect(newPhone.user).toEqual(user);
    expect(byId(await newPhone.pullAll())).toEqual(
      pulled([...beforeCursor, ...afterCursor]),
    );

    const set = aSet();
    await newPhone.pushAll([set]);
    const oldPhone = api.device(FIXTURE_LOGIN.token);
    expect(byId(await oldPhone.pullAll(cursor))).toEqual(
      pulled([...afterCursor, set]),
    );
  };

  test("its SQLite file opens whole", async () => {
    const DATA_DIR = scratchFolder();
    copyFileSync(
      file("setchalk.sqlite"),
      path.join(DATA_DIR, "setchalk.sqlite"),
    );
    await expectWhole({ DATA_DIR }, "sqlite.json");
  });

  describeWithPostgres(`the PostgreSQL dump of ${release}`, () => {
    test("opens whole", async () => {
      const postgres = await startPostgres();
      await postgres.psql("-f", file("postgres.sql"));
      await expectWhole(postgres.settings, "postgres.json");
    });
  });
});
