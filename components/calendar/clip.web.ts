// A browser still scrolls a `hidden` box to show a focused or found day, and leaves it askew.
export const CLIP = { overflow: "clip" };
