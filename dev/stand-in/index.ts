import { formatISO } from "date-fns";

import { inPushes, sampleHistory } from "@/dev/histories";
import { signUp } from "@/server/src/accounts/users";
import { openSqlite } from "@/server/src/database/sqlite";
import type { Database } from "@/server/src/database/tables";
import { createApp } from "@/server/src/http/app";
import type { Mail } from "@/server/src/mail/mailers";
import { readSettings } from "@/server/src/settings";
import { storeItems } from "@/server/src/sync/push";

import { addFaults } from "./faults";
import { TEST_LOGINS, type TestLogin } from "./logins";
import { addPanel } from "./panel";
import type { Switches } from "./switches";

export type StandInOptions = {
  host?: string;
  /** 0 takes a free one. */
  port?: number;
  logins?: TestLogin[];
};

export type StandIn = {
  /** The API's address, which in a browser shows the switches. */
  url: string;
  /** Live: a change here applies to the next call. */
  switches: Switches;
  mail: Mail[];
  close: () => Promise<void>;
};

const addLogin = async (db: Database, login: TestLogin): Promise<void> => {
  const { user } = await signUp(db, login);
  const history = sampleHistory({
    userId: user.id,
    sets: login.sets,
    shape: login.shape,
    endDate: formatISO(new Date(), { representation: "date" }),
  });
  for (const items of inPushes(history)) await storeItems(db, user.id, items);
};

/** Starts the real server's code on a database that lives only in memory. */
export const startStandIn = async ({
  host = "127.0.0.1",
  port = 0,
  logins = TEST_LOGINS,
}: StandInOptions = {}): Promise<StandIn> => {
  const db = await openSqlite(":memory:");
  for (const login of logins) await addLogin(db, login);

  const switches: Switches = { delayMs: 0, fault: "none" };
  const mail: Mail[] = [];
  const app = await createApp({
    db,
    mailer: async (letter) => void mail.push(letter),
    settings: readSettings({ LOG_LEVEL: "warn" }),
  });
  addFaults(app, switches);
  addPanel(app, { switches, logins, mail });
  // Closing does not wait for calls that the delay is holding.
  app.addHook("preClose", async () => app.server.closeAllConnections());

  const url = await app.listen({ host, port });
  return { url, switches, mail, close: () => app.close() };
};
