import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { useTheme } from "@/hooks/use-theme";

import type { Tone } from "./text";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** Decoration only: the control around an icon carries the name. */
export const Icon = ({
  name,
  size = 20,
  tone = "text",
}: IconProps): ReactElement => {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
};
