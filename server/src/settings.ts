import * as z from "zod";

import { DEFAULT_PORT } from "../../contract/default-port";

const urlLike = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must look like ${example}` });

const settingsSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce
      .number({ error: "must be a whole number from 0 to 65535" })
      .int()
      .min(0)
      .max(65535)
      .default(DEFAULT_PORT),
    DATA_DIR: z.string().default("./data"),
    // Not parsed as a URL: pg also takes socket addresses that have no host.
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, {
        error: "must look like postgres://user:password@host/database",
      })
      .optional(),
    SMTP_URL: urlLike(/^smtps?$/, "smtps://user:password@host").optional(),
    PUBLIC_URL: urlLike(/^https?$/, "https://sync.example.com").optional(),
    MAIL_FROM: z.string().optional(),
    TRUST_PROXY: z.string().default("loopback"),
    LOG_LEVEL: z
      .enum(["silent", "error", "warn", "info", "debug"], {
        error: "must be silent, error, warn, info or debug",
      })
      .default("info"),
  })
  .refine(({ DATABASE_URL, SMTP_URL }) => SMTP_URL || !DATABASE_URL, {
    path: ["SMTP_URL"],
    error: "must be set with DATABASE_URL, to send password reset mail",
  })
  .refine(
    ({ DATABASE_URL, SMTP_URL, PUBLIC_URL }) =>
      PUBLIC_URL || !(DATABASE_URL || SMTP_URL),
    {
      path: ["PUBLIC_URL"],
      error:
        "must be set with DATABASE_URL or SMTP_URL, to build password reset links",
    },
  );

export type ServerSettings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset, as in most env files. */
export const readSettings = (
  env: Record<string, string | undefined>,
): ServerSettings => {
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(env).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (data) return data;
  throw new Error(
    error.issues
      .map(({ path, message }) => `${path.join()} ${message}.`)
      .join(" "),
  );
};
