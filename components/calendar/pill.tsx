import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";

import { Icon, type IconName } from "../icon";
import { Text } from "../text";

export type PillProps = {
  label: string;
  icon?: IconName;
  tone?: keyof typeof FILLS;
  maxScale?: number;
};

const FILLS = {
  accent: "accentSoft",
  onAccent: "accentFill",
  muted: "inset",
} as const;

export const Pill = ({
  label,
  icon,
  tone = "accent",
  maxScale = 1.6,
}: PillProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[FILLS[tone]] }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="label" size={13} tone={tone} maxScale={maxScale}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 20,
  },
});
