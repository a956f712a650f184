import type * as z from "zod";

import { sessionSchema } from "@/contract/accounts";
import { refusalSchema } from "@/contract/refusals";
import { pullAnswerSchema, pushAnswerSchema } from "@/contract/sync";

import { type Backend, BackendError } from "./backend";

const TIMEOUT_MS = 15_000;

type Call = {
  method: "GET" | "POST" | "DELETE";
  url: string;
  token?: string;
  body?: unknown;
};
type Answer = { status: number; json: unknown };

const send = async ({ method, url, token, body }: Call): Promise<Answer> => {
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (body) headers["Content-Type"] = "application/json";

  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  const response = await fetch(url, {
    method,
    headers,
    body: JSON.stringify(body),
    signal: timeout.signal,
  }).catch(() => undefined);
  const json: unknown = await response?.json().catch(() => undefined);
  clearTimeout(timer);

  if (!response) throw new BackendError();
  if (response.ok) return { status: response.status, json };
  throw new BackendError({
    status: response.status,
    refusal: refusalSchema.safeParse(json).data,
    retryAfterMs:
      Number(response.headers.get("Retry-After")) * 1000 || undefined,
  });
};

// A captive portal answers 200 to anything, so only the expected answer counts as success.

const expectBody = async <T>(schema: z.ZodType<T>, call: Call): Promise<T> => {
  const parsed = schema.safeParse((await send(call)).json);
  if (!parsed.success) throw new BackendError();
  return parsed.data;
};

const expectDone = async (call: Call): Promise<void> => {
  const { status, json } = await send(call);
  if (status !== 204 && (call.method === "DELETE" || json === undefined))
    throw new BackendError();
};

export const httpBackend = (base: string): Backend => ({
  signUp: (body) =>
    expectBody(sessionSchema, {
      method: "POST",
      url: `${base}/auth/signup`,
      body,
    }),
  logIn: (body) =>
    expectBody(sessionSchema, {
      method: "POST",
      url: `${base}/auth/login`,
      body,
    }),
  requestReset: (email) =>
    expectDone({ method: "POST", url: `${base}/auth/reset`, body: { email } }),
  logOut: (token) =>
    expectDone({ method: "POST", url: `${base}/auth/logout`, token }),
  deleteAccount: (token) =>
    expectDone({ method: "DELETE", url: `${base}/account`, token }),
  push: (token, body) =>
    expectBody(pushAnswerSchema, {
      method: "POST",
      url: `${base}/sync/push`,
      token,
      body,
    }),
  pull: (token, since) =>
    expectBody(pullAnswerSchema, {
      method: "GET",
      url: `${base}/sync/pull${since ? `?since=${encodeURIComponent(since)}` : ""}`,
      token,
    }),
});
