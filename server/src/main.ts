#!/usr/bin/env node
import { mkdir } from "node:fs/promises";
import path from "node:path";

import closeWithGrace from "close-with-grace";

import { openPostgres } from "./database/postgres";
import { openSqlite } from "./database/sqlite";
import type { Database } from "./database/tables";
import { createApp } from "./http/app";
import { folderMailer, type Mailer, smtpMailer } from "./mail/mailers";
import { readSettings, type ServerSettings } from "./settings";

const openDatabase = async (settings: ServerSettings): Promise<Database> => {
  if (settings.DATABASE_URL) return openPostgres(settings.DATABASE_URL);
  await mkdir(settings.DATA_DIR, { recursive: true });
  return openSqlite(path.join(settings.DATA_DIR, "setchalk.sqlite"));
};

const chooseMailer = (settings: ServerSettings): Mailer => {
  const { SMTP_URL, PUBLIC_URL, MAIL_FROM, DATA_DIR } = settings;
  if (!SMTP_URL || !PUBLIC_URL) {
    return folderMailer(path.join(DATA_DIR, "mail"));
  }
  return smtpMailer(
    SMTP_URL,
    MAIL_FROM ?? `Setchalk <no-reply@${new URL(PUBLIC_URL).hostname}>`,
  );
};

const start = async (): Promise<void> => {
  // The database and the mail folder are for this system user alone.
  process.umask(0o077);
  const settings = readSettings(process.env);
  const db = await openDatabase(settings);
  const app = await createApp({ db, mailer: chooseMailer(settings), settings });

  closeWithGrace({ logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, "Stopping after an error");
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
};

start().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has only a code.
  console.error(`The server cannot start: ${error.message || error.code}`);
  process.exit(1);
});
