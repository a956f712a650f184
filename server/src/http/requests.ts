import type { FastifyRequest } from "fastify";

import { emailSchema } from "../../../contract/accounts";
import { Refused } from "../refused";

/** Empty when the request has none, which matches no session. */
export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

export const textField = (request: FastifyRequest, name: string): string => {
  const value = (request.body as Record<string, unknown> | undefined)?.[name];
  if (typeof value === "string") return value;
  throw new Refused("invalid_request", `Send "${name}" as text in the body.`);
};

export const emailField = (request: FastifyRequest): string => {
  const { data } = emailSchema.safeParse(textField(request, "email"));
  if (data) return data;
  throw new Refused("invalid_email", "This is not an e-mail address.");
};
