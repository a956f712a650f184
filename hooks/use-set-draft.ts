import { useCallback, useState } from "react";

import type { Unit } from "@/contract/records";
import { formatLoad } from "@/lib/format";
import type { Lift } from "@/lib/set-math";
import {
  readNote,
  readReps,
  readSetWeight,
  type WeightInput,
} from "@/lib/typed-input";

type Fields = { weight: WeightInput; reps: string; note: string };

export type SetDraft = {
  fields: Fields;
  errors: Partial<Record<keyof Fields, string>>;
  /** Missing while a field is invalid. `note` is there only if the user changed it. */
  result: { lift: Lift; note: string | undefined } | undefined;
  noteChanged: boolean;
  type(fields: Partial<Fields>): void;
  fillFrom(lift: Lift): void;
};

const fieldsOf = (lift: Lift | undefined, unit: Unit): Omit<Fields, "note"> =>
  lift
    ? {
        weight: {
          text: formatLoad(lift.weightKg, unit),
          storedKg: lift.weightKg,
        },
        reps: String(lift.reps),
      }
    : { weight: { text: "" }, reps: "" };

/** What was typed lies over the pre-fill, so records that arrive meanwhile change only untouched fields. */
export const useSetDraft = (
  prefill: Lift | undefined,
  storedNote: string,
  unit: Unit,
): SetDraft => {
  const [typed, setTyped] = useState<Partial<Fields>>({});
  const type = useCallback(
    (fields: Partial<Fields>) =>
      setTyped((before) => ({ ...before, ...fields })),
    [],
  );
  const fillFrom = useCallback(
    (lift: Lift) => type(fieldsOf(lift, unit)),
    [type, unit],
  );

  const fields = { ...fieldsOf(prefill, unit), note: storedNote, ...typed };
  const weight = readSetWeight(fields.weight, unit);
  const reps = readReps(fields.reps);
  const noteChanged = fields.note.trim() !== storedNote.trim();
  const note = noteChanged ? readNote(fields.note) : undefined;

  return {
    fields,
    // An empty field that the user has not reached yet is no mistake.
    errors: {
      weight:
        "weight" in typed || "reps" in typed || noteChanged
          ? weight.error
          : undefined,
      reps: "reps" in typed || noteChanged ? reps.error : undefined,
      note: note?.error,
    },
    result:
      weight.value === undefined || reps.value === undefined || note?.error
        ? undefined
        : {
            lift: { weightKg: weight.value, reps: reps.value },
            note: note?.value,
          },
    noteChanged,
    type,
    fillFrom,
  };
};
