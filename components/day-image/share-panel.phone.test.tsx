import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform, StyleSheet } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { toast } from "sonner-native";

import { SharePreviewScreen } from "@/app/screens/share-preview";
import { IMAGE_THEMES } from "@/constants/day-image";
import { useImageChoicesStore } from "@/hooks/use-image-choices";
import { useLogbook } from "@/hooks/use-logbook";
import { saveWeight } from "@/lib/edits/weights";
import { deviceStorage } from "@/lib/store/device-storage";
import { logSets, openStore } from "@/test/support/memory-device";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));
jest.mock("sonner-native", () => ({
  toast: { error: jest.fn(), success: jest.fn() },
}));

const DATE = "2026-05-06";
const NAMED = "file:///mock/cache/day-image/setchalk-2026-05-06.png";
const IOS = Platform.OS === "ios";

const styleOf = (text: string) =>
  StyleSheet.flatten(screen.getByText(text).props.style);
const filesIn = (folder: Directory): string[] =>
  folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? filesIn(entry) : entry.uri,
    );
const settle = () => act(() => jest.advanceTimersByTimeAsync(2000));
const press = (name: string, role = "button") =>
  fireEvent.press(screen.getByRole(role, { name }));

const open = async () => {
  useImageChoicesStore.setState({ choices: undefined });
  render(
    <NavigationContainer>
      <SharePreviewScreen route={{ params: { date: DATE } }} />
    </NavigationContainer>,
  );
  await act(async () => {});
  fireEvent(screen.UNSAFE_getByType("RCTScrollView"), "layout", {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });
};

let captures = 0;

beforeEach(async () => {
  const store = await openStore();
  await logSets(store, DATE, { count: 3 });
  await store.apply(saveWeight({ date: DATE, weightKg: 72.4 }));
  useLogbook.setState(store.logbook());
  await AsyncStorage.clear();
  for (const entry of Paths.cache.list()) entry.delete();

  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  shareAsync.mockResolvedValue(undefined);
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  // A capture takes a while, and its file holds the colour of the figure that was on screen.
  captureRef.mockImplementation(async () => {
    const file = new File(Paths.cache, `capture-${++captures}.png`);
    file.write(styleOf("1800").color);
    await new Promise((resolve) => setTimeout(resolve, 200));
    return IOS ? file.uri.replace("file://", "") : file.uri;
  });
  releaseCapture.mockImplementation((uri) =>
    new File(IOS ? `file://${uri}` : uri).delete(),
  );
});

afterEach(() => jest.useRealTimers());

test("makes the PNG unasked, and one tap hands it to the share sheet", async () => {
  await open();
  expect(captureRef).not.toHaveBeenCalled();
  await settle();
  expect(screen.getByTestId("day-image")).not.toBeBusy();

  press("Share");
  await act(async () => {});
  expect(shareAsync.mock.calls).toEqual([
    [NAMED, { mimeType: "image/png", UTI: "public.png" }],
  ]);
  expect(captureRef).toHaveBeenCalledTimes(1);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(toast.error).not.toHaveBeenCalled();
});

test.each(IOS ? [2, 3] : [1.5, 2.625, 2.75, 3.5])(
  "lays out and captures exactly 1080 × 1920 pixels at density %d",
  async (density) => {
    PixelRatio.get.mockReturnValue(density);
    await open();
    press("Story", "radio");
    await settle();

    const [view, { width, height }] = captureRef.mock.lastCall;
    const pixels = (points: number) => Math.round(points * density * 1e6) / 1e6;
    expect(IOS ? [width, height].map(pixels) : [width, height]).toEqual([
      1080, 1920,
    ]);
    const laidOut = StyleSheet.flatten(view.current.props.style);
    expect([laidOut.width, laidOut.height].map(pixels)).toEqual([1080, 1920]);
    expect(laidOut.direction).toBe("ltr");
    expect(view.current.props.collapsable).toBe(false);
    expect(Math.ceil(styleOf("Streak").fontSize * density)).toBe(26);
    expect(screen.getByText("Streak").props.allowFontScaling).toBe(false);
  },
);

test("shares the new theme straight after a change", async () => {
  await open();
  await settle();
  press("Chalk", "radio");
  press("Share");
  await settle();
  expect(await new File(NAMED).text()).toBe(IMAGE_THEMES.chalk.onBand);
});

test("a share that waits for its capture follows a change made meanwhile", async () => {
  await open();
  press("Share");
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(captureRef).toHaveBeenCalledTimes(1);
  press("Ember", "radio");
  await settle();
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(await new File(NAMED).text()).toBe(IMAGE_THEMES.ember.onBand);
});

test("taps do nothing while the sheet is open, and work again once it closes", async () => {
  let close = () => {};
  shareAsync.mockReturnValueOnce(
    new Promise<void>((resolve) => (close = resolve)),
  );
  await open();
  for (const name of ["Share", "Share", "Save"]) {
    press(name);
    await settle();
  }
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(Asset.create).not.toHaveBeenCalled();

  await act(async () => close());
  press("Share");
  await settle();
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test("leaving before the capture ends opens no sheet and keeps no file", async () => {
  await open();
  press("Share");
  await act(() => jest.advanceTimersByTimeAsync(100));
  screen.unmount();
  await settle();
  expect(shareAsync).not.toHaveBeenCalled();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test("Save asks only to add photos, then adds the PNG", async () => {
  await open();
  press("Save");
  await settle();
  expect(requestPermissionsAsync.mock.calls).toEqual([[true]]);
  expect(Asset.create.mock.calls).toEqual([[NAMED]]);
  expect(toast.success).toHaveBeenCalledWith("Saved to Photos");
});

test("a refused permission says what to do, and sharing still works", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await open();
  press("Save");
  await settle();
  expect(toast.error).toHaveBeenCalledWith("Allow Photos in Settings to save");
  expect(Asset.create).not.toHaveBeenCalled();

  press("Share");
  await settle();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ["Share", shareAsync, "Could not share the image. Try again."],
  ["Save", Asset.create, "Could not save the image. Try again."],
])("a failed %s says so", async (name, call, message) => {
  call.mockRejectedValueOnce(new Error("No space"));
  await open();
  press(name);
  await settle();
  expect(toast.error.mock.calls).toEqual([[message]]);
  expect(toast.success).not.toHaveBeenCalled();
});

test("a failed capture says so and can be retried", async () => {
  captureRef.mockRejectedValueOnce(
    new Error("Failed to capture view snapshot"),
  );
  await open();
  await settle();
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Could not make the image.",
  );

  press("Retry");
  await settle();
  expect(screen.queryByRole("alert")).toBeNull();
  press("Share");
  await settle();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("only the last shared file outlives the preview", async () => {
  await open();
  for (const choice of ["Chalk", "Square", "Ember", "Story"]) {
    press(choice, "radio");
    press("Share");
    await settle();
  }
  screen.unmount();
  await settle();
  expect(shareAsync).toHaveBeenCalledTimes(4);
  expect(filesIn(Paths.cache)).toEqual([NAMED]);
});

test("the body weight stays hidden when the choice cannot be read", async () => {
  await open();
  expect(screen.getByText("72.4 kg")).toBeOnTheScreen();
  screen.unmount();

  jest
    .spyOn(deviceStorage, "multiGet")
    .mockRejectedValueOnce(new Error("Locked"));
  await open();
  expect(screen.getByText("1800")).toBeOnTheScreen();
  expect(screen.queryByText("72.4 kg")).toBeNull();
});
