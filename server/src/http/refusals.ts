import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import type { Refusal, RefusalCode } from "../../../contract/refusals";
import { Refused } from "../refused";

const STATUS: Record<RefusalCode, number> = {
  weak_password: 400,
  invalid_email: 400,
  invalid_items: 400,
  invalid_since: 400,
  invalid_request: 400,
  wrong_password: 401,
  unauthorized: 401,
  account_deleted: 401,
  not_found: 404,
  exists: 409,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
};

const asRefused = (error: FastifyError, request: FastifyRequest): Refused => {
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new Refused("too_large", `Send at most ${bodyLimit} bytes.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refused("invalid_request", error.message);
  }
  request.log.error({ err: error, req: request }, "Request failed");
  return new Refused("unavailable", "The server cannot answer right now.");
};

/** Answers any error in the contract's `{code, message}` shape. */
export const sendRefusal = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const { code, message, details } =
    error instanceof Refused ? error : asRefused(error, request);
  if (details.retryAfterSeconds) {
    reply.header("retry-after", details.retryAfterSeconds);
  }
  // Hanging up on a client that is still sending would look to it like a network
  // fault, and it would send the same push again instead of splitting it.
  if (code === "too_large") reply.header("connection", "keep-alive");
  const refusal: Refusal = { code, message, rejected: details.rejected };
  reply.code(STATUS[code]).send(refusal);
};
