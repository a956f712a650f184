import * as Haptics from "expo-haptics";

// A phone without a haptic engine rejects, which is nothing to report.
const ignore = (): void => undefined;

export const haptics = {
  /** A choice changed, or a page turned. */
  select: (): void => void Haptics.selectionAsync().catch(ignore),
  /** Something was picked up or dropped. */
  bump: (): void =>
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(
      Haptics.NotificationFeedbackType.Success,
    ).catch(ignore),
};
