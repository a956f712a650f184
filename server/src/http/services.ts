import type { Database } from "../database/tables";
import type { Mailer } from "../mail/mailers";
import type { ServerSettings } from "../settings";

export type Services = {
  db: Database;
  mailer: Mailer;
  settings: ServerSettings;
};
