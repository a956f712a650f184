import type { FastifyPluginAsync } from "fastify";

import { emailSchema, type Session } from "../../../contract/accounts";
import { isUsablePassword, PASSWORD_RULE } from "../accounts/passwords";
import { authenticate, closeSession } from "../accounts/sessions";
import { deleteAccount, findAccount, logIn, signUp } from "../accounts/users";
import { Refused } from "../refused";
import { createGuessLimit, OPEN_ROUTE } from "./rate-limits";
import { bearerToken, emailField, textField } from "./requests";
import type { Services } from "./services";

export const signInRoutes: FastifyPluginAsync<Services> = async (
  app,
  { db },
) => {
  const limitGuesses = createGuessLimit(app);

  app.post("/auth/signup", OPEN_ROUTE, async (request): Promise<Session> => {
    const email = emailField(request);
    const password = textField(request, "password");
    if (!isUsablePassword(password)) {
      throw new Refused("weak_password", PASSWORD_RULE);
    }
    return signUp(db, { email, password });
  });

  app.post("/auth/login", OPEN_ROUTE, async (request): Promise<Session> => {
    const email = emailSchema.safeParse(textField(request, "email")).data;
    const password = textField(request, "password");
    const account = email ? await findAccount(db, email) : undefined;
    // Guesses count against the stored hash, so a reset starts the count afresh.
    const target = account?.password_hash ?? email ?? "";
    const session = await limitGuesses(request, target, () =>
      logIn(db, account, password),
    );
    if (session) return session;
    throw new Refused("wrong_password", "Wrong e-mail or password.");
  });
};

export const signOutRoutes: FastifyPluginAsync<Services> = async (
  app,
  { db },
) => {
  // These calls take no body, but many clients label even an empty one as JSON.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, async () => undefined);

  app.post("/auth/logout", async (request, reply) => {
    await closeSession(db, bearerToken(request));
    return reply.code(204).send();
  });

  app.delete("/account", async (request, reply) => {
    await deleteAccount(db, await authenticate(db, bearerToken(request)));
    return reply.code(204).send();
  });
};
