// The production web build on loopback, for browser tests, screenshots and the
// benchmark:
//
//   await buildPreview();
//   const { url, apiUrl, stop } = await startPreview();
import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, request as httpRequest } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import getPort from "get-port";
import sirv from "sirv";

import { runExpo } from "@/scripts/expo-cli";
import { isRunning, ROOT, stopProcess } from "@/scripts/processes";
import { buildServer, spawnServer } from "@/scripts/server-process";

export type Preview = {
  url: string;
  apiUrl: string;
  stop: () => Promise<void>;
};

export const WEB_BUILD_DIR = path.join(ROOT, ".cache/web");

// A relative address lets one build serve any backend on any port.
const API_PATH = "/api";

/** Builds the server and the web app. REUSE_BUILD=1 keeps the last build. */
export const buildPreview = async (): Promise<void> => {
  if (process.env.REUSE_BUILD && existsSync(WEB_BUILD_DIR)) return;
  buildServer();
  await runExpo(
    ["export", "--platform", "web", "--output-dir", WEB_BUILD_DIR],
    { EXPO_PUBLIC_API_URL: API_PATH },
  );
};

/** Serves the web build, and passes its API calls on to the given backend. */
export const serveWebBuild = async (apiUrl: string): Promise<Preview> => {
  const serveFile = sirv(WEB_BUILD_DIR, { dev: true, etag: true });
  const web = createServer((request, response) => {
    const { url = "", method, headers } = request;
    if (!url.startsWith(`${API_PATH}/`)) return serveFile(request, response);

    const target = apiUrl + url.slice(API_PATH.length);
    const call = httpRequest(target, { method, headers }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode ?? 502, answer.headers)),
    );
    request.pipe(call).on("error", () => response.destroy());
  });
  await once(web.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(web.address() as AddressInfo).port}`,
    apiUrl,
    stop: async () => {
      web.close().closeAllConnections();
      await once(web, "close");
    },
  };
};

const waitUntilUp = async (
  server: ChildProcess,
  apiUrl: string,
): Promise<void> => {
  while (isRunning(server)) {
    const health = await fetch(`${apiUrl}/health`).catch(() => null);
    if (health?.ok) return;
    await sleep(100);
  }
  throw new Error("The server stopped as it started.");
};

/** Serves the web build against the real server, on an empty throwaway database. */
export const startPreview = async (): Promise<
  Preview & { dataDir: string }
> => {
  const dataDir = await mkdtemp(path.join(tmpdir(), "setchalk-"));
  const port = await getPort({ host: "127.0.0.1" });
  const apiUrl = `http://127.0.0.1:${port}`;
  const server = spawnServer({
    PORT: String(port),
    HOST: "127.0.0.1",
    DATA_DIR: dataDir,
    PUBLIC_URL: apiUrl,
    // A real database or mail server set in the shell must stay untouched.
    DATABASE_URL: undefined,
    SMTP_URL: undefined,
  });
  await waitUntilUp(server, apiUrl);
  const web = await serveWebBuild(apiUrl);

  return {
    ...web,
    dataDir,
    stop: async () => {
      await web.stop();
      await stopProcess(server);
      await rm(dataDir, { recursive: true });
    },
  };
};
