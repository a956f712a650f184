import { AccessibilityInfo, Platform } from "react-native";

/** Speaks a message under VoiceOver, which has no live regions. */
export const announce = (message: string): void => {
  if (Platform.OS === "ios")
    AccessibilityInfo.announceForAccessibility(message);
};
