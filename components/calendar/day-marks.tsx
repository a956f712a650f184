import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/use-theme";

type MarkProps = { size: number; style?: StyleProp<ViewStyle> };

const circle = (size: number): ViewStyle => ({
  width: size,
  height: size,
  borderRadius: size / 2,
});

/** The mark of a training day. */
export const Dot = ({ size, style }: MarkProps): ReactElement => {
  const backgroundColor = useTheme().colors.accentFill;
  return <View style={[style, circle(size), { backgroundColor }]} />;
};

/** The mark of a body weight entry. A `strong` one stands out on a band. */
export const Ring = ({
  size,
  strong,
  style,
}: MarkProps & { strong?: boolean }): ReactElement => {
  const borderColor = useTheme().colors[strong ? "accent" : "outline"];
  return (
    <View style={[style, circle(size), { borderWidth: 1.5, borderColor }]} />
  );
};
