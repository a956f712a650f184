import { hash } from "@node-rs/argon2";

import { hashPassword, matchesPassword } from "./passwords";

jest.mock("@node-rs/argon2", () => ({ hash: jest.fn() }));

test("a password for no account costs the same hash as a real one", async () => {
  await hashPassword("a guess");
  expect(await matchesPassword("a guess", undefined)).toBe(false);
  const [real, decoy] = hash.mock.calls;
  expect(decoy).toEqual(real);
});
