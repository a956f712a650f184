import { range } from "d3-array";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { GUTTER } from "@/constants/theme";
import { useCardWidth } from "@/hooks/use-card-width";
import { useTheme } from "@/hooks/use-theme";

import { Text, type Tone } from "../text";

type TallyProps = { count: number; tone: Tone };

const HEIGHT = 24;
const GATES = 6;
const GATE_WIDTH = 36;
const STROKE = 3.5;

/** The streak in chalk marks, five to a gate. Gates that no longer fit become a number. */
export const Tally = ({ count, tone }: TallyProps): ReactElement => {
  const { colors } = useTheme();
  const width = useCardWidth() - 2 * GUTTER;
  const pitch = (width - GATE_WIDTH) / (GATES - 1);
  const perLine = 5 * (GATES - 1);
  const carried =
    count > 5 * GATES ? Math.floor((count - 1) / perLine) * perLine : 0;
  const first = carried > 0 ? 5 : 0;
  const chalked = first + count - carried;

  const mark = (index: number): string => {
    const left = Math.floor(index / 5) * pitch;
    return index % 5 === 4
      ? `M${left + 2} 18l32 -12`
      : `M${left + 7 + (index % 5) * 7.3} 2v20`;
  };
  const pen = { strokeWidth: STROKE, strokeLinecap: "round" } as const;

  return (
    <View style={styles.tally}>
      <Svg width={width} height={HEIGHT} aria-hidden>
        <Path
          {...pen}
          d={range(chalked, 5 * GATES)
            .map(mark)
            .join("")}
          stroke={tone === "onAccent" ? colors.onAccent : colors.muted}
          opacity={0.18}
        />
        <Path
          {...pen}
          d={range(first, chalked).map(mark).join("")}
          stroke={colors[tone]}
        />
      </Svg>
      {carried > 0 && (
        <Text
          variant="figure"
          size={15}
          maxScale={1}
          tone={tone}
          style={styles.carried}
        >
          {carried}+
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tally: { justifyContent: "center" },
  carried: { position: "absolute" },
});
