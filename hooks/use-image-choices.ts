import { useLayoutEffect } from "react";
import * as z from "zod";
import { create } from "zustand";

import { IMAGE_SIZE_IDS, IMAGE_THEME_IDS } from "@/constants/day-image";
import { deviceValue } from "@/lib/store/device-value";

const schema = z.object({
  theme: z.enum(IMAGE_THEME_IDS),
  size: z.enum(IMAGE_SIZE_IDS),
  hideWeight: z.boolean(),
});
export type ImageChoices = z.infer<typeof schema>;

const DEFAULTS: ImageChoices = {
  theme: "midnight",
  size: "post",
  hideWeight: false,
};

const remembered = deviceValue("day-image", schema);

export const useImageChoicesStore = create<{ choices?: ImageChoices }>(
  () => ({}),
);

const load = async (): Promise<void> => {
  // If the choice cannot be read, it may have been to hide the weight.
  const choices = await remembered
    .read()
    .catch(() => ({ ...DEFAULTS, hideWeight: true }));
  useImageChoicesStore.setState({ choices: choices ?? DEFAULTS });
};

/** Takes effect at once, and rejects if it could not be remembered. */
export const setImageChoices = (choices: ImageChoices): Promise<void> => {
  useImageChoicesStore.setState({ choices });
  return remembered.write(choices);
};

/** `undefined` until they are read, so that a hidden weight never shows for a frame. */
export const useImageChoices = (): ImageChoices | undefined => {
  const choices = useImageChoicesStore((state) => state.choices);
  useLayoutEffect(() => {
    if (!choices) void load();
  }, [choices]);
  return choices;
};
