import { newCredentials, outcome } from "../support/client";
import { aSet, edited, someSettings } from "../support/items";

export const accountTests = (api) => {
  const signUp = (fields) =>
    api.call("POST /auth/signup", { json: { ...newCredentials(), ...fields } });
  const logIn = (email, password) =>
    api.call("POST /auth/login", { json: { email, password } });

  test("sign-up gives a token and the user, and nothing else", async () => {
    const { email } = newCredentials();
    const { status, body } = await signUp({ email });
    expect(status).toBe(200);
    expect(body).toEqual({
      token: expect.stringMatching(/^[\w-]{32}$/),
      user: {
        id: expect.any(String),
        email,
        unit: "kg",
        weekStart: 1,
        createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
      },
    });
  });

  test("an address is the same in any case, spacing and Unicode form", async () => {
    const { email, password } = newCredentials();
    const { user } = await api.signUp({ email: ` É${email}\n`, password });
    expect(user.email).toBe(`é${email}`);

    const retyped = `e\u0301${email.toUpperCase()} `;
    expect(await outcome(signUp({ email: retyped }))).toBe("409 exists");
    expect((await logIn(retyped, password)).body.user).toEqual(user);
  });

  test.each([
    "",
    "lifter",
    "lifter@gym",
    "two words@example.test",
    "a@example.test,b@example.test",
    "a@example.test\r\nBcc: b@example.test",
    "nul\0@example.test",
    "half\ud83d@example.test",
    `${"a".repeat(250)}@example.test`,
  ])("bad address %# is refused", async (email) => {
    expect(await outcome(signUp({ email }))).toBe("400 invalid_email");
    expect(await outcome(logIn(email, "whatever"))).toBe("401 wrong_password");
  });

  test.each([
    ["5 characters", "12345", "400 weak_password"],
    ["3 emoji", "💪💪💪", "400 weak_password"],
    ["6 characters", "123456", "200"],
    ["1024 emoji", "💪".repeat(1024), "200"],
    ["1025 characters", "a".repeat(1025), "400 weak_password"],
  ])("a password of %s", async (_name, password, expected) => {
    expect(await outcome(signUp({ password }))).toBe(expected);
  });

  test.each([
    ["a NUL", "before\0after", "before\0after", "before"],
    ["half an emoji", "strong\ud83d", "strong\ud83d", "strong"],
    ["an accent", "caf\u00e9 noir", "cafe\u0301 noir", "cafe noir"],
    ["spaces around it", " spaced ", " spaced ", "spaced"],
  ])("a password with %s counts whole", async (_name, chosen, right, wrong) => {
    const { email } = (await signUp({ password: chosen })).body.user;
    expect(await outcome(logIn(email, right))).toBe("200");
    expect(await outcome(logIn(email, wrong))).toBe("401 wrong_password");
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const { email } = await api.signUp();
    const wrong = await logIn(email, "not the one");
    const unknown = await logIn(newCredentials().email, "not the one");
    expect(await outcome(unknown)).toBe("401 wrong_password");
    expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
  });

  test("login returns the latest synced settings", async () => {
    const phone = await api.signUp();
    const chosen = someSettings({ unit: "lb", weekStart: 0 });
    await phone.pushAll([chosen]);
    await phone.pushAll([edited(chosen, -1, { unit: "kg" })]);
    const { user } = await api.logIn(phone);
    expect(user).toEqual({ ...phone.user, unit: "lb", weekStart: 0 });
  });

  test.each(["GET /sync/pull", "POST /sync/push", "DELETE /account"])(
    "%s needs a token",
    async (route) => {
      for (const authorization of ["", "Bearer", "Bearer x", "Basic eDp5"]) {
        const answer = api.call(route, { headers: { authorization } });
        expect(await outcome(answer)).toBe("401 unauthorized");
      }
    },
  );

  test("logout revokes its own token alone, and can be repeated", async () => {
    const phone = await api.signUp();
    const tablet = await api.logIn(phone);
    const logOut = () => api.call("POST /auth/logout", { token: phone.token });
    expect(await outcome(logOut())).toBe("204");
    expect(await outcome(logOut())).toBe("204");
    expect(await outcome(phone.pull())).toBe("401 unauthorized");
    expect(await outcome(tablet.pull())).toBe("200");
  });

  test("deletion tells every device, frees the address and spares others", async () => {
    const [phone, other] = [await api.signUp(), await api.signUp()];
    const tablet = await api.logIn(phone);
    await phone.pushAll([aSet()]);
    await other.pushAll([aSet()]);
    const remove = () => api.call("DELETE /account", { token: phone.token });

    expect(await outcome(remove())).toBe("204");
    expect(await outcome(logIn(phone.email, phone.password))).toBe(
      "401 wrong_password",
    );
    const successor = await api.signUp(phone);
    for (const answer of [tablet.pull(), tablet.push([aSet()]), remove()]) {
      expect(await outcome(answer)).toBe("401 account_deleted");
    }
    expect(await successor.pullAll()).toEqual([]);
    expect(await other.pullAll()).toHaveLength(1);
  });
};
