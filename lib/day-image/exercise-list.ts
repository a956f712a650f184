import { max, range, sum } from "d3-array";

import { TEXT } from "@/constants/texts";

import { exerciseBlock } from "./exercise-block";
import { label, LINE_HEIGHT, rectangle } from "./marks";
import type { Piece, Placed } from "./pieces";
import type { Setting } from "./setting";

const COLUMN_GAP = 28;
const RULE = 2;
/** Rules between rows closer than this would touch the text. */
const MIN_RULED_GAP = 10;
const MAX_GAP_GROWTH = 1.8;

/**
 * The first `shown` exercises, down one column and then the next, and a count
 * of the rest. They spread a little into spare height. `undefined` if they do not fit.
 */
export const exerciseList = (
  setting: Setting,
  shown: number,
  maxHeight: number,
): Piece | undefined => {
  const { content, step, theme } = setting;
  const width = (setting.width + COLUMN_GAP) / step.columns - COLUMN_GAP;

  // Spares a long day the setting of steps that cannot fit.
  const leastRows = Math.ceil(shown / step.columns);
  const lines =
    step.look === "line" ? step.nameSize : step.nameSize + step.setSize;
  const leastHeight = lines * LINE_HEIGHT + step.gap;
  if (leastRows * leastHeight - step.gap > maxHeight) return;

  const blocks = content.exercises
    .slice(0, shown)
    .map((exercise) => exerciseBlock(exercise, width, setting));
  const rest = content.exercises.slice(shown);
  if (rest.length > 0) {
    const more = TEXT.dayImage.more(
      rest.length,
      sum(rest, ({ sets }) => sets),
    );
    blocks.push(label(more, "bold", step.nameSize, theme.accent));
  }

  const rows = Math.ceil(blocks.length / step.columns);
  const heights = range(rows).map(
    (index) =>
      max([blocks[index], blocks[index + rows]], (block) => block?.height) ?? 0,
  );
  const free = maxHeight - sum(heights);
  if (free < step.gap * (rows - 1)) return;
  if (blocks.some((block) => block.width > width)) return;

  const gap = Math.floor(
    Math.min(free / Math.max(1, rows - 1), (step.gap + RULE) * MAX_GAP_GROWTH),
  );
  const rule = rectangle(width, RULE, theme.line);
  return {
    width: setting.width,
    height: sum(heights) + gap * (rows - 1),
    parts: blocks.flatMap((block, index): Placed[] => {
      const above = index % rows;
      const x = index < rows ? 0 : width + COLUMN_GAP;
      const y = sum(heights.slice(0, above)) + gap * above;
      return above > 0 && gap >= MIN_RULED_GAP
        ? [
            [rule, x, Math.round(y - (gap + RULE) / 2)],
            [block, x, y],
          ]
        : [[block, x, y]];
    }),
  };
};
