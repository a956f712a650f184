import type { ExerciseContent } from "./content";
import { bodyPartBadge, label } from "./marks";
import { atLeast, column, flow, type Piece, row, spread } from "./pieces";
import { recordBadge } from "./record-badge";
import { setLabels } from "./set-labels";
import type { Setting } from "./setting";
import { isMeasuredClosely, wrapText } from "./text-width";

const SPACE = 16;
const CELLS = 5;
const CELL_GAP = 24;

/** Lines sets up from one exercise to the next, unless that takes another line. */
const table = (pieces: (Piece | undefined)[], width: number): Piece => {
  const cell = Math.floor((width + CELL_GAP) / CELLS) - CELL_GAP;
  const cells = pieces.map((piece) => piece && atLeast(cell, piece));
  const aligned = flow(cells, width, CELL_GAP, 2);
  const packed = flow(pieces, width, CELL_GAP, 2);
  return aligned.height > packed.height ? packed : aligned;
};

/** One exercise. It comes out wider than `width` if a single set is too wide for this step. */
export const exerciseBlock = (
  exercise: ExerciseContent,
  width: number,
  setting: Setting,
): Piece => {
  const { step, theme } = setting;
  const { look, nameSize, setSize, badgeSize } = step;
  const badge = bodyPartBadge(exercise.bodyPart, badgeSize);
  const indent = Math.round(badgeSize + nameSize * 0.6);
  const room = width - indent;
  const sets = setLabels(exercise, setting);
  const record = exercise.record && recordBadge(exercise.record, step, theme);

  const { value, unit } = exercise.total;
  const total =
    look === "chips"
      ? label(`${value} ${unit}`, "regular", setSize, theme.muted)
      : undefined;
  const nameRoom = total ? room - total.width - SPACE : room;
  const name = column(
    wrapText(exercise.name, { font: "bold", size: nameSize }, nameRoom).map(
      (line) => label(line, "bold", nameSize, theme.text),
    ),
    0,
  );

  if (look === "poster") {
    const title = row([badge, column([name, record], 8)], indent - badgeSize);
    return column([title, column(sets, 0)], nameSize / 3);
  }

  // The record follows the name where there is room, and otherwise the sets.
  const named = row([name, record], SPACE);
  const besideName = named.width <= nameRoom;
  const details = besideName ? sets : [...sets, record];
  const under =
    look === "chips" ? flow(details, room, 14, 10) : table(details, room);
  let title = besideName ? named : name;
  if (besideName && look !== "line" && !isMeasuredClosely(exercise.name))
    title = spread([name, record], nameRoom);

  const body =
    look === "line" && title.width + SPACE + under.width <= room
      ? spread([title, under], room)
      : column([spread([title, total], room), under], total ? nameSize / 4 : 2);

  return {
    width: indent + body.width,
    height: body.height,
    parts: [
      [badge, 0, Math.min((body.height - badgeSize) / 2, nameSize / 4)],
      [body, indent, 0],
    ],
  };
};
