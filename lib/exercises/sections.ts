import { TEXT } from "@/constants/texts";
import { BODY_PARTS } from "@/contract/records";

import type { Exercise } from "./catalog";

/** A section's title, or an exercise with its place in its section. */
export type ExerciseListItem =
  string | { exercise: Exercise; first: boolean; last: boolean };

export const asSection = (
  exercises: readonly Exercise[],
  title?: string,
): ExerciseListItem[] => [
  ...(title && exercises.length > 0 ? [title] : []),
  ...exercises.map((exercise, index) => ({
    exercise,
    first: index === 0,
    last: index === exercises.length - 1,
  })),
];

/** The recent exercises, then the rest by body part. */
export const groupedSections = (
  recent: readonly Exercise[],
  rest: readonly Exercise[],
): ExerciseListItem[] => [
  ...asSection(recent, TEXT.exercises.recent),
  ...BODY_PARTS.flatMap((part) =>
    asSection(
      rest.filter(({ bodyPart }) => bodyPart === part),
      TEXT.bodyParts[part],
    ),
  ),
];
