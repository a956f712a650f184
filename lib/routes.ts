import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { DateKey } from "./dates";

export type TabRoutes = {
  Calendar: undefined;
  Progress: { exerciseId: string } | undefined;
  Weight: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `added` names the exercise that just got sets, to bring them into view. */
  Day: { date: DateKey; added?: { exerciseId: string } };
  /** `created` is the name of an exercise that was just made, to search for. */
  ExercisePicker: { date: DateKey; created?: string };
  ExerciseList: undefined;
  /** Renames an exercise, or creates one for the picker of `date`, starting from `name`. */
  ExerciseForm: { exerciseId: string } | { date: DateKey; name: string };
  /** Edits `setId`, or else adds sets. */
  SetEntry: { date: DateKey; exerciseId: string; setId?: string };
  /** With `editing`, the entry of `date` can be moved or deleted. */
  WeightEntry: { date: DateKey; editing?: boolean };
  ProgressExercise: undefined;
  SharePreview: { date: DateKey };
  Year: { year: number };
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type `useNavigation`
    interface RootParamList extends StackRoutes {}
  }
}
