import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

export type TapProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button that dims while pressed or disabled. */
export const Tap = ({ style, ...props }: TapProps): ReactElement => (
  <Pressable
    role="button"
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
