import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BodyPartChips } from "@/components/exercises/body-part-chips";
import { ExerciseMenu } from "@/components/exercises/exercise-menu";
import { ExerciseRow } from "@/components/exercises/exercise-row";
import { BackHeader } from "@/components/headers";
import { Icon } from "@/components/icon";
import {
  HOLD_TO_DRAG_MS,
  LIFTED_STYLE,
  MoveRows,
  ReorderList,
} from "@/components/reorder-list";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { TEXT } from "@/constants/texts";
import { GAP } from "@/constants/theme";
import type { BodyPart } from "@/contract/records";
import { saveEdit } from "@/hooks/save-edit";
import { useLogbook } from "@/hooks/use-logbook";
import { orderExercises } from "@/lib/edits/exercises";
import type { Exercise } from "@/lib/exercises/catalog";
import { haptics } from "@/lib/haptics";

export const ExerciseListScreen = (): ReactElement => {
  const [bodyPart, setBodyPart] = useState<BodyPart>("chest");
  const [chosenId, setChosenId] = useState<string>();
  const exercises = useLogbook((logbook) => logbook.catalog).all.filter(
    (exercise) => exercise.bodyPart === bodyPart,
  );
  const chosen = exercises.find(({ id }) => id === chosenId);

  const reorder = (ordered: Exercise[]): Promise<boolean> => {
    setChosenId(undefined);
    return saveEdit(orderExercises(ordered), haptics.bump);
  };

  return (
    <Screen>
      <BackHeader title={TEXT.exercises.editList} />
      <ReorderList
        items={exercises}
        keyExtractor={({ id }) => id}
        onReorder={reorder}
        windowSize={5}
        ListHeaderComponent={
          <View style={styles.head}>
            <BodyPartChips value={bodyPart} onChange={setBodyPart} />
            <Text variant="caption" tone="muted">
              {TEXT.exercises.editHint}
            </Text>
          </View>
        }
        renderItem={({ item, drag, isActive }) => (
          <ExerciseRow
            exercise={item}
            first={item === exercises[0]}
            last={item === exercises.at(-1)}
            style={isActive && LIFTED_STYLE}
            delayLongPress={HOLD_TO_DRAG_MS}
            onLongPress={drag}
            onPress={() => setChosenId(item.id)}
          >
            <Icon name="reorder-three" size={26} tone="muted" />
          </ExerciseRow>
        )}
      />
      {chosen && (
        <ExerciseMenu exercise={chosen} onClose={() => setChosenId(undefined)}>
          <MoveRows
            items={exercises}
            index={exercises.indexOf(chosen)}
            onReorder={reorder}
          />
        </ExerciseMenu>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  head: { gap: 8, paddingBottom: GAP },
});
