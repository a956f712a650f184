import type { ExerciseContent } from "./content";
import { bodyPartBadge, label } from "./marks";
import { atLeast, column, flow, type Piece, row, spread } from "./pieces";
import { recordBadge } from "./record-badge";
import { setLabels } from "./set-labels";
import type { Setting } from "./setting";
import { byAir } from "./steps";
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

type Parts = {
  /** The name, wrapped at this width. */
  name: (width: number) => Piece;
  record: Piece | undefined;
  sets: Piece[];
};

/** The name on the left and the summary on the right. */
const oneLine = ({ name, record, sets }: Parts, room: number): Piece => {
  const summary = row(sets, 0);
  const left = room - summary.width - SPACE;
  return spread([flow([name(left), record], left, SPACE, 2), summary], room);
};

/** The name over the sets. The record follows the name where there is room, and otherwise the sets. */
const stacked = (
  { name, record, sets }: Parts,
  room: number,
  exercise: ExerciseContent,
  { step, theme }: Setting,
): Piece => {
  const chips = step.look === "chips";
  const { value, unit } = exercise.total;
  const total = chips
    ? label(`${value} ${unit}`, "regular", step.setSize, theme.muted)
    : undefined;
  const nameRoom = total ? room - total.width - SPACE : room;

  const words = name(nameRoom);
  const beside = row([words, record], SPACE).width <= nameRoom;
  const [above, below] = beside
    ? [[words, record], sets]
    : [[words], [...sets, record]];
  const title = isMeasuredClosely(exercise.name)
    ? row(above, SPACE)
    : spread(above, nameRoom);
  const head = spread([title, total], room);
  return chips
    ? column([head, flow(below, room, 14, 10)], step.nameSize / 4)
    : column([head, table(below, room)], byAir(step, 2, 8));
};

/** One exercise. It comes out wider than `width` if a single set is too wide for this step. */
export const exerciseBlock = (
  exercise: ExerciseContent,
  width: number,
  setting: Setting,
): Piece => {
  const { step, theme } = setting;
  const { look, nameSize, badgeSize } = step;
  const badge = bodyPartBadge(exercise.bodyPart, badgeSize);
  const indent = Math.round(badgeSize + nameSize * 0.6);
  const room = width - indent;
  const parts: Parts = {
    name: (most) =>
      column(
        wrapText(exercise.name, { font: "bold", size: nameSize }, most).map(
          (line) => label(line, "bold", nameSize, theme.text),
        ),
        0,
      ),
    record: exercise.record && recordBadge(exercise.record, step, theme),
    sets: setLabels(exercise, setting),
  };

  if (look === "poster") {
    const title = column([parts.name(room), parts.record], 8);
    const head = row([badge, title], indent - badgeSize);
    return column([head, column(parts.sets, 0)], nameSize / 3);
  }

  const body =
    look === "line"
      ? oneLine(parts, room)
      : stacked(parts, room, exercise, setting);
  return {
    width: indent + body.width,
    height: body.height,
    parts: [
      [badge, 0, Math.min((body.height - badgeSize) / 2, nameSize / 4)],
      [body, indent, 0],
    ],
  };
};
