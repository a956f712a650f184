import { useWindowDimensions } from "react-native";

import { GUTTER, MAX_CONTENT_WIDTH } from "@/constants/theme";

import { useFontScale } from "./use-font-scale";

/** A card's outer width, known before layout so that a drawing is right on its first frame. */
export const useCardWidth = (): number =>
  Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;

/** True on the smallest phones and at large text sizes, where a row of controls must wrap. */
export const useIsCramped = (): boolean =>
  useCardWidth() / useFontScale() < 320;
