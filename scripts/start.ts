// npm start: the real server and the app, both open to the local network.
import getPort from "get-port";

import { DEFAULT_PORT } from "@/contract/default-port";

import { runCommand, stopProcess } from "./processes";
import { runApp } from "./run-app";
import { buildServer, startServer } from "./server-process";

runCommand(async () => {
  buildServer();
  const port = await getPort({
    port: Number(process.env.PORT) || DEFAULT_PORT,
  });
  const server = await startServer(port, {
    HOST: process.env.HOST || "0.0.0.0",
  });
  console.log(`The Setchalk server is on http://localhost:${port}`);
  await runApp(port);
  await stopProcess(server);
});
