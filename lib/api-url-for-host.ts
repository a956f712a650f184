import { DEFAULT_PORT } from "@/contract/default-port";

/**
 * The server's address as seen from a device that loaded the app from `host`.
 * "localhost" in the setting means that computer, since on a phone it would
 * otherwise name the phone itself.
 */
export const apiUrlForHost = (
  setting: string | undefined,
  host: string = "localhost",
): string =>
  (setting?.trim() || `http://localhost:${DEFAULT_PORT}`)
    .replace(/^http:\/\/localhost(?=[:/]|$)/, `http://${host}`)
    .replace(/\/+$/, "");
