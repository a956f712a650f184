import type * as z from "zod";

/** The version of the device format. A change to any stored shape raises it and migrates in `unseal`. */
const FORMAT_VERSION = 1;

export const seal = (data: unknown): string =>
  JSON.stringify({ v: FORMAT_VERSION, data });

/** Gives `undefined` for a value that is missing, damaged, or of an unknown version. */
export const unseal = <T>(
  text: string | undefined,
  schema: z.ZodType<T>,
): T | undefined => {
  if (text === undefined) return undefined;
  try {
    const { v, data } = JSON.parse(text) as { v: unknown; data: unknown };
    return v === FORMAT_VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
};
