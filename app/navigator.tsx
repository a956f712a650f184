import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { toast } from "sonner-native";

import { TabBar } from "@/components/tab-bar";
import { useTheme } from "@/hooks/use-theme";
import type { StackRoutes, TabRoutes } from "@/lib/routes";

import { CalendarScreen } from "./screens/calendar";
import { DayScreen } from "./screens/day";
import { ExerciseFormScreen } from "./screens/exercise-form";
import { ExerciseListScreen } from "./screens/exercise-list";
import { ExercisePickerScreen } from "./screens/exercise-picker";
import { ProgressScreen } from "./screens/progress";
import { ProgressExerciseScreen } from "./screens/progress-exercise";
import { SetEntryScreen } from "./screens/set-entry";
import { SettingsScreen } from "./screens/settings";
import { SharePreviewScreen } from "./screens/share-preview";
import { WeightEntryScreen } from "./screens/weight-entry";
import { WeightHistoryScreen } from "./screens/weight-history";
import { YearScreen } from "./screens/year";

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const Tabs = (): ReactElement => (
  <Tab.Navigator
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={{ headerShown: false }}
  >
    <Tab.Screen name="Calendar" component={CalendarScreen} />
    <Tab.Screen name="Progress" component={ProgressScreen} />
    <Tab.Screen name="Weight" component={WeightHistoryScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export const Navigator = (): ReactElement => {
  const { colors, dark } = useTheme();
  const depth = useRef(0);
  const animation = useReducedMotion() ? "none" : "default";

  return (
    <NavigationContainer
      onStateChange={(state) => {
        const index = state?.index ?? 0;
        // A toast would cover the fields of the screen that opens.
        if (index > depth.current) toast.dismiss();
        depth.current = index;
      }}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.ground },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Day" component={DayScreen} />
        <Stack.Screen name="ExercisePicker" component={ExercisePickerScreen} />
        <Stack.Screen name="ExerciseList" component={ExerciseListScreen} />
        <Stack.Screen name="ExerciseForm" component={ExerciseFormScreen} />
        <Stack.Screen name="SetEntry" component={SetEntryScreen} />
        <Stack.Screen name="WeightEntry" component={WeightEntryScreen} />
        <Stack.Screen
          name="ProgressExercise"
          component={ProgressExerciseScreen}
        />
        <Stack.Screen name="SharePreview" component={SharePreviewScreen} />
        <Stack.Screen name="Year" component={YearScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
