import type { Credentials } from "@/contract/accounts";
import type { HistoryShape } from "@/dev/histories";

export type TestLogin = Credentials & { sets: number; shape: HistoryShape };

export const TEST_PASSWORD = "chalk-up";

const login = (
  name: string,
  sets: number,
  shape: HistoryShape = "typical",
): TestLogin => ({
  email: `${name}@example.test`,
  password: TEST_PASSWORD,
  sets,
  shape,
});

export const TEST_LOGINS: TestLogin[] = [
  login("empty", 0),
  login("week", 77),
  login("quarter", 1_000),
  login("year", 4_000),
  login("decade", 40_000),
  login("huge-days", 4_000, "huge-days"),
  login("many-exercises", 4_000, "many-exercises"),
];

/** The account in the released databases under test/fixtures, and its open session. */
export const FIXTURE_LOGIN = {
  email: "fixture@example.test",
  password: "kept since 1.0",
  token: "session-kept-since-1.0",
};
