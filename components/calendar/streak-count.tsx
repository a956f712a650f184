import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";

import { Text } from "../text";

type StreakCountProps = {
  kind: keyof typeof KINDS;
  days: number;
  width: number;
  /** On the accent fill. */
  lit: boolean;
};

const KINDS = {
  current: { maxSize: 48, alignItems: "flex-start", textAlign: "left" },
  longest: { maxSize: 32, alignItems: "flex-end", textAlign: "right" },
} as const;
const UNIT_WIDTH = 38;
/** The width of a digit, as a share of its size. */
const DIGIT_WIDTH = 0.7;

/** A streak's figure, which shrinks as its digits need. */
export const StreakCount = ({
  kind,
  days,
  width,
  lit,
}: StreakCountProps): ReactElement => {
  const { maxSize, alignItems, textAlign } = KINDS[kind];
  const size = Math.min(
    maxSize,
    Math.floor((width - UNIT_WIDTH) / (DIGIT_WIDTH * String(days).length)),
  );
  const tone = lit ? "onAccent" : "accent";

  return (
    <View style={{ width, alignItems }}>
      {/* The margins take back the font's room above and below digits, so both figures share a baseline. */}
      <View
        style={[
          styles.amount,
          { marginTop: -size / 6, marginBottom: 6 - size / 4 },
        ]}
      >
        <Text
          variant="display"
          size={size}
          maxScale={1}
          tone={tone}
          testID={`${kind}-streak`}
        >
          {days}
        </Text>
        <Text variant="label" maxScale={1} tone={tone}>
          {TEXT.calendar.dayUnit(days)}
        </Text>
      </View>
      <Text
        variant="caption"
        maxScale={1.7}
        tone={lit ? "onAccent" : "muted"}
        style={{ textAlign }}
      >
        {TEXT.calendar.streaks[kind]}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  amount: { flexDirection: "row", alignItems: "baseline", gap: 4 },
});
