import { LOGO } from "./logo";
import { PALETTES } from "./theme";

export const IMAGE_WIDTH = 1080;
export const MAX_IMAGE_HEIGHT = 4096;
export const MIN_TEXT_SIZE = 26;

/** `top` and `bottom` stay free of text, since a story's viewer draws its controls there. */
export type Canvas = { height: number; top: number; bottom: number };

export const IMAGE_SIZE_IDS = ["post", "square", "story"] as const;
export type ImageSizeId = (typeof IMAGE_SIZE_IDS)[number];

export const IMAGE_SIZES: Record<ImageSizeId, Canvas> = {
  post: { height: 1350, top: 0, bottom: 0 },
  square: { height: 1080, top: 0, bottom: 0 },
  story: { height: 1920, top: 250, bottom: 200 },
};

export type ImageTheme = {
  /** The band and its motif both carry `onBand`. */
  band: string;
  motif: string;
  onBand: string;
  /** Path data on a 100 × 100 grid. */
  motifPath: string;
  /** The ground and the chips both carry `text`, `muted` and `accent`. */
  ground: string;
  chip: string;
  line: string;
  text: string;
  muted: string;
  /** As fills, `accent` and `record` carry text in the ground's colour. */
  accent: string;
  record: string;
};

const ring = (outer: number, inner: number): string =>
  [outer, inner]
    .map(
      (r, sweep) =>
        `M${50 - r} 50a${r} ${r} 0 0 ${sweep} ${2 * r} 0a${r} ${r} 0 0 ${sweep} ${-2 * r} 0Z`,
    )
    .join("");

const PLATE = ring(50, 43) + ring(40, 17) + ring(14, 6);
const BOLT = "M58 0H92L68 36H96L30 104L46 58H20Z";

/** Both on a 100 × 100 grid. */
export const STAR =
  "M50 2L65 33L99 38L74 62L80 96L50 80L20 96L26 62L1 38L35 33Z";
export const FLAME =
  "M46 0C50 22 88 34 88 64C88 82 77 95 62 99C72 84 60 72 50 58C40 72 28 84 38 99C23 95 12 82 12 64C12 52 17 42 25 34C26 41 29 46 34 48C31 30 34 12 46 0Z";

export const IMAGE_THEME_IDS = ["midnight", "chalk", "ember"] as const;
export type ImageThemeId = (typeof IMAGE_THEME_IDS)[number];

export const IMAGE_THEMES: Record<ImageThemeId, ImageTheme> = {
  midnight: {
    band: PALETTES.dark.accentFill,
    motif: "#00bdad",
    onBand: PALETTES.dark.onAccent,
    motifPath: LOGO.path,
    ground: PALETTES.dark.ground,
    chip: "#2c2c30",
    line: "#343438",
    text: PALETTES.dark.text,
    muted: "#a9a9b0",
    accent: PALETTES.dark.accent,
    record: "#ffd75e",
  },
  chalk: {
    band: "#1d3fd6",
    motif: "#3153e6",
    onBand: "#ffffff",
    motifPath: PLATE,
    ground: "#faf7f0",
    chip: "#ece7da",
    line: "#dfd9ca",
    text: "#15182b",
    muted: "#5a5c6b",
    accent: "#1d3fd6",
    record: "#c9300f",
  },
  ember: {
    band: "#ff6a3d",
    motif: "#ff8647",
    onBand: "#260b22",
    motifPath: BOLT,
    ground: "#260b22",
    chip: "#41193a",
    line: "#4a2143",
    text: "#fff3ea",
    muted: "#cfa9bf",
    accent: "#ff9660",
    record: "#ffe08a",
  },
};
