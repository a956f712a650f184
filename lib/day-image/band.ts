import { type Canvas, IMAGE_WIDTH, MIN_TEXT_SIZE } from "@/constants/day-image";

import { BASELINE, icon, label, rectangle, shape } from "./marks";
import { column, type Piece, type Placed } from "./pieces";
import type { Setting } from "./setting";
import { byAir } from "./steps";
import { textWidth } from "./text-width";

const UNIT_SCALE = 0.36;
const FIGURE_GAP = 18;
const SEAM = 8;

/** How far the band's edge climbs from left to right, as the barbell in the mark does. */
export const slantOf = ({ step }: Setting): number => byAir(step, 22, 50);

export const dateLine = ({ content, step, theme }: Setting): Piece =>
  label(content.date, "bold", byAir(step, 30, 42), theme.onBand);

/** The leading figure, as large as `maxSize` and the width allow, with its caption over its unit. */
export const leadingFigure = (
  { content, step, theme, width }: Setting,
  maxSize: number,
): Piece => {
  const { total } = content;
  const captionSize = byAir(step, MIN_TEXT_SIZE, 30);
  const caption = label(total.caption, "bold", captionSize, theme.onBand);
  const ems = (text: string): number =>
    textWidth(text, { font: "heavy", size: 100 }) / 100;
  const room = width - 2 * FIGURE_GAP;
  const size = Math.floor(
    Math.min(
      maxSize,
      (room - caption.width) / ems(total.value),
      room / (ems(total.value) + ems(total.unit) * UNIT_SCALE),
    ),
  );

  const figure = label(total.value, "heavy", size, theme.onBand);
  const unit = label(total.unit, "heavy", size * UNIT_SCALE, theme.onBand);
  const left = figure.width + FIGURE_GAP;
  const unitTop =
    (figure.height - unit.height) / 2 + size * (1 - UNIT_SCALE) * BASELINE;
  return {
    width: left + column([caption, unit], 0).width,
    height: figure.height,
    parts: [
      [caption, left, unitTop - caption.height],
      [figure, 0, 0],
      [unit, left, unitTop],
    ],
  };
};

/** The band down to `edge`, the streak's shelf down to `shelf`, then the ground. A story ends in a second band. */
export const backdrop = (
  setting: Setting,
  { height, bottom }: Canvas,
  edge: number,
  shelf: number,
): Placed[] => {
  const { theme } = setting;
  const slant = slantOf(setting);
  const size = Math.min(edge * 1.5, 900);
  const top = edge - slant;
  const ground = height - bottom - shelf;
  /** Full width, with its top and bottom edges dropping by these amounts towards the left. */
  const slab = (
    depth: number,
    topDrop: number,
    bottomDrop: number,
    color: string,
  ): Piece =>
    shape(
      `M0 ${topDrop}L${IMAGE_WIDTH} 0V${depth}L0 ${depth + bottomDrop}Z`,
      IMAGE_WIDTH,
      depth,
      color,
    );

  return [
    [rectangle(IMAGE_WIDTH, bottom > 0 ? height : shelf, theme.band), 0, 0],
    [
      icon(theme.motifPath, size, theme.motif),
      IMAGE_WIDTH - size * 0.82,
      (top - size) / 2,
    ],
    // The shelf runs on under the ground, so that no seam shows in a scaled preview.
    [slab(shelf - top + SEAM, slant, 0, theme.chip), 0, top],
    [slab(ground, 0, slant, theme.ground), 0, shelf],
  ];
};
