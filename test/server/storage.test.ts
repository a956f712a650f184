import {
  issueResetToken,
  resetPassword,
} from "@/server/src/accounts/reset-links";
import { findAccount, logIn } from "@/server/src/accounts/users";
import { storeItems } from "@/server/src/sync/push";

import { connectTo, describeOnBothDatabases } from "./support/backends";
import { outcome } from "./support/client";
import { aNote, aSet } from "./support/items";
import { launchServer } from "./support/launch";
import { cleanUp } from "./support/scratch";

const MINUTE = 60_000;
const DAY = 86_400_000;

describeOnBothDatabases("what is stored", (prepare) => {
  let settings, api, db, phone;
  beforeAll(async () => {
    settings = await prepare();
    ({ api } = await launchServer(settings));
    db = await connectTo(settings);
  });
  beforeEach(async () => {
    await db.deleteFrom("users").execute();
    await db.deleteFrom("sessions").execute();
    phone = await api.signUp();
  });
  afterAll(cleanUp);

  const everything = async () => {
    const tables = {};
    for (const { name } of await db.introspection.getTables()) {
      tables[name] = await db.selectFrom(name).selectAll().execute();
    }
    return tables;
  };
  const letPass = async (ms) => {
    for (const table of ["sessions", "reset_links"]) {
      await db
        .updateTable(table)
        .set((eb) => ({ expires_at: eb("expires_at", "-", ms) }))
        .execute();
    }
  };
  const deleteAccount = () =>
    api.call("DELETE /account", { token: phone.token });

  test("passwords and tokens are there only as hashes", async () => {
    const resetToken = await issueResetToken(db, phone.email);
    const stored = JSON.stringify(await everything());
    expect(stored).toContain("$argon2id$v=19$m=19456,t=2,p=1$");
    for (const secret of [phone.password, phone.token, resetToken]) {
      expect(stored).not.toContain(secret);
    }
  });

  test("a session lasts while in use, and ends after a year unused", async () => {
    for (const days of [364, 364, 364]) {
      await letPass(days * DAY);
      expect(await outcome(phone.pull())).toBe("200");
    }
    await letPass(365 * DAY);
    expect(await outcome(phone.pull())).toBe("401 unauthorized");
  });

  test("a reset link is good for an hour", async () => {
    const token = await issueResetToken(db, phone.email);
    await letPass(58 * MINUTE);
    expect(await outcome(api.call(`GET /reset?token=${token}`))).toBe("200");
    await letPass(2 * MINUTE);
    expect(await outcome(api.submitReset(token, "too late"))).toBe("410");
  });

  test("only token hashes outlive an account, until they expire", async () => {
    await phone.pushAll([aSet(), aNote("Private")]);
    await issueResetToken(db, phone.email);
    const [session] = (await everything()).sessions;
    await deleteAccount();
    expect(await everything()).toEqual({
      users: [],
      records: [],
      reset_links: [],
      sessions: [{ ...session, user_id: null }],
    });

    await letPass(364 * DAY);
    expect(await outcome(phone.pull())).toBe("401 account_deleted");
    await letPass(DAY);
    await launchServer(settings);
    expect((await everything()).sessions).toEqual([]);
  });

  test("a push admitted just before the deletion stores nothing", async () => {
    await deleteAccount();
    await expect(storeItems(db, phone.user.id, [aSet()])).rejects.toMatchObject(
      {
        code: "account_deleted",
      },
    );
    expect((await everything()).records).toEqual([]);
  });

  test("a login that began just before a reset gets no session", async () => {
    const asLoginSawIt = await findAccount(db, phone.email);
    const token = await issueResetToken(db, phone.email);
    await resetPassword(db, {
      userId: phone.user.id,
      token,
      password: "newer!",
    });
    expect(await logIn(db, asLoginSawIt, phone.password)).toBeUndefined();
    expect((await everything()).sessions).toEqual([]);
  });
});
