import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type ViewStyle } from "react-native";

import { type Palette, RADIUS, TOUCH_SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Tap, type TapProps } from "./tap";
import { Text, type Tone } from "./text";

type Look = "solid" | "outline" | "soft" | "plain" | "danger";

const LOOKS: Record<Look, (colors: Palette) => [Tone, ViewStyle]> = {
  solid: (colors) => ["onAccent", { backgroundColor: colors.accentFill }],
  outline: (colors) => [
    "accent",
    { borderWidth: 1.5, borderColor: colors.accent },
  ],
  soft: (colors) => ["accent", { backgroundColor: colors.accentSoft }],
  plain: () => ["accent", {}],
  danger: (colors) => [
    "danger",
    { borderWidth: 1.5, borderColor: colors.danger },
  ],
};

export type ButtonProps = Omit<TapProps, "children"> & {
  label: string;
  look?: Look;
  icon?: IconName;
  /** A smaller, pill-shaped button. */
  compact?: boolean;
  busy?: boolean;
  /** Caps the user's text size. */
  maxScale?: number;
};

export const Button = ({
  label,
  look = "solid",
  icon,
  compact,
  busy,
  maxScale = 1.5,
  style,
  ...props
}: ButtonProps): ReactElement => {
  const { colors } = useTheme();
  const [tone, surface] = LOOKS[look](colors);

  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, surface, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={compact ? 17 : 20} />
      )}
      <Text
        variant={compact ? "label" : "strong"}
        tone={tone}
        maxScale={maxScale}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS,
  },
  compact: { minHeight: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2 },
  label: { flexShrink: 1 },
});
