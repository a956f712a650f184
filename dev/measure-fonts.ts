// Writes constants/font-widths.json, from which the day image is laid out.
// Run `npm run font-widths` after changing a font.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { range } from "d3-array";
import { create, type Font } from "fontkit";
import { format } from "prettier";

import { ROOT } from "@/scripts/processes";

const FILES = {
  regular: "rubik-regular.ttf",
  bold: "rubik-semibold.ttf",
  heavy: "rubik-extrabold.ttf",
};

const span = (first: number, last: number): string[] =>
  range(first, last + 1).map((code) => String.fromCodePoint(code));

const LATIN = [...span(0x20, 0x7e), ...span(0xae, 0x17e)];
const CYRILLIC = span(0x400, 0x45f);
const HEBREW = span(0x5d0, 0x5ea);
const ARABIC = [...span(0x621, 0x63a), ...span(0x641, 0x64a)];
const JOINER = "\u200d";

/** A pair that kerns apart widens its rarer character, so that a sum of widths is never too small. */
const kernedWidths = (font: Font, characters: string[]): number[] => {
  const advance = (text: string): number => font.layout(text).advanceWidth;
  const glyphs = characters.map((character) => ({
    character,
    width: advance(character),
    extra: 0,
  }));
  for (const first of glyphs) {
    for (const second of glyphs) {
      const pair = advance(first.character + second.character);
      const rarer = /[a-z\d ]/i.test(first.character) ? second : first;
      rarer.extra = Math.max(rarer.extra, pair - first.width - second.width);
    }
  }
  return glyphs.map(({ width, extra }) => width + extra);
};

/** An Arabic letter's shape depends on its neighbours. */
const widestForm = (font: Font, letter: string): number =>
  Math.max(
    ...[letter, JOINER + letter, letter + JOINER, JOINER + letter + JOINER].map(
      (form) => font.layout(form).advanceWidth,
    ),
  );

const measure = (file: string): number[] => {
  const font = create(
    readFileSync(path.join(ROOT, "assets/fonts", file)),
  ) as Font;
  return [
    ...[LATIN, CYRILLIC, HEBREW].flatMap((set) => kernedWidths(font, set)),
    ...ARABIC.map((letter) => widestForm(font, letter)),
  ].map((width) => Math.ceil((width * 1000) / font.unitsPerEm));
};

const table = {
  characters: [LATIN, CYRILLIC, HEBREW, ARABIC].flat().join(""),
  thousandths: Object.fromEntries(
    Object.entries(FILES).map(([weight, file]) => [weight, measure(file)]),
  ),
};

void format(JSON.stringify(table), { parser: "json" }).then((json) =>
  writeFileSync(path.join(ROOT, "constants/font-widths.json"), json),
);
