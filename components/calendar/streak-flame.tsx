import { range } from "d3-array";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { MOTION_MS } from "@/constants/theme";
import { useStreakGain } from "@/hooks/use-streak-gain";
import { useTheme } from "@/hooks/use-theme";

import { Text } from "../text";

type StreakFlameProps = { size: number; lit: boolean; alive: boolean };

const BOX = 56;
const FLARE = { duration: 3 * MOTION_MS, easing: Easing.out(Easing.quad) };
const FLAME =
  "M27 11c1 7-10 12-10 22a11 11 0 0 0 22 0c0-4-1.5-7-3.5-9.5c-.5 2-1.5 3-2.5 3.5c1-7-1.5-13-6-16z" +
  "M28 30c-2 3-4.5 4.5-4.5 7a4.5 4.2 0 0 0 9 0c0-2.5-2.5-4-4.5-7z";
const SPARKS = range(12)
  .map((index) => {
    const [x, y] = [Math.cos, Math.sin].map((of) => of((index * Math.PI) / 6));
    const at = (radius: number): string =>
      `${BOX / 2 + radius * (x ?? 0)} ${BOX / 2 + radius * (y ?? 0)}`;
    return `M${at(index % 2 === 0 ? 21 : 24)}L${at(26)}`;
  })
  .join("");

/** Grey with no streak, teal while one is alive, and lit once today is trained. It flares when the streak grows. */
export const StreakFlame = ({
  size,
  lit,
  alive,
}: StreakFlameProps): ReactElement => {
  const { colors } = useTheme();
  const gain = useStreakGain();
  const flare = useSharedValue(0);

  useEffect(() => {
    flare.set(gain > 0 ? withTiming(1, FLARE) : 0);
  }, [gain, flare]);

  const swell = useAnimatedStyle(() => ({
    transform: [
      {
        scale: interpolate(flare.get(), [0, 0.35, 0.75, 1], [1, 1.2, 0.95, 1]),
      },
    ],
  }));
  const scatter = useAnimatedStyle(() => ({
    opacity: interpolate(flare.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [{ scale: 1 + 0.55 * flare.get() }],
  }));

  const [disc, flame] = lit
    ? [colors.onAccent, colors.accentFill]
    : alive
      ? [colors.accentSoft, colors.accent]
      : [colors.inset, colors.outline];
  const canvas = { width: size, height: size, viewBox: `0 0 ${BOX} ${BOX}` };

  return (
    <View aria-hidden>
      {gain > 0 && (
        <Animated.View style={[StyleSheet.absoluteFill, scatter]}>
          <Svg {...canvas}>
            <Path
              d={SPARKS}
              stroke={lit ? disc : flame}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </Animated.View>
      )}
      <Animated.View style={[styles.disc, { backgroundColor: disc }, swell]}>
        <Svg {...canvas}>
          <Path d={FLAME} fill={flame} fillRule="evenodd" />
        </Svg>
        {gain > 0 && (
          <View
            style={[styles.gain, { backgroundColor: flame, borderColor: disc }]}
          >
            <Text
              variant="figure"
              size={13}
              maxScale={1}
              testID="streak-gain"
              style={{ color: disc }}
            >
              +{gain}
            </Text>
          </View>
        )}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { borderRadius: BOX / 2 },
  gain: {
    position: "absolute",
    bottom: -9,
    alignSelf: "center",
    paddingHorizontal: 6,
    borderWidth: 2,
    borderRadius: 12,
  },
});
