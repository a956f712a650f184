import { issueResetToken } from "@/server/src/accounts/reset-links";

import { connectTo, describeOnBothDatabases } from "./support/backends";
import { outcome } from "./support/client";
import { aNote, aSet } from "./support/items";
import { launchServer } from "./support/launch";
import { cleanUp } from "./support/scratch";

afterEach(cleanUp);

describeOnBothDatabases("the log", (prepare) => {
  test("holds no password, token or workout data, even when a query fails", async () => {
    const settings = { ...(await prepare()), LOG_LEVEL: "debug" };
    const { api, stop, output } = await launchServer(settings);
    const db = await connectTo(settings);
    const phone = await api.logIn(await api.signUp());
    await phone.pushAll([aNote("Sore elbow"), aSet()]);
    await phone.push([aNote("Sore elbow".repeat(60))]);
    await phone.pullAll();
    await api.call("POST /auth/login", {
      body: `{"password":${phone.password}`,
      headers: { "content-type": "application/json" },
    });

    // PostgreSQL's error for this quotes the payload.
    await db.schema
      .createIndex("trap")
      .on("records")
      .column("payload")
      .unique()
      .execute();
    const set = aSet();
    const failure = phone.push([set, aSet(set.payload)]);
    expect(await outcome(failure)).toBe("503 unavailable");

    const token = await issueResetToken(db, phone.email);
    for (const path of ["/reset?token=", "/reset/", "/%E0%A4%A?token="]) {
      await api.call(`GET ${path}${token}`);
    }
    expect(await outcome(api.submitReset(token, "second secret"))).toBe("200");
    await stop();

    expect(output()).toContain('"route":"/reset"');
    expect(output()).toContain("Request failed");
    for (const secret of [
      ...[phone.email, phone.password, phone.token, token],
      ...["second secret", "Sore elbow", "lib-bench-press"],
    ]) {
      expect(output()).not.toContain(secret);
    }
  });
});
