import { once } from "node:events";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import { newCredentials } from "./client";
import { onCleanUp } from "./scratch";

/** A real SMTP server on loopback that asks for a login and keeps what it is sent. */
export const startInbox = async () => {
  const { password } = newCredentials();
  const mail = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: (auth, _session, done) =>
      auth.password === password
        ? done(null, { user: auth.username })
        : done(new Error("Wrong password")),
    onData: async (stream, { envelope }, done) => {
      const { from, subject, text } = await PostalMime.parse(
        (await buffer(stream)).toString(),
      );
      for (const { address } of envelope.rcptTo) {
        mail.push({ to: address, from, subject, text });
      }
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onCleanUp(() => new Promise((resolve) => smtp.close(resolve)));

  const { port } = smtp.server.address();
  return { url: `smtp://setchalk:${password}@127.0.0.1:${port}`, mail };
};

export const linkIn = (text: string) => /https?:\/\/\S+/.exec(text)[0];

export const tokenIn = (text: string) =>
  new URL(linkIn(text)).searchParams.get("token");
