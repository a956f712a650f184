import FONT_WIDTHS from "@/constants/font-widths.json";
import type { FONTS } from "@/constants/theme";

export type Type = { font: keyof typeof FONTS; size: number };

const PLACES = new Map(
  Array.from(FONT_WIDTHS.characters, (character, place) => [character, place]),
);

/** Upper bounds, in thousandths of the type size, for what a system font may draw. The first match counts. */
const FALLBACK_WIDTHS: readonly (readonly [RegExp, number])[] = [
  // This selector turns a narrow sign into an emoji.
  [/\ufe0f/, 1000],
  [/[\p{Mn}\u200c-\u200f\u{e0020}-\u{e007f}]/u, 0],
  // Greek, Thai, Vietnamese, quotes and dashes, then Chinese, Japanese and Korean.
  [/[\u0370-\u03ff\u0e00-\u0e59\u1e00-\u2027]/, 1100],
  [/[\u3000-\u9fff\uac00-\ud7a3\uff00-\uffef]/, 1050],
  // Whole phrases and long rules that are one character.
  [/[\ufdfa-\ufdfd\u2e3a\u2e3b\u{12000}-\u{1254f}]/u, 11_000],
  // Tamil to Sinhala, Burmese, Khmer, Balinese and Javanese.
  [/[\u0b80-\u0dff\u1000-\u109f\u1780-\u17ff\u1b00-\u1b7f\ua980-\ua9df]/, 2600],
];
/** Emoji, and every other script. */
const OTHER_WIDTH = 1500;

const characterWidth = (character: string, font: Type["font"]): number =>
  FONT_WIDTHS.thousandths[font][PLACES.get(character) ?? -1] ??
  FALLBACK_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
  OTHER_WIDTH;

/** In pixels, and never less than the text takes when it is drawn. */
export const textWidth = (text: string, { font, size }: Type): number => {
  let width = 0;
  for (const character of text) width += characterWidth(character, font);
  return Math.ceil((width * size) / 1000);
};

/** For other text the bound can be far too wide, which leaves a gap before whatever follows it. */
export const isMeasuredClosely = (text: string): boolean =>
  /^[ -\u017e\u0400-\u045f]*$/.test(text);

/** Where a line may break, best first: after a word; after a whole letter, flag or emoji and its closing punctuation; anywhere. */
const BREAKS = [
  /[^ ]+ *| +/g,
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\p{M}）」】、。ー\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^])*/gu,
  /[^]/gu,
];

export const wrapText = (text: string, type: Type, width: number): string[] => {
  const fits = (line: string): boolean => textWidth(line.trim(), type) <= width;
  const split = (part: string, level: number): string[] => {
    const pattern = BREAKS[level];
    if (!pattern || fits(part)) return [part];
    return (part.match(pattern) ?? []).flatMap((each) =>
      split(each, level + 1),
    );
  };

  const lines: string[] = [];
  let line = "";
  for (const part of split(text.replace(/\s+/g, " "), 0)) {
    if (line && !fits(line + part)) {
      lines.push(line);
      line = "";
    }
    line += part;
  }
  return [...lines, line].map((each) => each.trim());
};
