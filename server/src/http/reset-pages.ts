import { createHash } from "node:crypto";

import { PASSWORD_LENGTH } from "../../../contract/limits";

const STYLE = `
:root { color-scheme: light dark; --ground: #efeef3; --card: #fff; --text: #1a1a1a; --soft: #66666f; --fill: #00baab; --accent: #007268; --error: #c1261d }
@media (prefers-color-scheme: dark) {
  :root { --ground: #1a1a1a; --card: #27272a; --text: #fff; --soft: #9a9aa0; --fill: #00ccbb; --accent: #00ccbb; --error: #ff8078 }
}
* { box-sizing: border-box }
body { margin: 0; padding: 10vh 16px 16px; background: var(--ground); color: var(--text); font: 1rem/1.45 ui-rounded, system-ui, sans-serif }
main { max-width: 24rem; margin: auto; padding: 24px; border-radius: 12px; background: var(--card); overflow-wrap: anywhere }
header { color: var(--accent); font-weight: 800 }
h1 { margin: 4px 0 0; font-size: 1.4rem; line-height: 1.2 }
p { margin: 10px 0 0; color: var(--soft) }
p[role=alert] { color: var(--error) }
label { display: block; margin: 20px 0 6px; font-weight: 600 }
input, button { width: 100%; min-height: 48px; padding: 0 14px; border-radius: 12px; font: inherit }
input { border: 1px solid var(--soft); background: var(--ground); color: inherit }
button { margin-top: 20px; border: 0; background: var(--fill); color: #1a1a1a; font-weight: 700; cursor: pointer }
button:active { opacity: .7 }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
`;

const styleHash = createHash("sha256").update(STYLE).digest("base64");

/** The page's address holds the token, so it is never cached, framed or sent on as a referrer. */
export const PAGE_HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "content-security-policy": `default-src 'none'; style-src 'sha256-${styleHash}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  "referrer-policy": "no-referrer",
  "x-robots-tag": "noindex",
};

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const page = (title: string, body: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Setchalk</title>
<style>${STYLE}</style>
<main><header>Setchalk</header><h1>${title}</h1>${body}</main>
</html>`;

type Form = { email: string; token: string; error?: string };

// The action is relative because PUBLIC_URL may have a path.
export const formPage = ({ email, token, error }: Form): string =>
  page(
    "Choose a new password",
    `<p>For ${escapeHtml(email)}. Saving it signs you out on every device.</p>
<form method="post" action="reset">
<input type="hidden" name="token" value="${escapeHtml(token)}">
<input hidden autocomplete="username" value="${escapeHtml(email)}">
<label for="password">New password</label>
<input id="password" name="password" type="password" autocomplete="new-password" aria-describedby="hint" required autofocus>
<p id="hint"${error ? ' role="alert"' : ""}>${escapeHtml(error ?? `At least ${PASSWORD_LENGTH.min} characters.`)}</p>
<button type="submit">Save password</button>
</form>`,
  );

export const DONE_PAGE = page(
  "Password changed",
  "<p>Open Setchalk and sign in with your new password.</p>",
);

export const SPENT_PAGE = page(
  "This link no longer works",
  "<p>It has expired or was already used. If you just saved a new password, sign in with that.</p><p>For a new link, tap “Forgot password” in Setchalk.</p>",
);
