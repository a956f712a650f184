import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TOUCH_SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Tap, type TapProps } from "./tap";
import type { Tone } from "./text";

type RoundButtonProps = Omit<TapProps, "children" | "style"> & {
  icon: IconName;
  label: string;
  tone?: Tone;
};

export const RoundButton = ({
  icon,
  label,
  tone = "text",
  ...props
}: RoundButtonProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <Tap aria-label={label} style={styles.target} {...props}>
      <View style={[styles.ring, { borderColor: colors[tone] }]}>
        <Icon name={icon} tone={tone} size={18} />
      </View>
    </Tap>
  );
};

const styles = StyleSheet.create({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 5 },
  ring: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: TOUCH_SIZE,
  },
});
