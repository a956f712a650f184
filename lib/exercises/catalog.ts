import { EXERCISE_LIBRARY } from "@/constants/exercise-library";
import { TEXT } from "@/constants/texts";
import {
  characterCount,
  EXERCISE_NAME_LENGTH,
  isWithin,
} from "@/contract/limits";
import { BODY_PARTS, type BodyPart } from "@/contract/records";

import { compareText, groupBy } from "../collections";
import type { Doc } from "../store/docs";
import type { Reading } from "../typed-input";
import { nameKey, tidyName } from "./names";

export type Exercise = {
  /** The id that new sets use. */
  id: string;
  /** Every id with this name: two offline devices can each have created it. */
  ids: readonly string[];
  name: string;
  bodyPart: BodyPart;
  isCustom: boolean;
  hidden: boolean;
  sortIndex: number;
};

export type Catalog = {
  /** Hidden ones included, in the user's order within each body part. */
  all: readonly Exercise[];
  /** Answers for any id, since a set can arrive before its exercise does. */
  get(id: string): Exercise;
  named(name: string): Exercise | undefined;
};

type Definition = Omit<Exercise, "ids" | "hidden">;

/** Puts a custom exercise at the top of its body part until the user moves it. */
const CUSTOM_SORT_INDEX = -1;

const LIBRARY: readonly Definition[] = BODY_PARTS.flatMap((bodyPart) =>
  Object.entries(EXERCISE_LIBRARY[bodyPart]).map(([id, name], sortIndex) => ({
    id,
    name,
    bodyPart,
    isCustom: false,
    sortIndex,
  })),
);

const unknownExercise = (id: string): Exercise => ({
  id,
  ids: [id],
  name: TEXT.exercises.unknown,
  bodyPart: "other",
  isCustom: false,
  hidden: true,
  sortIndex: 0,
});

export const buildCatalog = (
  customs: readonly Doc<"exercises">[],
  prefs: readonly Doc<"exercisePrefs">[],
): Catalog => {
  const prefById = new Map(prefs.map((pref) => [pref.exerciseId, pref]));
  // Among namesakes the library's comes first, then the lowest id, on every device alike.
  const definitions = LIBRARY.concat(
    customs
      .map(({ id, name, bodyPart }) => ({
        id,
        name,
        bodyPart,
        isCustom: true,
        sortIndex: CUSTOM_SORT_INDEX,
      }))
      .sort((a, b) => compareText(a.id, b.id)),
  );

  const byName = new Map<string, Exercise>();
  const byId = new Map<string, Exercise>();
  for (const [key, namesakes] of groupBy(definitions, ({ name }) =>
    nameKey(name),
  )) {
    const [first] = namesakes;
    const pref = prefById.get(first.id);
    const exercise = {
      ...first,
      ids: namesakes.map(({ id }) => id),
      hidden: pref?.hidden ?? false,
      sortIndex: pref?.sortIndex ?? first.sortIndex,
    };
    byName.set(key, exercise);
    for (const id of exercise.ids) byId.set(id, exercise);
  }

  return {
    all: [...byName]
      .sort(
        ([keyA, a], [keyB, b]) =>
          a.sortIndex - b.sortIndex || compareText(keyA, keyB),
      )
      .map(([, exercise]) => exercise),
    get: (id) => byId.get(id) ?? unknownExercise(id),
    named: (name) => byName.get(nameKey(name)),
  };
};

/** `renamed` may keep its own name, or change only its case. */
export const readExerciseName = (
  typed: string,
  catalog: Catalog,
  renamed?: Exercise,
): Reading<string> => {
  const name = tidyName(typed);
  if (!isWithin(characterCount(name), EXERCISE_NAME_LENGTH))
    return { error: TEXT.input.nameLength };

  const owner = catalog.named(name);
  return owner && owner.id !== renamed?.id
    ? { error: TEXT.input.nameTaken }
    : { value: name };
};
