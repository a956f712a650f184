import { type ImageTheme, MIN_TEXT_SIZE, STAR } from "@/constants/day-image";
import { TEXT } from "@/constants/texts";
import type { Unit } from "@/contract/records";

import { formatLift, formatLoad } from "../format";
import type { Lift } from "../set-math";
import type { ExerciseContent, SetRun } from "./content";
import { icon, label, rounded } from "./marks";
import { layered, type Piece, row } from "./pieces";
import type { RecordKind } from "./records";
import type { Setting } from "./setting";
import type { Step } from "./steps";

const shortLift = ({ weightKg, reps }: Lift, unit: Unit): string =>
  `${weightKg === 0 ? TEXT.dayImage.shortBodyweight : formatLoad(weightKg, unit)} × ${reps}`;

const runLabel = (run: SetRun, { content, step, theme }: Setting): Piece => {
  const { look, wording, setSize: size } = step;
  const lift = (wording === "short" ? shortLift : formatLift)(
    run,
    content.unit,
  );
  const count = (countSize: number): Piece | undefined =>
    run.count > 1
      ? label(TEXT.common.sets(run.count), "bold", countSize, theme.accent)
      : undefined;

  if (look === "poster") {
    const figure = label(lift, "heavy", size, theme.accent);
    return row([figure, count(size / 2)], size / 4);
  }
  const font = look === "chips" ? "bold" : "regular";
  const words = row(
    [label(lift, font, size, theme.text), count(size)],
    size * 0.375,
  );
  if (look !== "chips") return words;
  return layered(
    rounded(words.width + size, size * 1.75, size / 2, theme.chip),
    words,
  );
};

/** The exercise's sets, as pieces that each stay on one line. */
export const setLabels = (
  { runs, sets, best }: ExerciseContent,
  setting: Setting,
): Piece[] => {
  const { content, step, theme } = setting;
  if (step.wording !== "summary")
    return runs.map((run) => runLabel(run, setting));

  const lift = formatLift(best, content.unit);
  const words = runs.length > 1 ? TEXT.dayImage.best(lift) : lift;
  return [
    row(
      [
        label(words, "regular", step.setSize, theme.text),
        label(TEXT.common.sets(sets), "bold", step.setSize, theme.accent),
      ],
      12,
    ),
  ];
};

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
