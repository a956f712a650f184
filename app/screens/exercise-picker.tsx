import { type ReactElement, useCallback, useMemo } from "react";

import { Button } from "@/components/button";
import {
  ExerciseChooser,
  RECENT_LIMIT,
} from "@/components/exercises/exercise-chooser";
import { SearchOffers } from "@/components/exercises/search-offers";
import { BackHeader } from "@/components/headers";
import { RoundButton } from "@/components/round-button";
import { Screen, ScreenFooter } from "@/components/screen";
import { TEXT } from "@/constants/texts";
import { useFocusedLogbook } from "@/hooks/use-focused-logbook";
import type { Exercise } from "@/lib/exercises/catalog";
import { recentExercises } from "@/lib/history";
import type { StackScreenProps } from "@/lib/routes";

const isListed = ({ hidden }: Exercise): boolean => !hidden;

export const ExercisePickerScreen = ({
  navigation,
  route,
}: StackScreenProps<"ExercisePicker">): ReactElement => {
  const { date, created } = route.params;
  const catalog = useFocusedLogbook((logbook) => logbook.catalog);
  const history = useFocusedLogbook((logbook) => logbook.history);
  const exercises = useMemo(() => catalog.all.filter(isListed), [catalog]);
  const recent = useMemo(
    () => recentExercises(history, catalog, RECENT_LIMIT, isListed),
    [history, catalog],
  );

  const choose = useCallback(
    ({ id }: Exercise) =>
      navigation.navigate("SetEntry", { date, exerciseId: id }),
    [navigation, date],
  );
  const create = (name: string): void =>
    navigation.navigate("ExerciseForm", { date, name });

  return (
    <Screen>
      <BackHeader
        title={TEXT.exercises.title}
        action={
          <RoundButton
            icon="pencil"
            tone="accent"
            label={TEXT.exercises.editList}
            onPress={() => navigation.navigate("ExerciseList")}
          />
        }
      />
      <ExerciseChooser
        key={created}
        initialQuery={created}
        exercises={exercises}
        recent={recent}
        onChoose={choose}
        renderOffers={(query) => (
          <SearchOffers query={query} catalog={catalog} onCreate={create} />
        )}
      />
      <ScreenFooter>
        <Button
          look="outline"
          icon="add"
          label={TEXT.exercises.newExercise}
          onPress={() => create("")}
        />
      </ScreenFooter>
    </Screen>
  );
};
