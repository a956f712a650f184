import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Credentials, Session } from "@/contract/accounts";
import { MAX_PUSH_ITEMS } from "@/contract/limits";
import type { PushItem } from "@/contract/sync";

export type Seed = PushItem | ((userId: string) => PushItem | PushItem[]);

export type Account = Credentials & {
  userId: string;
  token: string;
  /** Stores records on the server, as another device would. */
  push: (seeds: Seed[]) => Promise<void>;
};

const post = async (url: string, body: unknown, token?: string) => {
  const response = await fetch(url, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url}: ${await response.text()}`);
  return response.json();
};

export const createAccountAt = async (
  apiUrl: string,
  history: Seed[] = [],
): Promise<Account> => {
  const credentials = {
    email: `lifter-${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
  };
  const { token, user }: Session = await post(
    `${apiUrl}/auth/signup`,
    credentials,
  );
  const push = async (seeds: Seed[]) => {
    const items = seeds.flatMap((seed) =>
      typeof seed === "function" ? seed(user.id) : seed,
    );
    while (items.length > 0) {
      await post(`${apiUrl}/sync/push`, items.splice(0, MAX_PUSH_ITEMS), token);
    }
  };
  await push(history);
  return { ...credentials, userId: user.id, token, push };
};

/** Opens the app, signs in on the Sign-in screen and waits for the Calendar. */
export const signIn = async (page: Page, { email, password }: Credentials) => {
  await page.goto("/");
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).tap();
  await page.getByTestId("current-streak").waitFor({ timeout: 60_000 });
};
