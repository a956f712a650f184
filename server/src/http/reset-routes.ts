import { setImmediate } from "node:timers/promises";

import formBody from "@fastify/formbody";
import type { FastifyPluginAsync, FastifyReply } from "fastify";

import { isUsablePassword, PASSWORD_RULE } from "../accounts/passwords";
import {
  findResetOwner,
  issueResetToken,
  resetPassword,
  withdrawResetToken,
} from "../accounts/reset-links";
import { resetMail } from "../mail/reset-mail";
import { createResetLimit, OPEN_ROUTE } from "./rate-limits";
import { emailField, textField } from "./requests";
import { DONE_PAGE, formPage, PAGE_HEADERS, SPENT_PAGE } from "./reset-pages";
import type { Services } from "./services";

export const resetMailRoutes: FastifyPluginAsync<Services> = async (
  app,
  { db, mailer, settings },
) => {
  const limitResets = createResetLimit(app);
  const deliveries = new Set<Promise<unknown>>();

  // Never the request's Host header, which its sender chooses.
  let publicUrl = settings.PUBLIC_URL?.replace(/\/+$/, "");
  app.addHook("onListen", async () => {
    publicUrl ??= app.listeningOrigin.replace(
      /\/\/(0\.0\.0\.0|\[::\]):/,
      "//localhost:",
    );
  });

  const deliver = async (email: string): Promise<void> => {
    // The answer leaves first, so its timing says nothing of the address.
    await setImmediate();
    const token = await issueResetToken(db, email);
    if (!token) return;
    try {
      await mailer(resetMail(email, `${publicUrl}/reset?token=${token}`));
    } catch (error) {
      await withdrawResetToken(db, token);
      throw error;
    }
  };

  app.post("/auth/reset", OPEN_ROUTE, async (request) => {
    const email = emailField(request);
    await limitResets(request, email);
    const delivery: Promise<unknown> = deliver(email)
      .catch((err) => app.log.error({ err }, "Reset mail was not sent"))
      .finally(() => deliveries.delete(delivery));
    deliveries.add(delivery);
    return {};
  });

  app.addHook("onClose", async () => {
    await Promise.all(deliveries);
  });
};

const show = (
  reply: FastifyReply,
  status: number,
  html: string,
): FastifyReply => reply.code(status).headers(PAGE_HEADERS).send(html);

export const resetPageRoutes: FastifyPluginAsync<Services> = async (
  app,
  { db },
) => {
  await app.register(formBody);

  // Mail scanners open links too, so opening one spends nothing.
  app.get<{ Querystring: { token?: unknown } }>(
    "/reset",
    OPEN_ROUTE,
    async (request, reply) => {
      const token = String(request.query.token);
      const owner = await findResetOwner(db, token);
      return owner
        ? show(reply, 200, formPage({ email: owner.email, token }))
        : show(reply, 410, SPENT_PAGE);
    },
  );

  app.post("/reset", OPEN_ROUTE, async (request, reply) => {
    const token = textField(request, "token");
    const password = textField(request, "password");
    const owner = await findResetOwner(db, token);
    if (owner && !isUsablePassword(password)) {
      const form = { email: owner.email, token, error: PASSWORD_RULE };
      return show(reply, 400, formPage(form));
    }
    const changed =
      owner && (await resetPassword(db, { userId: owner.id, token, password }));
    return changed ? show(reply, 200, DONE_PAGE) : show(reply, 410, SPENT_PAGE);
  });
};
