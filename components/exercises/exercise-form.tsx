import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";

import { TEXT } from "@/constants/texts";
import type { Payloads } from "@/contract/records";
import { useLogbook } from "@/hooks/use-logbook";
import { type Exercise, readExerciseName } from "@/lib/exercises/catalog";
import { tidyName } from "@/lib/exercises/names";

import { Button } from "../button";
import { Field, FieldLabel } from "../field";
import { FieldError } from "../field-error";
import { ScreenFooter, ScreenScroll } from "../screen";
import { BodyPartChips } from "./body-part-chips";

type Definition = Payloads["exercises"];

type ExerciseFormProps = {
  initial: Definition;
  renamed?: Exercise;
  onSave: (definition: Definition) => Promise<void>;
};

export const ExerciseForm = ({
  initial,
  renamed,
  onSave,
}: ExerciseFormProps): ReactElement => {
  const { control, handleSubmit } = useForm<Definition>({
    defaultValues: initial,
    mode: "onChange",
  });
  const bodyPart = useController({ control, name: "bodyPart" }).field;
  const { field: name, fieldState } = useController({
    control,
    name: "name",
    rules: {
      validate: (typed) =>
        readExerciseName(typed, useLogbook.getState().catalog, renamed).error,
    },
  });
  const submit = (): void =>
    void handleSubmit((values) =>
      onSave({ name: tidyName(values.name), bodyPart: values.bodyPart }),
    )();

  return (
    <>
      <ScreenScroll>
        <Field
          label={TEXT.exercises.name}
          autoFocus
          autoCapitalize="words"
          enterKeyHint="done"
          value={name.value}
          invalid={fieldState.invalid}
          onChangeText={name.onChange}
        />
        <FieldError message={fieldState.error?.message} />
        <View>
          <FieldLabel>{TEXT.exercises.bodyPart}</FieldLabel>
          <BodyPartChips value={bodyPart.value} onChange={bodyPart.onChange} />
        </View>
      </ScreenScroll>
      <ScreenFooter>
        <Button label={TEXT.common.save} onPress={submit} />
      </ScreenFooter>
    </>
  );
};
