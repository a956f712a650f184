import type { PointerEvent } from "react";

/** Without it, a browser takes a touch on the handle for a scroll and cancels the drag. */
export const DRAG_HANDLE_STYLE = { touchAction: "none" };

/** Makes the list measure its rows as it does on a phone. */
export const DRAG_LIST_PROPS = {
  // A positioned scroller would have its scroll offset taken off each row's place.
  style: { position: "static", transform: "none" },
  // A browser reports a row's resize but not its move, so a touch resizes them all by a hair.
  onPointerDown: ({
    currentTarget: { style },
  }: PointerEvent<HTMLElement>): void => {
    style.paddingRight = style.paddingRight ? "" : "0.05px";
  },
};
