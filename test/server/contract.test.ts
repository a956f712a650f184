import { accountTests } from "./contract/accounts";
import { badItemTests } from "./contract/bad-items";
import { httpTests } from "./contract/http";
import { pullTests } from "./contract/pull";
import { pushTests } from "./contract/push";
import { raceTests } from "./contract/races";
import { rateLimitTests } from "./contract/rate-limits";
import { resetTests } from "./contract/reset";
import {
  describeWithPostgres,
  embeddedBackend,
  postgresBackend,
  standInBackend,
} from "./support/backends";
import { createClient } from "./support/client";
import { cleanUp, eventually } from "./support/scratch";

const contractOf = (startBackend) => () => {
  // Filled in before the first test runs.
  const api = {};
  beforeAll(async () => {
    const backend = await startBackend();
    const mailTo = (email, count = 1) =>
      eventually(() => {
        const mail = backend.mail().filter(({ to }) => to === email);
        return mail.length >= count && mail.map(({ text }) => text);
      });
    Object.assign(api, backend, createClient(...backend.urls), { mailTo });
  });
  afterAll(cleanUp);

  describe("HTTP", () => httpTests(api));
  describe("accounts", () => accountTests(api));
  describe("password reset", () => resetTests(api));
  describe("rate limits", () => rateLimitTests(api));
  describe("push", () => pushTests(api));
  describe("push of bad items", () => badItemTests(api));
  describe("pull", () => pullTests(api));
  describe("races", () => raceTests(api));
};

describe("the contract on embedded SQLite", contractOf(embeddedBackend));
describe("the contract on the stand-in", contractOf(standInBackend));
describeWithPostgres(
  "the contract on PostgreSQL behind two processes",
  contractOf(postgresBackend),
);
