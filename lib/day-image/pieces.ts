// A small box model in image pixels. Pieces know their size before they are
// placed, so a layout can be tried for fit without drawing anything.
import { max, sum } from "d3-array";

import type { Type } from "./text-width";

export type Box = { x: number; y: number; width: number; height: number };

type Ink = { color: string };
type Lettering = Ink & Type & { text: string };
type Drawing = Ink & { path: string; scale: number; opacity: number };

/** One line, which starts at the left of its box and is centred on its height. */
export type TextMark = Box & Lettering;
/** A filled path, whose origin is the top left of its box. */
export type ShapeMark = Box & Drawing;

export type Piece = {
  width: number;
  height: number;
  mark?: Lettering | Drawing;
  /** Later parts lie on top. */
  parts?: readonly Placed[];
};
export type Placed = readonly [piece: Piece, x: number, y: number];
type Pieces = readonly (Piece | undefined)[];

const present = (pieces: Pieces): Piece[] =>
  pieces.filter((piece) => piece !== undefined);

const largest = (pieces: readonly Piece[], side: "width" | "height"): number =>
  max(pieces, (piece) => piece[side]) ?? 0;

/** Pads a piece on its right. */
export const atLeast = (width: number, piece: Piece): Piece => ({
  width: Math.max(width, piece.width),
  height: piece.height,
  parts: [[piece, 0, 0]],
});

/** Side by side, centred on one line. */
export const row = (pieces: Pieces, gap: number): Piece => {
  const all = present(pieces);
  const height = largest(all, "height");
  let x = 0;
  const parts = all.map((piece): Placed => {
    const left = x;
    x += piece.width + gap;
    return [piece, left, (height - piece.height) / 2];
  });
  return { width: x - gap, height, parts };
};

export const column = (
  pieces: Pieces,
  gap: number,
  align: "left" | "right" = "left",
): Piece => {
  const all = present(pieces);
  const width = largest(all, "width");
  let y = 0;
  const parts = all.map((piece): Placed => {
    const top = y;
    y += piece.height + gap;
    return [piece, align === "left" ? 0 : width - piece.width, top];
  });
  return { width, height: y - gap, parts };
};

/** A row from edge to edge of `width`. */
export const spread = (pieces: Pieces, width: number): Piece => {
  const all = present(pieces);
  const free = Math.max(0, width - sum(all, (piece) => piece.width));
  return row(all, Math.floor(free / Math.max(1, all.length - 1)));
};

/** Rows that wrap at `width`. */
export const flow = (
  pieces: Pieces,
  width: number,
  gap: number,
  rowGap: number,
): Piece => {
  const rows: Piece[][] = [];
  let used = Infinity;
  for (const piece of present(pieces)) {
    if (used + piece.width > width) {
      rows.push([]);
      used = 0;
    }
    rows.at(-1)?.push(piece);
    used += piece.width + gap;
  }
  return column(
    rows.map((each) => row(each, gap)),
    rowGap,
  );
};

/** Centres the other pieces on the first. */
export const layered = (base: Piece, ...above: readonly Piece[]): Piece => ({
  width: base.width,
  height: base.height,
  parts: [base, ...above].map((piece) => [
    piece,
    (base.width - piece.width) / 2,
    (base.height - piece.height) / 2,
  ]),
});

/** Every mark at its place on the image, in drawing order. */
export const marksOf = (
  placed: readonly Placed[],
): { shapes: ShapeMark[]; texts: TextMark[] } => {
  const shapes: ShapeMark[] = [];
  const texts: TextMark[] = [];
  const visit = ([{ width, height, mark, parts }, x, y]: Placed): void => {
    if (mark && "text" in mark) texts.push({ ...mark, x, y, width, height });
    else if (mark) shapes.push({ ...mark, x, y, width, height });
    parts?.forEach(([part, dx, dy]) => visit([part, x + dx, y + dy]));
  };
  placed.forEach(visit);
  return { shapes, texts };
};
