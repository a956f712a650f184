import type { FastifyServerOptions } from "fastify";

/**
 * Logs name what they keep, since the rest can hold secrets: an address has a
 * reset token in it, and a database error quotes the row that it refused.
 */
export const logOptions = (level: string): FastifyServerOptions["logger"] => ({
  level,
  serializers: {
    req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
    err: ({ name, code, message, stack = "" }) => ({
      type: name,
      code,
      message,
      stack,
    }),
  },
});
