import compress from "@fastify/compress";
import type { FastifyPluginAsync } from "fastify";

import { MAX_PUSH_BYTES } from "../../../contract/limits";
import { instantSchema } from "../../../contract/records";
import type { PushAnswer } from "../../../contract/sync";
import { authenticate } from "../accounts/sessions";
import { Refused } from "../refused";
import { pullPage } from "../sync/pull";
import { storeItems } from "../sync/push";
import { readPushItems } from "../sync/push-items";
import { bearerToken } from "./requests";
import type { Services } from "./services";

const sinceSchema = instantSchema.optional();

export const syncRoutes: FastifyPluginAsync<Services> = async (app, { db }) => {
  await app.register(compress, {
    encodings: ["gzip"],
    // Ids make up most of a compressed page, so higher levels gain little.
    zlibOptions: { level: 1, chunkSize: 128 * 1024 },
    globalDecompression: false,
  });

  // On arrival, so that a stranger's body is never read.
  app.decorateRequest("userId", "");
  app.addHook("onRequest", async (request) => {
    const userId = await authenticate(db, bearerToken(request));
    request.setDecorator("userId", userId);
  });

  app.post(
    "/sync/push",
    { bodyLimit: MAX_PUSH_BYTES },
    async (request): Promise<PushAnswer> => {
      const userId = request.getDecorator<string>("userId");
      const items = readPushItems(request.body, userId);
      await storeItems(db, userId, items);
      return { accepted: items.map(({ docId }) => docId) };
    },
  );

  app.get<{ Querystring: { since?: unknown } }>(
    "/sync/pull",
    async (request, reply) => {
      const since = sinceSchema.safeParse(request.query.since || undefined);
      if (!since.success) {
        throw new Refused("invalid_since", "Send since as an ISO 8601 time.");
      }
      const userId = request.getDecorator<string>("userId");
      const page = await pullPage(db, userId, since.data);
      return reply.type("application/json").send(page);
    },
  );
};
