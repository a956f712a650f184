export type Palette = {
  ground: string;
  card: string;
  /** A well inside a card: fields, tracks, empty cells. */
  inset: string;
  line: string;
  /** The outline of a control. */
  outline: string;
  text: string;
  muted: string;
  /** Text and marks. */
  accent: string;
  /** Fills, which carry `onAccent`. */
  accentFill: string;
  onAccent: string;
  /** A tint that carries `text` and `accent`. */
  accentSoft: string;
  /** The heat map's shades, from the lightest day's to the heaviest day's. */
  heat: readonly [string, string, string, string];
  danger: string;
  tabBar: string;
  scrim: string;
};

export const PALETTES: Record<"light" | "dark", Palette> = {
  light: {
    ground: "#efeef3",
    card: "#ffffff",
    inset: "#efeef3",
    line: "#dedde4",
    outline: "#8a8a93",
    text: "#1f1f23",
    muted: "#66666f",
    accent: "#007268",
    accentFill: "#00baab",
    onAccent: "#1a1a1a",
    accentSoft: "#d2f3f0",
    heat: ["#a3e6df", "#45cdc0", "#009e91", "#00635a"],
    danger: "#bf271d",
    tabBar: "#ffffffe6",
    scrim: "#00000080",
  },
  dark: {
    ground: "#1a1a1a",
    card: "#27272a",
    inset: "#1d1d1f",
    line: "#3b3b40",
    outline: "#74747c",
    text: "#ffffff",
    muted: "#9a9aa0",
    accent: "#00ccbb",
    accentFill: "#00ccbb",
    onAccent: "#1a1a1a",
    accentSoft: "#1b4443",
    heat: ["#175c57", "#0c8a80", "#00bfaf", "#70f7e9"],
    danger: "#ff8078",
    tabBar: "#1e1e1ee6",
    scrim: "#000000a6",
  },
};

export const FONTS = {
  regular: "Rubik-Regular",
  bold: "Rubik-SemiBold",
  heavy: "Rubik-ExtraBold",
} as const;

export const RADIUS = 12;
/** The margin of a screen, and the padding of a card. */
export const GUTTER = 16;
/** The space between cards. */
export const GAP = 12;
export const TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
export const TAB_BAR_HEIGHT = 58;
/** How far the + stands above the tab bar. */
export const PLUS_RISE = 14;
export const MOTION_MS = 250;
