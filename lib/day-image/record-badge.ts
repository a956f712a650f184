import { type ImageTheme, MIN_TEXT_SIZE, STAR } from "@/constants/day-image";
import { TEXT } from "@/constants/texts";

import { icon, label, rounded } from "./marks";
import { layered, type Piece, row } from "./pieces";
import type { RecordKind } from "./records";
import type { Step } from "./steps";

export const recordBadge = (
  record: RecordKind,
  { look, nameSize }: Step,
  theme: ImageTheme,
): Piece => {
  const size = Math.max(MIN_TEXT_SIZE, nameSize / 2);
  const words = row(
    [
      icon(STAR, size * 0.75, theme.ground),
      label(TEXT.dayImage.records[record], "bold", size, theme.ground),
    ],
    size / 4,
  );
  const height =
    look === "poster" || look === "chips" ? size * 1.5 : words.height;
  return layered(
    rounded(words.width + size, height, height / 2, theme.record),
    words,
  );
};
