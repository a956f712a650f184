import { type PointerEvent, useEffect, useEffectEvent } from "react";

/** Makes the list measure its rows as it does on a phone. */
const LIST_PROPS = {
  // A positioned scroller would have its scroll offset taken off each row's place.
  style: { position: "static", transform: "none" },
  // A browser reports a row's resize but not its move, so a touch resizes them all by a hair.
  onPointerDown: ({
    currentTarget: { style },
  }: PointerEvent<HTMLElement>): void => {
    style.paddingRight = style.paddingRight ? "" : "0.05px";
  },
};

export const useDragSupport = (holding: boolean): typeof LIST_PROPS => {
  // Left alone, a browser takes the finger's move for a scroll and cancels the drag.
  const keepTouch = useEffectEvent(
    (event: TouchEvent) =>
      holding && event.cancelable && event.preventDefault(),
  );
  useEffect(() => {
    addEventListener("touchmove", keepTouch, { passive: false });
    return () => removeEventListener("touchmove", keepTouch);
  }, []);

  return LIST_PROPS;
};
