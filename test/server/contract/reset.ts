import { newCredentials, outcome } from "../support/client";
import { linkIn, tokenIn } from "../support/inbox";
import { aSet, times } from "../support/items";

export const resetTests = (api) => {
  const tokenFor = async ({ email }) => {
    await api.askReset(email);
    return tokenIn((await api.mailTo(email))[0]);
  };
  const open = (token) => api.call(`GET /reset?token=${token}`);

  test("known and unknown addresses get one answer, and only the known get mail", async () => {
    const { email } = await api.signUp();
    const nobody = newCredentials().email;
    const unknown = await api.askReset(nobody);
    const known = await api.askReset(` ${email.toUpperCase()}`);
    expect([unknown.status, known.status]).toEqual([200, 200]);
    expect(unknown.body).toEqual(known.body);
    expect(await api.mailTo(email)).toHaveLength(1);
    expect(await api.mailTo(nobody, 0)).toEqual([]);
  });

  test("the link's host is not the caller's to choose", async () => {
    const { email } = await api.signUp();
    await api.askReset(email, { "x-forwarded-host": "elsewhere.example.test" });
    const [text] = await api.mailTo(email);
    expect(linkIn(text)).toBe(`${api.publicUrl}/reset?token=${tokenIn(text)}`);
  });

  test("a new password signs every device out and keeps the records", async () => {
    const phone = await api.signUp();
    const tablet = await api.logIn(phone);
    await phone.pushAll([aSet()]);
    const token = await tokenFor(phone);
    expect(await outcome(phone.pull())).toBe("200");

    const password = "a new one & 100% +💪";
    expect((await api.submitReset(token, password)).body).toContain(
      "Password changed",
    );
    expect(await outcome(phone.pull())).toBe("401 unauthorized");
    expect(await outcome(tablet.pull())).toBe("401 unauthorized");
    await expect(api.logIn(phone)).rejects.toThrow("wrong_password");
    const again = await api.logIn({ email: phone.email, password });
    expect(await again.pullAll()).toHaveLength(1);
  });

  test("neither opening the link nor a short password uses it up", async () => {
    const token = await tokenFor(await api.signUp());
    expect(await outcome(open(token))).toBe("200");
    expect(await outcome(open(token))).toBe("200");
    const short = await api.submitReset(token, "12345");
    expect(short.status).toBe(400);
    expect(short.body).toContain("6 to 1024 characters");
    expect(await outcome(api.submitReset(token, "123456"))).toBe("200");
  });

  test("a link works once, even in a race, and takes its siblings with it", async () => {
    const { email } = await api.signUp();
    await Promise.all([api.askReset(email), api.askReset(email)]);
    const tokens = (await api.mailTo(email, 2)).map(tokenIn);
    const results = await Promise.all(
      times(4, (index) =>
        outcome(api.submitReset(tokens[index % 2], `choice ${index}`)),
      ),
    );
    expect([...results].sort()).toEqual(["200", "410", "410", "410"]);
    await api.logIn({ email, password: `choice ${results.indexOf("200")}` });
    for (const token of tokens) expect(await outcome(open(token))).toBe("410");
  });

  test("a link is no session token, and a session token no link", async () => {
    const phone = await api.signUp();
    const link = api.device(await tokenFor(phone));
    expect(await outcome(link.pull())).toBe("401 unauthorized");
    expect(await outcome(api.submitReset(phone.token, "123456"))).toBe("410");
  });

  test("the page keeps its address to itself and shows the e-mail as text", async () => {
    const { email, password } = newCredentials();
    const phone = await api.signUp({ email: `o'k&lt${email}`, password });
    const { headers, body } = await open(await tokenFor(phone));
    expect(headers.get("referrer-policy")).toBe("no-referrer");
    expect(headers.get("cache-control")).toBe("no-store");
    expect(headers.get("content-security-policy")).toContain(
      "default-src 'none'",
    );
    expect(body).toContain(`o&#39;k&#38;lt${email}`);
  });
};
