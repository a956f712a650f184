import { exercisePrefId } from "@/contract/doc-ids";
import type { Payloads } from "@/contract/records";

import type { Exercise } from "../exercises/catalog";
import type { Doc } from "../store/docs";
import type { Edit } from "../store/record-store";

const writing = (docs: Doc[]): Edit => ({ dates: [], plan: () => docs });

const definitions = (
  ids: readonly string[],
  { name, bodyPart }: Payloads["exercises"],
  deleted: boolean,
): Edit =>
  writing(
    ids.map((id) => ({ collection: "exercises", id, deleted, name, bodyPart })),
  );

const prefOf = ({ id, sortIndex, hidden }: Exercise): Doc => ({
  collection: "exercisePrefs",
  id: exercisePrefId(id),
  deleted: false,
  exerciseId: id,
  sortIndex,
  hidden,
});

/** Creates an exercise, or renames one together with its namesakes so that they stay one. */
export const defineExercise = (
  ids: readonly string[],
  definition: Payloads["exercises"],
): Edit => definitions(ids, definition, false);

export const deleteExercise = (exercise: Exercise): Edit =>
  definitions(exercise.ids, exercise, true);

export const markExerciseHidden = (exercise: Exercise, hidden: boolean): Edit =>
  writing([prefOf({ ...exercise, hidden })]);

/** Takes one body part's exercises in their new order. */
export const orderExercises = (exercises: readonly Exercise[]): Edit =>
  writing(
    exercises.flatMap((exercise, sortIndex) =>
      exercise.sortIndex === sortIndex
        ? []
        : prefOf({ ...exercise, sortIndex }),
    ),
  );
