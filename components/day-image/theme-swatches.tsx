import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Tap } from "@/components/tap";
import {
  IMAGE_THEME_IDS,
  IMAGE_THEMES,
  type ImageThemeId,
} from "@/constants/day-image";
import { TEXT } from "@/constants/texts";
import { TOUCH_SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { haptics } from "@/lib/haptics";

type ThemeSwatchesProps = {
  value: ImageThemeId;
  onChange: (theme: ImageThemeId) => void;
};

/** The image's slanted band, across the top of the swatch. */
const BAND = "M6.3 25A16 16 0 0 1 37.7 19Z";

export const ThemeSwatches = ({
  value,
  onChange,
}: ThemeSwatchesProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={TEXT.dayImage.theme} style={styles.row}>
      {IMAGE_THEME_IDS.map((id) => (
        <Tap
          key={id}
          role="radio"
          aria-label={TEXT.dayImage.themes[id]}
          aria-checked={id === value}
          onPress={() => {
            haptics.select();
            onChange(id);
          }}
        >
          <Svg
            width={TOUCH_SIZE}
            height={TOUCH_SIZE}
            viewBox="0 0 44 44"
            fill="none"
            aria-hidden
          >
            <Circle
              cx={22}
              cy={22}
              r={16.5}
              fill={IMAGE_THEMES[id].ground}
              stroke={colors.outline}
            />
            <Path d={BAND} fill={IMAGE_THEMES[id].band} />
            {id === value && (
              <Circle
                cx={22}
                cy={22}
                r={20.75}
                stroke={colors.accent}
                strokeWidth={2.5}
              />
            )}
          </Svg>
        </Tap>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
});
