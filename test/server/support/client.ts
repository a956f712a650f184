import { randomUUID } from "node:crypto";

import {
  type Credentials,
  type Session,
  sessionSchema,
} from "@/contract/accounts";
import type { PullAnswer, PushItem } from "@/contract/sync";
import { inPushes } from "@/dev/histories";

export type Answer = { status: number; headers: Headers; body: any };

type CallOptions = {
  token?: string;
  json?: unknown;
  body?: string | URLSearchParams;
  headers?: Record<string, string>;
};

export const newCredentials = (): Credentials => ({
  email: `${randomUUID()}@example.test`,
  password: randomUUID(),
});

/** The tests stand where a reverse proxy would, and name a client as it does. */
export const fromClient = (client: number) => ({
  "x-forwarded-for": `192.0.2.${client}`,
});

/** With several addresses, calls go to each in turn, as from a load balancer. */
export const createClient = (...urls: string[]) => {
  let turn = 0;

  /** `route` is a method and a path, such as "GET /health". */
  const call = async (
    route: string,
    { token, json, body, headers }: CallOptions = {},
  ): Promise<Answer> => {
    const [method, path] = route.split(" ");
    const response = await fetch(`${urls[turn++ % urls.length]}${path}`, {
      method,
      body: body ?? JSON.stringify(json),
      headers: {
        ...(json !== undefined && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };

  const device = (token: string) => {
    const push = (json: unknown) => call("POST /sync/push", { token, json });
    const pull = (since?: string) =>
      call(
        `GET /sync/pull${since ? `?since=${encodeURIComponent(since)}` : ""}`,
        { token },
      );
    const pushAll = async (items: PushItem[]) => {
      for (const batch of inPushes(items)) bodyOf(await push(batch));
    };
    const pullPages = async (since?: string) => {
      const pages: PullAnswer[] = [];
      do pages.push(bodyOf(await pull(pages.at(-1)?.cursor ?? since)));
      while (pages.at(-1)?.more);
      return pages;
    };
    const pullAll = async (since?: string) =>
      (await pullPages(since)).flatMap(recordsOf);
    return { token, push, pull, pushAll, pullPages, pullAll };
  };

  const enter = async (route: string, { email, password }: Credentials) => {
    const { token, user }: Session = sessionSchema.parse(
      bodyOf(await call(route, { json: { email, password } })),
    );
    return { ...device(token), user, email, password };
  };

  return {
    call,
    device,
    signUp: (credentials = newCredentials()) =>
      enter("POST /auth/signup", credentials),
    logIn: (credentials: Credentials) => enter("POST /auth/login", credentials),
    askReset: (email: string, headers?: CallOptions["headers"]) =>
      call("POST /auth/reset", { json: { email }, headers }),
    submitReset: (token: string, password: string) =>
      call("POST /reset", { body: new URLSearchParams({ token, password }) }),
  };
};

export type Client = ReturnType<typeof createClient>;
export type Device = Awaited<ReturnType<Client["signUp"]>>;

/** The body of an answer that has to be a success. */
export const bodyOf = ({ status, body }: Answer) => {
  if (status !== 200) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
};

/** Such as "204" or "409 exists". */
export const outcome = async (answer: Answer | Promise<Answer>) => {
  const { status, body } = await answer;
  return body.code && body.message ? `${status} ${body.code}` : `${status}`;
};

export const recordsOf = (page: PullAnswer) =>
  Object.values(page.records).flat();
