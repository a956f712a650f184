import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { useTheme } from "@/hooks/use-theme";

import { Text } from "../text";
import { Dot, Ring } from "./day-marks";

type DayFaceProps = {
  number: number;
  trained: boolean;
  weighed: boolean;
  isToday: boolean;
  future: boolean;
  ringSize: number;
};

/** The ring's stroke, and the gap that keeps it apart from the dot. */
const RING_SPACE = 4;

export const DayFace = memo(function DayFace({
  number,
  trained,
  weighed,
  isToday,
  future,
  ringSize,
}: DayFaceProps): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      {weighed && <Ring size={ringSize} strong={trained} style={styles.mark} />}
      {trained && <Dot size={ringSize - 2 * RING_SPACE} style={styles.mark} />}
      <Text
        variant={future ? "body" : "strong"}
        tone={trained ? "onAccent" : "text"}
        size={15}
        maxScale={Math.max(1, ringSize / 31)}
      >
        {number}
      </Text>
      {isToday && (
        <View
          style={[
            styles.tag,
            { marginTop: ringSize / 2 - 9, backgroundColor: colors.text },
          ]}
        >
          <Text
            variant="figure"
            size={9}
            maxScale={1}
            style={[styles.tagText, { color: colors.card }]}
          >
            {TEXT.common.today.toUpperCase()}
          </Text>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  mark: { position: "absolute" },
  tag: { position: "absolute", top: "50%", width: 40, borderRadius: 4 },
  tagText: { lineHeight: 13, textAlign: "center" },
});
