import { setTimeout } from "node:timers/promises";

import type { App } from "@/server/src/http/app";
import { Refused } from "@/server/src/refused";

import type { Switches } from "./switches";

const APP_CALL = /^\/(auth\/|sync\/|account$)/;
const NEEDS_TOKEN = /^\/(sync\/|account$)/;

/** Makes the app's calls obey the switches. Health, the reset page and preflights are spared. */
export const addFaults = (app: App, switches: Switches): void => {
  app.addHook("preHandler", async ({ routeOptions: { url = "" }, body }) => {
    if (!APP_CALL.test(url)) return;
    if (switches.delayMs > 0) {
      await setTimeout(switches.delayMs, undefined, { ref: false });
    }
    const message = `The stand-in's ${switches.fault} switch is on.`;
    if (switches.fault === "5xx") throw new Refused("unavailable", message);
    if (switches.fault === "401" && NEEDS_TOKEN.test(url)) {
      throw new Refused("unauthorized", message);
    }
    if (switches.fault === "400" && Array.isArray(body) && body[0]) {
      const rejected = [{ docId: body[0].docId, reason: message }];
      throw new Refused("invalid_items", message, { rejected });
    }
  });

  app.addHook("onSend", async ({ routeOptions: { url = "" }, socket }) => {
    if (switches.fault !== "lost" || !APP_CALL.test(url)) return;
    // A browser silently repeats a call whose connection closed without one byte.
    await new Promise<void>((resolve) =>
      socket.end("HTTP/1.1 200 OK\r\nContent-Length: 1\r\n\r\n", resolve),
    );
    socket.destroy();
  });
};
