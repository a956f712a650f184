import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { createTransport } from "nodemailer";

export type Mail = { to: string; subject: string; text: string };
export type Mailer = (mail: Mail) => Promise<void>;

export const smtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport(url);
  return async ({ to, subject, text }) => {
    // As an object, the address is never parsed as a list of recipients.
    const recipient = { name: "", address: to };
    await transport.sendMail({ from, to: recipient, subject, text });
  };
};

/** Writes plain text, not MIME, whose line wrapping would break a link copied from the file. */
export const folderMailer =
  (folder: string): Mailer =>
  async ({ to, subject, text }) => {
    await mkdir(folder, { recursive: true });
    await writeFile(
      path.join(folder, `${Date.now()}-${randomUUID()}.txt`),
      `To: ${to}\nSubject: ${subject}\n\n${text}`,
    );
  };
