import { fromClient, newCredentials, outcome } from "../support/client";
import { tokenIn } from "../support/inbox";
import { times } from "../support/items";

const OWNER = 250;

export const rateLimitTests = (api) => {
  const logIn = (client, email, password = "a guess") =>
    api.call("POST /auth/login", {
      json: { email, password },
      headers: fromClient(client),
    });
  const askReset = (client, email) => api.askReset(email, fromClient(client));
  // Each process keeps its own count.
  const perProcess = (count, call) =>
    Promise.all(times(count * api.urls.length, call));
  const countOf = (answers, status) =>
    answers.filter((answer) => answer.status === status).length /
    api.urls.length;

  test("a client gets ten guesses, account or not, and the owner still gets in", async () => {
    const { email, password } = await api.signUp();
    for (const target of [email, newCredentials().email]) {
      const answers = await perProcess(13, () => logIn(1, target));
      expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 3]);
    }

    const refused = await logIn(1, ` ${email.toUpperCase()}`, password);
    expect(await outcome(refused)).toBe("429 rate_limited");
    expect(refused.headers.get("retry-after")).toMatch(/^[1-9]\d*$/);
    expect(await outcome(logIn(OWNER, email, password))).toBe("200");

    const neighbour = await api.signUp();
    const answer = logIn(1, neighbour.email, neighbour.password);
    expect(await outcome(answer)).toBe("200");
  });

  test("guesses from many clients leave each only two, and the owner still gets in", async () => {
    const { email, password } = await api.signUp();
    await perProcess(50, (index) => logIn(index, email));
    expect(countOf(await perProcess(4, () => logIn(199, email)), 401)).toBe(2);
    expect(await outcome(logIn(OWNER, email, password))).toBe("200");
  });

  test("right passwords are not counted", async () => {
    const { email, password } = await api.signUp();
    for (let count = 0; count < 11 * api.urls.length; count++) {
      expect(await outcome(logIn(OWNER, email, password))).toBe("200");
    }
  });

  test("an owner who ran out of guesses gets in at once after a reset", async () => {
    const { email } = await api.signUp();
    const answers = await perProcess(11, () => logIn(OWNER, email));
    expect(countOf(answers, 429)).toBe(1);
    await askReset(OWNER, email);
    const token = tokenIn((await api.mailTo(email))[0]);
    await api.submitReset(token, "remembered");
    expect(await outcome(logIn(OWNER, email, "remembered"))).toBe("200");
  });

  test("a client may ask for five resets of an address, account or not", async () => {
    for (const { email } of [await api.signUp(), newCredentials()]) {
      const answers = await perProcess(7, () => askReset(1, email));
      expect([countOf(answers, 200), countOf(answers, 429)]).toEqual([5, 2]);
      expect(await outcome(askReset(OWNER, email))).toBe("200");
    }
  });
};
