import { normalizeIP, type RateLimitOptions } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { Refused } from "../refused";

const MINUTE_MS = 60 * 1000;

export const rateLimited = (waitMs: number): Refused => {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  return new Refused(
    "rate_limited",
    `Too many attempts. Try again in ${minutes} min.`,
    { retryAfterSeconds: Math.ceil(waitMs / 1000) },
  );
};

/** Options of a route that needs no token. Its limit leaves room for a gym behind one IP address. */
export const OPEN_ROUTE = {
  bodyLimit: 32 * 1024,
  config: { rateLimit: { max: 2000, timeWindow: 10 * MINUTE_MS } },
};

type Limit = { max: number; minutes: number };
type Tally = {
  count: number;
  waitMs: number;
  takeBack: () => Promise<unknown>;
};
type Counter = (request: FastifyRequest, key: string) => Promise<Tally>;

/** Counts requests under a key that only the handler knows. The count stops one past `max`. */
const createCounter = (
  app: FastifyInstance,
  { max, minutes }: Limit,
): Counter => {
  const keys = new WeakMap<FastifyRequest, string>();
  const options: RateLimitOptions = {
    max: max + 1,
    timeWindow: minutes * MINUTE_MS,
    keyGenerator: (request) => keys.get(request) ?? "",
    // More keys than one IP address can make in a window, so it cannot evict its own.
    cache: 50_000,
  };
  const limiter = app.createRateLimit(options);
  return async (request, key) => {
    keys.set(request, key);
    const state = await limiter(request);
    return {
      count: state.isAllowed ? 0 : state.max - state.remaining,
      waitMs: state.isAllowed ? 0 : state.ttl,
      takeBack: () => limiter(request, { refund: true }),
    };
  };
};

const fromClient = (request: FastifyRequest, key: string): string =>
  `${normalizeIP(request.ip)} ${key}`;

const GUESSES_PER_CLIENT: Limit = { max: 10, minutes: 15 };
const GUESSES_IN_ALL: Limit = { max: 50, minutes: 60 };
const GUESSES_PER_CLIENT_UNDER_ATTACK = 2;

type GuessLimit = <Result>(
  request: FastifyRequest,
  target: string,
  guess: () => Promise<Result | undefined>,
) => Promise<Result | undefined>;

/**
 * Limits wrong guesses at one password. Only a client's own wrong guesses ever
 * shut it out, so strangers cannot lock the owner out; many guesses from
 * everywhere shrink each client's allowance instead.
 */
export const createGuessLimit = (app: FastifyInstance): GuessLimit => {
  const countOwn = createCounter(app, GUESSES_PER_CLIENT);
  const countAll = createCounter(app, GUESSES_IN_ALL);
  return async (request, target, guess) => {
    // Counted up front, or a burst of parallel guesses would all get through.
    const own = await countOwn(request, fromClient(request, target));
    if (own.count > GUESSES_PER_CLIENT.max) throw rateLimited(own.waitMs);
    const all = await countAll(request, target);
    if (
      all.count > GUESSES_IN_ALL.max &&
      own.count > GUESSES_PER_CLIENT_UNDER_ATTACK
    ) {
      throw rateLimited(own.waitMs);
    }

    const result = await guess();
    if (result) await Promise.all([own.takeBack(), all.takeBack()]);
    return result;
  };
};

const RESETS_PER_CLIENT: Limit = { max: 5, minutes: 60 };

export const createResetLimit = (
  app: FastifyInstance,
): ((request: FastifyRequest, email: string) => Promise<void>) => {
  const countOwn = createCounter(app, RESETS_PER_CLIENT);
  return async (request, email) => {
    const own = await countOwn(request, fromClient(request, email));
    if (own.count > RESETS_PER_CLIENT.max) throw rateLimited(own.waitMs);
  };
};
