import { useWindowDimensions } from "react-native";

import { GUTTER, MAX_CONTENT_WIDTH } from "@/constants/theme";

/** A card's outer width, known before layout so that a drawing is right on its first frame. */
export const useCardWidth = (): number =>
  Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
