import * as z from "zod";

import type { App } from "@/server/src/http/app";
import { escapeHtml } from "@/server/src/http/reset-pages";
import type { Mail } from "@/server/src/mail/mailers";
import { Refused } from "@/server/src/refused";

import type { TestLogin } from "./logins";
import { FAULTS, switchChangesSchema, type Switches } from "./switches";

type Panel = { switches: Switches; logins: TestLogin[]; mail: Mail[] };

const faultChoices = (current: string): string[] =>
  Object.entries(FAULTS).map(
    ([fault, effect]) =>
      `<label><input type="radio" name="fault" value="${fault}" ${fault === current ? "checked" : ""}> <b>${fault}</b> ${effect}</label>`,
  );

const loginRow = ({ email, password, sets }: TestLogin): string =>
  `<tr><td>${email}<td>${password}<td>${sets}`;

const letter = ({ to, text }: Mail): string =>
  `<h3>${escapeHtml(to)}</h3><pre>${escapeHtml(text)}</pre>`;

const page = ({ switches, logins, mail }: Panel): string => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Setchalk stand-in</title>
<style>
  :root { color-scheme: light dark; font: 1rem/1.5 system-ui }
  body { max-width: 36rem; margin: auto; padding: 1rem }
  label { display: block; margin: .5rem 0 }
  th, td { padding-right: 1rem; text-align: left }
  td:first-child { overflow-wrap: anywhere }
  pre { white-space: pre-wrap; overflow-wrap: anywhere }
</style>
<h1>Setchalk stand-in</h1>
<form>
  <label>Delay in ms <input name="delayMs" type="number" min="0" value="${switches.delayMs}"></label>
  ${faultChoices(switches.fault).join("")}
  <output name="result"></output>
</form>
<h2>Test logins</h2>
<table><tr><th>E-mail<th>Password<th>Sets${logins.map(loginRow).join("")}</table>
<h2>Mail</h2>
${mail.map(letter).reverse().join("") || "<p>None yet. Reload after asking for a reset link."}
<script>
  const form = document.forms[0];
  form.onsubmit = () => false;
  form.onchange = async () => {
    const answer = await fetch("/switches", {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ delayMs: Number(form.delayMs.value), fault: form.fault.value }),
    });
    form.result.value = answer.ok ? "Saved." : (await answer.json()).message;
  };
</script>
</html>`;

export const addPanel = (app: App, panel: Panel): void => {
  app.get("/", async (_request, reply) =>
    reply.type("text/html; charset=utf-8").send(page(panel)),
  );
  app.get("/switches", async () => panel.switches);
  app.post("/switches", async ({ body }) => {
    const { data, error } = switchChangesSchema.safeParse(body);
    if (error) throw new Refused("invalid_request", z.prettifyError(error));
    return Object.assign(panel.switches, data);
  });
};
