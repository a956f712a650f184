import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import { fastify, type FastifyInstance, LogController } from "fastify";

import { deleteExpiredTokens } from "../accounts/tokens";
import type { Database } from "../database/tables";
import { Refused } from "../refused";
import { signInRoutes, signOutRoutes } from "./account-routes";
import { logOptions } from "./log-options";
import { rateLimited } from "./rate-limits";
import { sendRefusal } from "./refusals";
import { resetMailRoutes, resetPageRoutes } from "./reset-routes";
import type { Services } from "./services";
import { syncRoutes } from "./sync-routes";

export type App = FastifyInstance;

const SWEEP_INTERVAL_MS = 60 * 60 * 1000;

const tendDatabase = async (app: App, db: Database): Promise<void> => {
  const sweep = (): Promise<void> =>
    deleteExpiredTokens(db).catch((err) =>
      app.log.error({ err }, "Expired tokens were not deleted"),
    );
  await sweep();
  const timer = setInterval(sweep, SWEEP_INTERVAL_MS).unref();
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await db.destroy();
  });
};

/** Builds the HTTP server, not yet listening. Closing it closes the database. */
export const createApp = async (services: Services): Promise<App> => {
  const { db, settings } = services;
  const app = fastify({
    logger: logOptions(settings.LOG_LEVEL),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  });
  await tendDatabase(app, db);

  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(async () => {
    throw new Refused("not_found", "There is no such call.");
  });
  app.addHook("onSend", async (_request, reply) => {
    reply.header("cache-control", "no-store");
    reply.header("x-content-type-options", "nosniff");
    // A connection kept alive after its last answer would hold up the shutdown.
    if (!app.server.listening) reply.header("connection", "close");
  });
  app.addHook("onResponse", async (req, { statusCode, elapsedTime }) => {
    req.log.debug({ req, statusCode, ms: Math.round(elapsedTime) }, "Answered");
  });

  // Any origin may call, since nothing rests on cookies.
  await app.register(cors, {
    methods: ["GET", "POST", "DELETE"],
    exposedHeaders: ["Retry-After"],
    maxAge: 7200,
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { ttl }) => rateLimited(ttl),
  });

  app.get("/health", async () => {
    await db.selectFrom("users").select("id").limit(1).execute();
    return { status: "ok" };
  });
  await app.register(signInRoutes, services);
  await app.register(signOutRoutes, services);
  await app.register(resetMailRoutes, services);
  await app.register(resetPageRoutes, services);
  await app.register(syncRoutes, services);
  return app;
};
