import type { ImageTheme } from "@/constants/day-image";
import { TEXT } from "@/constants/texts";
import type { Unit } from "@/contract/records";

import { formatLift, formatLoad } from "../format";
import type { Lift } from "../set-math";
import type { ExerciseContent } from "./content";
import { label, rounded, shape } from "./marks";
import { atLeast, layered, type Piece, type Placed, row } from "./pieces";
import type { Setting } from "./setting";

const shortLift = ({ weightKg, reps }: Lift, unit: Unit): string =>
  `${weightKg === 0 ? TEXT.dayImage.shortBodyweight : formatLoad(weightKg, unit)} × ${reps}`;

/** Keeps the counts of a one-line summary under each other. */
const BEST_SET_WIDTH = 232;

/** The head of a chip, cut on a slant so that it reads as part of the set after it. */
const countTab = (
  count: string,
  size: number,
  height: number,
  theme: ImageTheme,
): Piece => {
  const words = label(count, "bold", size, theme.ground);
  const width = words.width + size;
  const radius = size / 2;
  const arc = `A${radius} ${radius} 0 0 1`;
  const path = `M${width} 0l${-size / 3} ${height}H${radius}${arc} 0 ${height - radius}V${radius}${arc} ${radius} 0Z`;
  return layered(shape(path, width, height, theme.accent), words);
};

const chip = (
  lift: string,
  count: string | undefined,
  size: number,
  theme: ImageTheme,
): Piece => {
  const height = Math.round(size * 1.75);
  const words = label(lift, "bold", size, theme.text);
  const tab = count ? countTab(count, size, height, theme) : undefined;
  const left = tab ? tab.width + size * 0.375 : size / 2;
  const width = left + words.width + size / 2;
  const parts: Placed[] = [
    [rounded(width, height, size / 2, theme.chip), 0, 0],
    [words, left, (height - words.height) / 2],
  ];
  if (tab) parts.splice(1, 0, [tab, 0, 0]);
  return { width, height, parts };
};

const counted = (
  lift: string,
  count: string | undefined,
  { step: { look, setSize: size }, theme }: Setting,
): Piece => {
  const times = (countSize: number, color: string): Piece | undefined =>
    count ? label(count, "bold", countSize, color) : undefined;

  if (look === "poster") {
    const figure = label(lift, "heavy", size, theme.accent);
    return row([figure, times(size / 2, theme.text)], size / 3);
  }
  const words = label(lift, "regular", size, theme.text);
  return row(
    [
      times(size, theme.accent),
      atLeast(look === "line" ? BEST_SET_WIDTH : 0, words),
    ],
    size / 2,
  );
};

/** The exercise's sets, as pieces that each stay on one line. */
export const setLabels = (
  { runs, sets, best }: ExerciseContent,
  setting: Setting,
): Piece[] => {
  const { content, step, theme } = setting;
  if (step.wording === "summary") {
    const lift = formatLift(best, content.unit);
    const words = runs.length > 1 ? TEXT.dayImage.best(lift) : lift;
    return [counted(words, TEXT.common.sets(sets), setting)];
  }

  const format = step.wording === "short" ? shortLift : formatLift;
  return runs.map((run) => {
    const lift = format(run, content.unit);
    const count = run.count > 1 ? TEXT.common.sets(run.count) : undefined;
    return step.look === "chips"
      ? chip(lift, count, step.setSize, theme)
      : counted(lift, count, setting);
  });
};
