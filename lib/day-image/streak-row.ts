import { FLAME, MIN_TEXT_SIZE } from "@/constants/day-image";
import { TEXT } from "@/constants/texts";

import type { WeekDay } from "./content";
import { disc, icon, label } from "./marks";
import { column, layered, type Piece, row, spread } from "./pieces";
import type { Setting } from "./setting";
import { byAir } from "./steps";

const weekDay = (
  { initial, trained, current }: WeekDay,
  { step, theme }: Setting,
): Piece => {
  const size = byAir(step, 44, 50);
  const face = layered(
    disc(size, trained ? theme.accent : theme.ground),
    label(initial, "bold", MIN_TEXT_SIZE, trained ? theme.ground : theme.muted),
  );
  return current
    ? layered(disc(size + 14, theme.accent), disc(size + 8, theme.chip), face)
    : face;
};

/** The streak, the week's training days, and the body weight. */
export const streakRow = (setting: Setting): Piece => {
  const { content, step, theme, width } = setting;
  const stat = (value: string, caption: string, align?: "right"): Piece =>
    column(
      [
        label(value, "heavy", byAir(step, 32, 44), theme.accent),
        label(caption, "regular", MIN_TEXT_SIZE, theme.muted),
      ],
      0,
      align,
    );

  const flame = icon(FLAME, byAir(step, 56, 68), theme.accent);
  const days = stat(TEXT.dayImage.days(content.streak), TEXT.dayImage.streak);
  const week = content.week.map((day) => weekDay(day, setting));
  const weight =
    content.bodyWeight === undefined
      ? undefined
      : stat(content.bodyWeight, TEXT.dayImage.bodyWeight, "right");
  return spread([row([flame, days], 8), row(week, 7), weight], width);
};
