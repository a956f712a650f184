// npm run dev: the app on the in-memory stand-in.
import getPort from "get-port";

import { DEFAULT_PORT } from "@/contract/default-port";
import { runCommand } from "@/scripts/processes";
import { runApp } from "@/scripts/run-app";

import { startStandIn } from "./stand-in";
import { TEST_LOGINS } from "./stand-in/logins";

runCommand(async () => {
  const port = await getPort({ port: DEFAULT_PORT + 1 });
  const standIn = await startStandIn({
    host: process.env.HOST || "0.0.0.0",
    port,
  });
  const url = `http://localhost:${port}`;
  console.table(TEST_LOGINS);
  console.log(`Switches for delay and failure: ${url}`);
  await runApp(url);
  await standIn.close();
});
