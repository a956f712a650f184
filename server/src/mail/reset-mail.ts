import type { Mail } from "./mailers";

export const resetMail = (to: string, link: string): Mail => ({
  to,
  subject: "Reset your Setchalk password",
  text: `Open this link to choose a new Setchalk password:

${link}

It works once, within the next hour.

If you didn't ask for this, ignore it. Your password stays the same.
`,
});
