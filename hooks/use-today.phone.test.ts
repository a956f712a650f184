import { act, renderHook } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import { refreshToday, useToday, watchToday } from "./use-today";

jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ timeZone: null }]),
}));

const moveTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
const wait = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));
const returnToApp = () =>
  act(() => AppState.addEventListener.mock.lastCall[1]("active"));

let today;
let stop;
beforeEach(() => {
  moveTo("Asia/Kathmandu");
  jest.useFakeTimers({ now: new Date("2026-05-03T23:57:20+05:45") });
  stop = watchToday();
  today = renderHook(useToday).result;
});
afterEach(() => stop());

test("today turns on the stroke of midnight", () => {
  wait(159);
  expect(today.current).toBe("2026-05-03");
  wait(1);
  expect(today.current).toBe("2026-05-04");
});

test("a return to the app catches up on days slept through", () => {
  jest.setSystemTime(new Date("2026-05-06T08:00:00+05:45"));
  returnToApp();
  expect(today.current).toBe("2026-05-06");
});

test("a change of zone shows on a return to the app, or else within a minute", () => {
  moveTo("Asia/Tokyo");
  returnToApp();
  expect(today.current).toBe("2026-05-04");
  moveTo("America/New_York");
  wait(60);
  expect(today.current).toBe("2026-05-03");
});

test("an action reads the clock anew, and the screens follow", () => {
  moveTo("Asia/Tokyo");
  act(() => expect(refreshToday()).toBe("2026-05-04"));
  expect(today.current).toBe("2026-05-04");
});

test("a stopped watch leaves no timer behind", () => {
  returnToApp();
  stop();
  wait(600);
  expect(today.current).toBe("2026-05-03");
});
