const DEFAULT_ROOT_PX = 16;

// Browsers leave sizes in pixels alone, so the user's font size is applied here.
const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_ROOT_PX;

export const textSize = (size: number, maxScale: number): number =>
  size * Math.min(scale, maxScale);
