import { pullAnswerSchema, type PushItem } from "@/contract/sync";
import { signUp } from "@/server/src/accounts/users";
import { openSqlite } from "@/server/src/database/sqlite";
import { pullPage } from "@/server/src/sync/pull";
import { storeItems } from "@/server/src/sync/push";

/** The server's real push and pull, for one account, without HTTP. */
export const openMemoryServer = async () => {
  const db = await openSqlite(":memory:");
  const { user } = await signUp(db, {
    email: "lifter@example.com",
    password: "long enough",
  });
  return {
    user,
    backend: {
      push: async (_token: string, items: readonly PushItem[]) => {
        await storeItems(db, user.id, [...items]);
        return { accepted: items.map(({ docId }) => docId) };
      },
      pull: async (_token: string, since?: string) =>
        pullAnswerSchema.parse(JSON.parse(await pullPage(db, user.id, since))),
    },
    clear: () => db.deleteFrom("records").execute(),
    close: () => db.destroy(),
  };
};
