import {
  type Canvas,
  IMAGE_SIZES,
  type ImageSizeId,
  type ImageTheme,
  MAX_IMAGE_HEIGHT,
} from "@/constants/day-image";

import { backdrop, dateLine, leadingFigure, slantOf } from "./band";
import type { ImageContent } from "./content";
import { exerciseList } from "./exercise-list";
import { footer } from "./footer";
import { marksOf, type ShapeMark, type TextMark } from "./pieces";
import { type Setting, settingOf } from "./setting";
import { byAir, LAST_STEP, STEPS, TALL_STEPS } from "./steps";
import { streakRow } from "./streak-row";

export type PictureSize = ImageSizeId | "tall";

/** An image ready to draw, `IMAGE_WIDTH` wide: the shapes in order, then the texts. */
export type Picture = {
  height: number;
  shapes: readonly ShapeMark[];
  texts: readonly TextMark[];
  hasEverySet: boolean;
};

/** iOS sizes a capture in points, and a multiple of this is whole at both of its densities. */
const HEIGHT_STEP = 6;

const TALL: Canvas = {
  height: MAX_IMAGE_HEIGHT - (MAX_IMAGE_HEIGHT % HEIGHT_STEP),
  top: 0,
  bottom: 0,
};

const compose = (
  setting: Setting,
  size: PictureSize,
  shown: number,
): Picture | undefined => {
  const { step, margin } = setting;
  const canvas = size === "tall" ? TALL : IMAGE_SIZES[size];
  const figureSize = byAir(step, 104, 180);
  const padding = byAir(step, 14, 38);
  const date = dateLine(setting);
  const streak = streakRow(setting);
  const foot = footer(setting);

  // The frame at its least, with the list in the room that is left.
  const dateTop = Math.max(canvas.top + 8, byAir(step, 28, 58));
  const figureTop = dateTop + date.height;
  const underFigure = slantOf(setting);
  const leastEdge =
    figureTop + leadingFigure(setting, figureSize).height + underFigure;
  const overStreak = byAir(step, 4, 8);
  const shelf = overStreak + streak.height + byAir(step, 10, 26);
  const overList = shelf + padding;
  const underList = foot.height + byAir(step, 20, 44) + canvas.bottom;
  const room = canvas.height - leastEdge - overList - padding - underList;
  const list = exerciseList(setting, shown, room);
  if (!list) return undefined;

  // The tall image gives spare height back. The others spend it, mostly on the band.
  const unused = room - list.height;
  const cut = size === "tall" ? unused - (unused % HEIGHT_STEP) : 0;
  const height = canvas.height - Math.round(cut);
  const spare = unused - cut;
  const growth = Math.round(spare * 0.6);
  const edge = leastEdge + growth;
  const figure = leadingFigure(setting, figureSize + growth / 2);
  const listTop = edge + overList + Math.floor((spare - growth) / 2);

  return {
    height,
    hasEverySet: step.wording !== "summary",
    ...marksOf([
      ...backdrop(setting, { ...canvas, height }, edge, edge + shelf),
      [date, margin, dateTop],
      [figure, margin, edge - underFigure - figure.height],
      [streak, margin, edge + overStreak],
      [list, margin, listTop],
      [foot, margin, height - underList],
    ]),
  };
};

/** Past even one line for each exercise, the last ones give way to a count. Halving finds how many stay. */
const mostThatFit = (setting: Setting, size: PictureSize): Picture => {
  let picture: Picture | undefined;
  let fitting = -1;
  let tooMany = setting.content.exercises.length;
  while (tooMany - fitting > 1) {
    const shown = Math.floor((fitting + tooMany) / 2);
    const tried = compose(setting, size, shown);
    if (tried) [picture, fitting] = [tried, shown];
    else tooMany = shown;
  }
  if (!picture) throw new Error("The image has no room for its list");
  return picture;
};

/** Sets a day of at least one set in the most generous step that holds it. */
export const layOutDay = (
  content: ImageContent,
  size: PictureSize,
  theme: ImageTheme,
): Picture => {
  for (const step of size === "tall" ? TALL_STEPS : STEPS) {
    const setting = settingOf(content, theme, step);
    const picture = compose(setting, size, content.exercises.length);
    if (picture) return picture;
  }
  return mostThatFit(settingOf(content, theme, LAST_STEP), size);
};
