import * as z from "zod";

import { seal, unseal } from "./envelope";
import type { Shelf } from "./key-value";

export const PULL_STATE = "pull";

const pullStateSchema = z.object({
  /** The next `since`. Without one, the pull starts from the beginning. */
  cursor: z.string().optional(),
  /** False until the first pull has reached its end. */
  complete: z.boolean(),
  /** True from finding an unreadable value until the user has been told. */
  damaged: z.boolean(),
});
export type PullState = z.infer<typeof pullStateSchema>;

export const NEVER_PULLED: PullState = { complete: false, damaged: false };

export const readPullState = async (shelf: Shelf): Promise<PullState> => {
  const text = (await shelf.read([PULL_STATE])).get(PULL_STATE);
  if (text === undefined) return NEVER_PULLED;
  return unseal(text, pullStateSchema) ?? { complete: true, damaged: true };
};

export const writePullState = (shelf: Shelf, state: PullState): Promise<void> =>
  shelf.write([[PULL_STATE, seal(state)]]);
