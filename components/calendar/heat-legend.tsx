import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { useTheme } from "@/hooks/use-theme";

import { Text } from "../text";

export const HeatLegend = (): ReactElement => {
  const { colors } = useTheme();
  const caption = {
    tone: "muted",
    size: 12,
    maxScale: 1.5,
    style: styles.word,
  } as const;
  return (
    <View aria-hidden style={styles.legend}>
      <Text {...caption}>{TEXT.calendar.lessVolume}</Text>
      {colors.heat.map((backgroundColor) => (
        <View
          key={backgroundColor}
          style={[styles.swatch, { backgroundColor }]}
        />
      ))}
      <Text {...caption}>{TEXT.calendar.moreVolume}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 3,
  },
  word: { marginHorizontal: 3 },
  swatch: { width: 13, height: 13, borderRadius: 3 },
});
