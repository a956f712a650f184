import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { DeviceEventEmitter, Platform, StyleSheet } from "react-native";

import { Root } from "@/app/root";
import { useSessionStore } from "@/hooks/use-session-store";
import { stopSync } from "@/hooks/use-sync-store";

import { USER } from "../support/memory-device";

jest.mock("expo-crypto", () => jest.requireActual("../support/node-crypto"));
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

// Android's four native dialog modules. The library's own JavaScript runs on top of them.
const mockOpenDialog = jest.fn();
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker",
  () => ({ open: (options) => mockOpenDialog(options) }),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

const press = async (...labels: string[]) => {
  for (const label of labels) {
    const control = (await screen.findAllByLabelText(label)).at(-1);
    await act(async () => fireEvent.press(control));
  }
};
const type = async (label: string, text: string) => {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.changeText(input, text));
};
const expectText = (id: string, text: string | RegExp) =>
  waitFor(() => expect(screen.getByTestId(id)).toHaveTextContent(text));

const launch = async () => {
  useSessionStore.setState(useSessionStore.getInitialState());
  render(<Root />);
  await act(async () => {});
};

const logBenchPress = async () => {
  await press("Log today", "Add exercise", "Bench Press");
  await type("Weight", "62,5");
  await type("Reps", "8");
  await press("More sets", "Save");
  await expectText("day-volume", "1000");
};

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 4, 5, 18) });
  // The drag list uses a deprecated module, and the sheet finds no native view under Jest.
  jest
    .spyOn(console, "warn")
    .mockImplementation((message) =>
      expect(message).toMatch(/^InteractionManager|scrollable node/),
    );
  await AsyncStorage.clear();
  // After the sign-up, the phone is offline.
  globalThis.fetch = jest
    .fn(() => Promise.reject(new Error("No network")))
    .mockResolvedValueOnce(Response.json({ token: "token", user: USER }));

  await launch();
  await type("E-mail", USER.email);
  await type("Password", "long enough");
  await press("Create account");
});

afterEach(() => {
  stopSync();
  jest.restoreAllMocks();
});

test("the app logs a set offline, and has it after a restart", async () => {
  await logBenchPress();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith("success");

  screen.unmount();
  await launch();
  await expectText("current-streak", "1");
  await press("Progress", "Estimated 1RM");
  await expectText("progress-current", "79.2");
  await press("Settings");
  await expectText("sync-status", "Pending 2 changes");
});

test("a screen reader deletes a set by its action", async () => {
  await logBenchPress();
  await act(async () =>
    fireEvent(
      screen.getByLabelText("Set 1, 62.5 kg × 8"),
      "accessibilityAction",
      { nativeEvent: { actionName: "delete" } },
    ),
  );
  await expectText("day-volume", "500");
});

test("a weight is logged on the date chosen in the system's picker", async () => {
  const picked = new Date(2026, 4, 1, 23, 59);
  await press("Weight", "Log weight");
  await type("Body weight", "72,4");

  let options;
  if (Platform.OS === "android") {
    mockOpenDialog.mockResolvedValue({
      action: "dateSetAction",
      timestamp: picked.getTime(),
      utcOffset: 0,
    });
    await press("Date, Tue 5 May 2026");
    [options] = mockOpenDialog.mock.lastCall;
  } else {
    options = screen.UNSAFE_getByType(DateTimePicker).props;
    await act(async () => options.onValueChange({}, picked));
  }
  expect(new Date(options.maximumDate).toDateString()).toBe("Tue May 05 2026");

  await press("Save");
  await expectText("weight-row", /1 May 2026.*72\.4 kg/);
});

test("a pre-filled number is selected as its field takes the focus", async () => {
  await logBenchPress();
  await press("Add set");
  const setSelection = jest.fn();
  for (const label of ["Weight", "Reps"])
    fireEvent(screen.getByLabelText(label), "focus", {
      currentTarget: { setSelection },
    });
  expect(setSelection.mock.calls).toEqual([
    [0, 4],
    [0, 1],
  ]);
});

test("an exercise is hidden from its bottom sheet", async () => {
  await press("Log today", "Add exercise", "Edit list", "Floor Press", "Hide");
  expect(screen.getByLabelText("Floor Press")).toHaveTextContent(/Hidden/);
});

test("Set Entry clears a keyboard that was opened for the search", async () => {
  const keyboard = (event: string) =>
    act(async () =>
      DeviceEventEmitter.emit(event, { endCoordinates: { height: 290 } }),
    );
  const spaceUnderSave = () => {
    let most = 0;
    for (let view = screen.getByLabelText("Save"); view; view = view.parent)
      most = Math.max(
        most,
        StyleSheet.flatten(view.props.style)?.paddingBottom ?? 0,
      );
    return most;
  };

  await press("Log today", "Add exercise");
  await keyboard("keyboardDidShow");
  await press("Bench Press");
  expect(spaceUnderSave()).toBe(290);
  await keyboard("keyboardDidHide");
  expect(spaceUnderSave()).toBeLessThan(20);
});

if (Platform.OS === "android") {
  test("the back button leaves a screen, but asks before dropping a note", async () => {
    const pressBack = () =>
      act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    await logBenchPress();
    await press("Add set");
    await type("Note", "Paused");
    await pressBack();
    await press("Discard");
    await expectText("day-volume", "1000");
    await pressBack();
    await expectText("current-streak", "1");
  });
} else {
  test("every stored value is too long for AsyncStorage's shared manifest", async () => {
    await logBenchPress();
    const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(Math.min(...values.map(([, text]) => text.length))).toBe(1025);
  });
}
