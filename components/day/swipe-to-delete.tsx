import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { GUTTER, MAX_CONTENT_WIDTH, MOTION_MS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Icon } from "../icon";

type SwipeToDeleteProps = {
  /** Resolves to false if the row stays after all. */
  onDelete: () => Promise<boolean>;
  /** A swipe must not also count as a tap, so the row is told of it. */
  children: (swiping: boolean) => ReactNode;
};

const DELETE_DISTANCE = 96;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.05;

export const SwipeToDelete = ({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement => {
  const { colors } = useTheme();
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const swipe = useMemo(() => {
    const release = async (deleting: boolean): Promise<void> => {
      if (deleting) {
        offset.set(withTiming(-MAX_CONTENT_WIDTH, { duration: MOTION_MS }));
        if (await onDelete()) return;
      }
      offset.set(
        withTiming(0, { duration: MOTION_MS }, () =>
          scheduleOnRN(setSwiping, false),
        ),
      );
    };
    return Gesture.Pan()
      .activeOffsetX(-12)
      .failOffsetY([-12, 12])
      .onStart(() => scheduleOnRN(setSwiping, true))
      .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
      .onEnd(({ translationX, velocityX }, finished) =>
        scheduleOnRN(
          release,
          finished &&
            translationX + velocityX * FLICK_SECONDS < -DELETE_DISTANCE,
        ),
      );
  }, [offset, onDelete]);

  return (
    <View style={styles.frame}>
      {swiping && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.behind,
            { backgroundColor: colors.inset },
          ]}
        >
          <Icon name="trash" tone="danger" />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.card }, slide]}>
          {children(swiping)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  behind: {
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: GUTTER,
  },
});
