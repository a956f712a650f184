import * as z from "zod";

export const refusalSchema = z.object({
  code: z.enum([
    "exists",
    "weak_password",
    "invalid_email",
    "wrong_password",
    "unauthorized",
    "account_deleted",
    "invalid_items",
    "invalid_since",
    "invalid_request",
    "too_large",
    "rate_limited",
    "not_found",
    "unavailable",
  ]),
  message: z.string(),
  /** With `invalid_items`: the items that the server will never take. */
  rejected: z
    .array(z.object({ docId: z.string(), reason: z.string() }))
    .optional(),
});

export type Refusal = z.infer<typeof refusalSchema>;
export type RefusalCode = Refusal["code"];
