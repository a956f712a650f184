import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { Dimensions, View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
  State,
} from "react-native-gesture-handler";
// From source, like the library itself under these presets.
import { fireGestureHandler } from "react-native-gesture-handler/src/jestUtils";

import { useLogbook } from "@/hooks/use-logbook";
import { refreshToday } from "@/hooks/use-today";
import { saveWeight } from "@/lib/edits/weights";
import { may } from "@/test/support/day-summaries";
import { logSets, openStore } from "@/test/support/memory-device";

import { CalendarScreen } from "./calendar";
import { YearScreen } from "./year";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: null }],
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const settle = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = async (name) => {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
};
const gesture = async (index, event, state = State.END) => {
  const { props } = screen.UNSAFE_getAllByType(GestureDetector).at(index);
  await act(async () =>
    fireGestureHandler(props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { ...event, state },
    ]),
  );
  await settle();
};
const swipe = (share, velocityX = 0, state = State.END) =>
  gesture(
    0,
    { absoluteX: share * Dimensions.get("window").width, velocityX },
    state,
  );
const expectText = (id, text) =>
  expect(screen.getByTestId(id)).toHaveTextContent(text);

let store;
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 4, 10, 12) });
  Haptics.notificationAsync.mockClear();
  refreshToday();
  store = await openStore(undefined, { onChange: useLogbook.setState });
  for (const date of ["2026-01-01", "2026-01-02", "2026-01-03", may(8), may(9)])
    await logSets(store, date);
  await store.apply(saveWeight({ date: may(9), weightKg: 72 }));

  render(
    <GestureHandlerRootView>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={CalendarScreen} />
          <Stack.Screen name="Year" component={YearScreen} />
          <Stack.Screen name="Day">{() => <View />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  await settle();
});

test("a screen reader finds the days of the month in view, and opens one", async () => {
  expect(
    screen.getAllByText("15", { includeHiddenElements: true }),
  ).toHaveLength(2);
  expect(screen.getAllByText("15")).toHaveLength(1);
  expect(screen.getByHintText("Today")).toHaveAccessibleName(
    "Sunday 10 May 2026",
  );
  expect(screen.getByTestId(`day-${may(11)}`)).toBeDisabled();

  await press("Saturday 9 May 2026, trained, weight logged");
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Day",
    params: { date: may(9) },
  });
});

test("a long drag or a flick turns the month, and nothing else does", async () => {
  await swipe(-0.6);
  await swipe(0.1);
  await swipe(0.6, 0, State.CANCELLED);
  expectText("month-title", /^May/);

  await swipe(0.6);
  expectText("month-title", /^Apr/);
  await swipe(0.05, 1500);
  expectText("month-title", /^Mar/);
  // Flicked back before the finger lifts.
  await swipe(0.3, -4000);
  expectText("month-title", /^Mar/);
  await swipe(-0.6);
  expectText("month-title", /^Apr/);

  await press("Wednesday 1 April 2026");
  expect(navigation.getCurrentRoute().params).toEqual({ date: "2026-04-01" });
});

test("a save redraws nothing out of sight, and is celebrated once on return", async () => {
  const leaveDay = async () => {
    act(() => navigation.goBack());
    await settle();
  };
  await press("Sunday 10 May 2026");
  await act(() => logSets(store, may(10)));
  await settle();
  expect(
    screen.getByTestId("current-streak", { includeHiddenElements: true }),
  ).toHaveTextContent("2");
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();

  await leaveDay();
  expectText("current-streak", "3");
  expect(
    screen.getByTestId("streak-gain", { includeHiddenElements: true }),
  ).toHaveTextContent("+1");

  await press("Sunday 10 May 2026, trained");
  await act(() => logSets(store, may(10)));
  await leaveDay();
  expect(
    screen.queryByTestId("streak-gain", { includeHiddenElements: true }),
  ).toBeNull();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test("the streak history leads to a run's month", async () => {
  await press(/^Current streak 2 days. Longest streak 3 days/);
  await press("3 days, 1–3 Jan 2026");
  expectText("month-title", /^Jan/);
});

test("a tap on the heat map selects the nearest day, which opens", async () => {
  await press("Year view");
  expectText("year-days", "5");
  // The top left corner is blank, since the year begins on a Thursday.
  await gesture(-3, { x: 0, y: 0 });
  expectText("selected-day", "Mon 5 Jan 2026No training");
  await press("Previous day");
  await press("Previous day");
  expectText("selected-day", "Sat 3 Jan 20261 set · 600 kg");
  await press("Open day");
  expect(navigation.getCurrentRoute().params).toEqual({ date: "2026-01-03" });
});
