import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { Text } from "@/components/text";
import { TEXT } from "@/constants/texts";
import { PALETTES } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type WeightSwitchProps = {
  hidden: boolean;
  onChange: (hidden: boolean) => void;
};

const THUMB = PALETTES.light.card;

export const WeightSwitch = ({
  hidden,
  onChange,
}: WeightSwitchProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Text
        variant="label"
        maxScale={1.2}
        aria-hidden
        suppressHighlighting
        style={styles.label}
        onPress={() => onChange(!hidden)}
      >
        {TEXT.dayImage.hideWeight}
      </Text>
      <Switch
        aria-label={TEXT.dayImage.hideWeight}
        value={hidden}
        onValueChange={onChange}
        thumbColor={THUMB}
        trackColor={{ false: colors.outline, true: colors.accentFill }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  label: { flex: 1, paddingEnd: 8, paddingVertical: 14, textAlign: "right" },
});
