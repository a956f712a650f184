import type { ReactElement } from "react";

import { ExerciseForm } from "@/components/exercises/exercise-form";
import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { TEXT } from "@/constants/texts";
import { saveEdit } from "@/hooks/save-edit";
import { useLogbook } from "@/hooks/use-logbook";
import { useSaveAndLeave } from "@/hooks/use-save-and-leave";
import { defineExercise } from "@/lib/edits/exercises";
import { newId } from "@/lib/new-id";
import type { StackScreenProps } from "@/lib/routes";

export const ExerciseFormScreen = ({
  navigation,
  route: { params },
}: StackScreenProps<"ExerciseForm">): ReactElement => {
  const catalog = useLogbook((logbook) => logbook.catalog);
  const saveAndLeave = useSaveAndLeave();
  const renamed =
    "exerciseId" in params ? catalog.get(params.exerciseId) : undefined;
  const draft = "date" in params ? params : undefined;

  return (
    <Screen>
      <BackHeader
        title={
          renamed ? TEXT.exercises.renameTitle : TEXT.exercises.newExercise
        }
      />
      <ExerciseForm
        initial={renamed ?? { name: draft?.name ?? "", bodyPart: "other" }}
        renamed={renamed}
        onSave={(definition) =>
          saveAndLeave(
            () =>
              saveEdit(defineExercise(renamed?.ids ?? [newId()], definition)),
            () =>
              draft
                ? navigation.popTo("ExercisePicker", {
                    date: draft.date,
                    created: definition.name,
                  })
                : navigation.goBack(),
          )
        }
      />
    </Screen>
  );
};
