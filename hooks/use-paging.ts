import { startTransition, useCallback, useLayoutEffect, useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MOTION_MS } from "@/constants/theme";

type PagingOptions = {
  page: number;
  last: number;
  width: number;
  onTurn: (page: number) => void;
};

type Paging = {
  /** The page in view, with a fraction while it slides. */
  position: SharedValue<number>;
  swipe: PanGesture;
  isSwiping: () => boolean;
};

const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };
/** A released page counts as being where its speed would take it in this time. */
const COAST_SECONDS = 0.2;
/** The share of the width past which a page turns. */
const TURN_AT = 0.25;
/** How much of the finger's movement a page follows when there is none beyond it. */
const RESISTANCE = 0.2;

/** Slides pages 0 to `last` with the finger, on the UI thread, and goes to `page` when that changes. */
export const usePaging = ({
  page,
  last,
  width,
  onTurn,
}: PagingOptions): Paging => {
  const position = useSharedValue(page);
  const target = useSharedValue(page);
  const grabbedAt = useSharedValue(page);
  const touchedX = useSharedValue(0);
  const swiping = useSharedValue(false);

  useLayoutEffect(() => {
    const distance = Math.abs(page - target.get());
    if (distance === 0) return;
    target.set(page);
    position.set(distance === 1 ? withTiming(page, SLIDE) : page);
  }, [page, position, target]);

  const swipe = useMemo(() => {
    const finish = (from: number, to: number): void => {
      if (to !== from) startTransition(() => onTurn(to));
      // A browser follows a mouse drag with a click, which is still part of the swipe.
      setTimeout(() => swiping.set(false));
    };

    return Gesture.Pan()
      .activeOffsetX([-10, 10])
      .failOffsetY([-16, 16])
      .onBegin(({ absoluteX }) => touchedX.set(absoluteX))
      .onStart(() => {
        cancelAnimation(position);
        grabbedAt.set(position.get());
        swiping.set(true);
      })
      .onUpdate(({ translationX }) => {
        const pulled = grabbedAt.get() - translationX / width;
        const allowed = clamp(pulled, 0, last);
        position.set(allowed + (pulled - allowed) * RESISTANCE);
      })
      .onEnd(({ absoluteX, velocityX }, released) => {
        // The translation leaves out the first move, which is most of a quick flick.
        const travel = absoluteX - touchedX.get();
        const thrown = -(travel + velocityX * COAST_SECONDS) / width;
        const way = -Math.sign(travel);
        const step = released && thrown * way > TURN_AT ? way : 0;
        const from = target.get();
        const to = clamp(from + step, 0, last);
        target.set(to);
        position.set(withTiming(to, SLIDE));
        scheduleOnRN(finish, from, to);
      });
  }, [last, width, onTurn, position, target, grabbedAt, touchedX, swiping]);

  const isSwiping = useCallback(() => swiping.get(), [swiping]);
  return { position, swipe, isSwiping };
};
