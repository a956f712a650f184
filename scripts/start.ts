// npm start: the real server and the app, both open to the local network.
// With EXPO_PUBLIC_API_URL set, the app alone, on the server that it names.
import getPort from "get-port";

import { DEFAULT_PORT } from "@/contract/default-port";

import { runCommand, stopProcess } from "./processes";
import { runApp } from "./run-app";
import { buildServer, spawnServer } from "./server-process";

runCommand(async () => {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return runApp(process.env.EXPO_PUBLIC_API_URL);
  }

  buildServer();
  const port = await getPort({
    port: Number(process.env.PORT) || DEFAULT_PORT,
  });
  const server = spawnServer({
    HOST: process.env.HOST || "0.0.0.0",
    PORT: String(port),
  });
  console.log(`Starting the Setchalk API on port ${port}, and then the app.`);
  await runApp(`http://localhost:${port}`, server);
  await stopProcess(server);
});
