import { IMAGE_WIDTH, type ImageTheme } from "@/constants/day-image";

import type { ImageContent } from "./content";
import { byAir, type Step } from "./steps";

/** What every part of the image is set from. */
export type Setting = {
  content: ImageContent;
  theme: ImageTheme;
  step: Step;
  margin: number;
  /** Between the margins. */
  width: number;
};

export const settingOf = (
  content: ImageContent,
  theme: ImageTheme,
  step: Step,
): Setting => {
  const margin = byAir(step, 48, 68);
  return { content, theme, step, margin, width: IMAGE_WIDTH - 2 * margin };
};
