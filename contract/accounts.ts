import * as z from "zod";

import { instantSchema, payloadSchemas } from "./records";

/** Gives the form in which addresses are stored and compared. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254)
  .regex(
    /^[^\s\p{C}@"(),:;<>[\]\\]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u,
  );

export const userSchema = payloadSchemas.settings.extend({
  id: z.string().min(1),
  email: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  token: z.string().min(1),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export type Credentials = { email: string; password: string };
