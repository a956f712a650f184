import { range } from "d3-array";

import { MIN_TEXT_SIZE } from "@/constants/day-image";
import { LOGO } from "@/constants/logo";
import { TEXT } from "@/constants/texts";

import { icon, label, shape } from "./marks";
import { type Piece, row, spread } from "./pieces";
import type { Setting } from "./setting";
import { byAir } from "./steps";

const GATE = 5;
const GATE_WIDTH = 40;
const GATE_GAP = 12;
/** More strokes than this read as a pattern, not a count. */
const MAX_TALLY = 40;

/** Up to four strokes, and a fifth across them. */
const gate = (strokes: number, color: string): Piece => {
  const uprights = range(Math.min(strokes, GATE - 1))
    .map((index) => `M${5 + index * 8.6} 2a2 2 0 0 1 4 0v28a2 2 0 0 1 -4 0Z`)
    .join("");
  const across =
    "M1.2 22.2L37.2 6.2a2 2 0 0 1 1.6 3.6L2.8 25.8a2 2 0 0 1 -1.6 -3.6Z";
  return strokes < GATE
    ? shape(uprights, strokes * 9, 32, color)
    : shape(uprights + across, GATE_WIDTH, 32, color);
};

/** The day's sets, chalked up as a tally, and the Setchalk mark. */
export const footer = ({ content, step, theme, width }: Setting): Piece => {
  const { sets } = content;
  const size = byAir(step, MIN_TEXT_SIZE, 30);
  const count = label(TEXT.common.sets(sets), "regular", size, theme.muted);
  const mark = row(
    [
      icon(LOGO.path, size * 1.75, theme.accent),
      label(TEXT.common.appName, "heavy", size, theme.text),
    ],
    10,
  );
  const gates =
    sets > MAX_TALLY
      ? []
      : range(sets, 0, -GATE).map((left) => gate(left, theme.muted));
  return spread([row([...gates, count], GATE_GAP), mark], width);
};
