import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { TEXT } from "@/constants/texts";
import type { Unit } from "@/contract/records";
import type { SetDraft } from "@/hooks/use-set-draft";
import { selectOnFocus } from "@/lib/select-on-focus";

import { Button } from "../button";
import { Field } from "../field";
import { FieldError } from "../field-error";
import { ScreenFooter } from "../screen";
import { WeightField } from "../weight-field";

type SetFieldsProps = {
  draft: SetDraft;
  unit: Unit;
  stepper: ReactNode;
  onSave: () => void;
};

const FIGURE_SIZE = 20;

/** Two rows, so that on the smallest phone they fit above the keyboard with history to spare. */
export const SetFields = ({
  draft: { fields, errors, result, type },
  unit,
  stepper,
  onSave,
}: SetFieldsProps): ReactElement => {
  const repsInput = useRef<TextInput>(null);

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <WeightField
          label={TEXT.setEntry.weight}
          unit={unit}
          figureSize={FIGURE_SIZE}
          autoFocus={fields.weight.text === ""}
          value={fields.weight}
          invalid={!!errors.weight}
          submitBehavior="submit"
          style={styles.weight}
          onChange={(weight) => type({ weight })}
          onSubmitEditing={() => repsInput.current?.focus()}
        />
        <Field
          ref={repsInput}
          label={TEXT.setEntry.reps}
          inputMode="numeric"
          {...selectOnFocus(fields.reps)}
          figureSize={FIGURE_SIZE}
          value={fields.reps}
          invalid={!!errors.reps}
          style={styles.grow}
          onChangeText={(reps) => type({ reps })}
          onSubmitEditing={onSave}
        />
        {stepper}
      </View>
      <FieldError message={errors.weight} />
      <FieldError message={errors.reps} />
      <View style={[styles.row, styles.bottom]}>
        <Field
          label={TEXT.setEntry.note}
          placeholder={TEXT.setEntry.notePlaceholder}
          multiline
          value={fields.note}
          invalid={!!errors.note}
          style={styles.weight}
          onChangeText={(note) => type({ note })}
        />
        <Button
          label={TEXT.common.save}
          disabled={!result}
          style={styles.save}
          onPress={onSave}
        />
      </View>
      <FieldError message={errors.note} />
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  bottom: { alignItems: "flex-end" },
  weight: { flex: 1.75 },
  grow: { flex: 1 },
  save: { minWidth: 102 },
});
