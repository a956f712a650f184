import { useWindowDimensions } from "react-native";

import { textSize } from "@/lib/text-size";

/** The user's text size, 1 by default, for layouts that must rearrange around large text. */
export const useFontScale = (): number =>
  useWindowDimensions().fontScale * textSize(1, Infinity);
