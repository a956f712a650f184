import { once } from "node:events";
import { request } from "node:http";
import { createServer } from "node:net";

import { mailInFolder } from "./support/backends";
import { fromClient, outcome } from "./support/client";
import { linkIn, startInbox, tokenIn } from "./support/inbox";
import { times } from "./support/items";
import { launchServer } from "./support/launch";
import {
  cleanUp,
  eventually,
  onCleanUp,
  scratchFolder,
} from "./support/scratch";

const PUBLIC_URL = "https://gym.example.test/setchalk/";

afterEach(cleanUp);

const withSmtp = async (settings = {}) => {
  const { url, mail } = await startInbox();
  const server = await launchServer({ SMTP_URL: url, PUBLIC_URL, ...settings });
  const { email } = await server.api.signUp();
  return { ...server, mail, email };
};

test("the mail goes through SMTP with a working link under PUBLIC_URL", async () => {
  const { api, mail, email } = await withSmtp();
  await api.askReset(email);
  const { text, ...heading } = await eventually(() => mail[0]);
  expect(heading).toEqual({
    to: email,
    from: { name: "Setchalk", address: "no-reply@gym.example.test" },
    subject: "Reset your Setchalk password",
  });
  expect(linkIn(text)).toBe(`${PUBLIC_URL}reset?token=${tokenIn(text)}`);
  await api.submitReset(tokenIn(text), "brand new");
  await api.logIn({ email, password: "brand new" });
});

test("a crowd can send one address five mails an hour, all out before the server stops", async () => {
  const MAIL_FROM = "desk@example.test";
  const { api, mail, email, stop } = await withSmtp({ MAIL_FROM });
  const answers = await Promise.all(
    times(20, (client) => outcome(api.askReset(email, fromClient(client)))),
  );
  expect(answers).toEqual(times(20, () => "200"));
  expect(await stop()).toBe(0);
  expect(mail.map(({ from }) => from.address)).toEqual(
    times(5, () => MAIL_FROM),
  );
});

test("the answer does not wait for the mail server, whose failure is logged", async () => {
  const mute = createServer().listen(0, "127.0.0.1");
  await once(mute, "listening");
  onCleanUp(() => mute.close());
  const connected = once(mute, "connection");
  const SMTP_URL = `smtp://127.0.0.1:${mute.address().port}`;
  const { api, email, output } = await withSmtp({ SMTP_URL });

  expect(await outcome(api.askReset(email))).toBe("200");
  expect(output()).not.toContain("Reset mail was not sent");
  (await connected)[0].end("554 No service\r\n");
  await eventually(() => output().includes("Reset mail was not sent"));
  expect(await outcome(api.call("GET /health"))).toBe("200");
});

test("mail that could not be sent does not count against the address", async () => {
  const DATA_DIR = scratchFolder();
  const { api, mail, email } = await withSmtp({ DATA_DIR });
  const SMTP_URL = (await startInbox()).url.replace("@", "wrong@");
  const broken = await launchServer({ DATA_DIR, SMTP_URL, PUBLIC_URL });
  await Promise.all(times(5, () => broken.api.askReset(email)));
  await broken.stop();

  await api.askReset(email);
  expect((await eventually(() => mail[0])).to).toBe(email);
});

test("with no settings, the link names the server's own address and not the Host header", async () => {
  const DATA_DIR = scratchFolder();
  const { api, url } = await launchServer({ DATA_DIR });
  const { email } = await api.signUp();
  const headers = {
    host: "elsewhere.example.test",
    "content-type": "application/json",
  };
  request(`${url}/auth/reset`, { method: "POST", headers, agent: false }).end(
    JSON.stringify({ email }),
  );
  const text = await eventually(() => mailInFolder(DATA_DIR)[0]?.text);
  expect(new URL(linkIn(text)).origin).toBe(url);
});
