import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { TEXT } from "@/constants/texts";
import { saveEdit } from "@/hooks/save-edit";
import { useLogbook } from "@/hooks/use-logbook";
import {
  defineExercise,
  deleteExercise,
  markExerciseHidden,
} from "@/lib/edits/exercises";
import type { Exercise } from "@/lib/exercises/catalog";
import { countSets } from "@/lib/history";

import { Button } from "../button";
import { EmptyState } from "../empty-state";
import { ListRow } from "../list-row";
import { Sheet } from "../sheet";
import { deleteWithUndo } from "../undo-toast";

type ExerciseMenuProps = {
  exercise: Exercise;
  onClose: () => void;
  children: ReactNode;
};

export const ExerciseMenu = ({
  exercise,
  onClose,
  children,
}: ExerciseMenuProps): ReactElement => {
  const { id, ids, name, hidden, isCustom } = exercise;
  const navigation = useNavigation();
  const [blockingSets, setBlockingSets] = useState(0);

  const toggleHidden = (): void => {
    onClose();
    void saveEdit(markExerciseHidden(exercise, !hidden));
  };
  const rename = (): void => {
    onClose();
    navigation.navigate("ExerciseForm", { exerciseId: id });
  };
  const remove = (): void => {
    const sets = countSets(useLogbook.getState().history, exercise);
    if (sets > 0) return setBlockingSets(sets);
    onClose();
    void deleteWithUndo(
      TEXT.exercises.deleted,
      deleteExercise(exercise),
      defineExercise(ids, exercise),
    );
  };

  return (
    <Sheet title={name} onClose={onClose}>
      {blockingSets > 0 ? (
        <EmptyState
          icon="lock-closed"
          title={TEXT.exercises.usedIn(blockingSets)}
          body={TEXT.exercises.usedBody}
        >
          {!hidden && (
            <Button label={TEXT.exercises.hideInstead} onPress={toggleHidden} />
          )}
        </EmptyState>
      ) : (
        <View>
          {children}
          {isCustom && (
            <ListRow
              icon="pencil"
              label={TEXT.exercises.rename}
              onPress={rename}
            />
          )}
          <ListRow
            icon={hidden ? "eye" : "eye-off"}
            label={hidden ? TEXT.exercises.unhide : TEXT.exercises.hide}
            onPress={toggleHidden}
          />
          {isCustom && (
            <ListRow
              icon="trash"
              danger
              label={TEXT.common.delete}
              onPress={remove}
            />
          )}
        </View>
      )}
    </Sheet>
  );
};
