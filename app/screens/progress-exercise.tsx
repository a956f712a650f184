import { type ReactElement, useMemo } from "react";

import {
  ExerciseChooser,
  RECENT_LIMIT,
} from "@/components/exercises/exercise-chooser";
import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { TEXT } from "@/constants/texts";
import { useLogbook } from "@/hooks/use-logbook";
import { recentExercises } from "@/lib/history";
import type { StackScreenProps } from "@/lib/routes";

/** Lists every exercise that has sets, hidden ones too. */
export const ProgressExerciseScreen = ({
  navigation,
}: StackScreenProps<"ProgressExercise">): ReactElement => {
  const history = useLogbook((logbook) => logbook.history);
  const catalog = useLogbook((logbook) => logbook.catalog);
  const trained = useMemo(
    () => recentExercises(history, catalog, Infinity),
    [history, catalog],
  );

  return (
    <Screen>
      <BackHeader title={TEXT.progress.chooseExercise} />
      <ExerciseChooser
        exercises={trained}
        recent={trained.slice(0, RECENT_LIMIT)}
        onChoose={({ id }) =>
          navigation.popTo("Tabs", {
            screen: "Progress",
            params: { exerciseId: id },
          })
        }
      />
    </Screen>
  );
};
