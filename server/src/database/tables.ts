import type { Kysely } from "kysely";

import type { Collection } from "../../../contract/records";

/** Every time is in milliseconds since the epoch. */
export type Tables = {
  users: {
    id: string;
    email: string;
    password_hash: string;
    created_at: number;
    /** The stamp of the user's latest push. */
    clock: number;
  };
  sessions: {
    token_hash: string;
    /** Null once the account is deleted. */
    user_id: string | null;
    expires_at: number;
  };
  reset_links: { token_hash: string; user_id: string; expires_at: number };
  records: {
    user_id: string;
    collection: Collection;
    doc_id: string;
    /** JSON as text: its escapes carry a NUL or half an emoji, which jsonb refuses. */
    payload: string;
    deleted: 0 | 1;
    /** By the device's clock. Decides conflicts. */
    updated_at: number;
    /** By the user's clock on the server. Decides what a pull returns. */
    stamp: number;
  };
};

export type Database = Kysely<Tables>;
