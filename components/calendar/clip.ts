import type { ViewStyle } from "react-native";

export const CLIP: ViewStyle = { overflow: "hidden" };
