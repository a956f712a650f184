/** @jest-environment ./test/support/zone-environment.js */
import { wallDate } from "./wall-date.web";

test.each([
  ["Pacific/Pago_Pago", "2025-12-30"],
  ["Europe/London", "2025-12-31"],
  ["Pacific/Kiritimati", "2026-01-01"],
])("at one moment the date in %s is %s", (zone, date) => {
  setTimeZone(zone);
  jest.useFakeTimers({ now: new Date("2025-12-31T10:30:00Z") });
  expect(wallDate()).toBe(date);
});
