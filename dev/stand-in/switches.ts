import * as z from "zod";

/** What each position of the `fault` switch does to a call. */
export const FAULTS = {
  none: "Answer normally",
  "5xx": "Answer every call with 503",
  "401": "Refuse every token",
  "400": "Reject the first item of every push",
  lost: "Handle every call, then cut its answer off",
};
type Fault = keyof typeof FAULTS;

export const switchChangesSchema = z
  .strictObject({
    delayMs: z.int().min(0).max(600_000),
    fault: z.enum(Object.keys(FAULTS) as Fault[]),
  })
  .partial();

export type Switches = Required<z.infer<typeof switchChangesSchema>>;
