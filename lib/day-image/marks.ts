import {
  BADGE_FIGURE_OPACITY,
  BADGE_INK,
  BODY_PART_BADGES,
} from "@/constants/body-parts";
import type { BodyPart } from "@/contract/records";

import { layered, type Piece } from "./pieces";
import { textWidth, type Type } from "./text-width";

/** Rubik's line, and its baseline below the middle of that line, in type sizes. */
export const LINE_HEIGHT = 1.2;
export const BASELINE = 0.3425;

export const label = (
  text: string,
  font: Type["font"],
  size: number,
  color: string,
): Piece => {
  // Android draws type in whole pixels only.
  const mark = { text, font, size: Math.round(size), color };
  return {
    width: textWidth(text, mark),
    height: Math.ceil(mark.size * LINE_HEIGHT),
    mark,
  };
};

/** A path in pixels. */
export const shape = (
  path: string,
  width: number,
  height: number,
  color: string,
): Piece => ({ width, height, mark: { path, color, scale: 1, opacity: 1 } });

/** A path on a square grid, scaled to `size`. */
export const icon = (
  path: string,
  size: number,
  color: string,
  { grid = 100, opacity = 1 } = {},
): Piece => ({
  width: size,
  height: size,
  mark: { path, color, scale: size / grid, opacity },
});

export const rectangle = (
  width: number,
  height: number,
  color: string,
): Piece => shape(`M0 0H${width}V${height}H0Z`, width, height, color);

export const rounded = (
  width: number,
  height: number,
  radius: number,
  color: string,
): Piece => {
  const arc = `A${radius} ${radius} 0 0 1`;
  const path = `M${radius} 0H${width - radius}${arc} ${width} ${radius}V${height - radius}${arc} ${width - radius} ${height}H${radius}${arc} 0 ${height - radius}V${radius}${arc} ${radius} 0Z`;
  return shape(path, width, height, color);
};

export const disc = (size: number, color: string): Piece =>
  rounded(size, size, size / 2, color);

export const bodyPartBadge = (bodyPart: BodyPart, size: number): Piece => {
  const { color, figure, focus } = BODY_PART_BADGES[bodyPart];
  const glyph = (path: string, opacity: number): Piece =>
    icon(path, size * 0.75, BADGE_INK, { grid: 24, opacity });
  return layered(
    disc(size, color),
    glyph(figure, BADGE_FIGURE_OPACITY),
    glyph(focus, 1),
  );
};
