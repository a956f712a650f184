import { getCalendars } from "expo-localization";

import { wallDate } from "./wall-date";

jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ timeZone: "Europe/London" }]),
}));

test.each(["Europe/London", null])(
  "with the zone as at launch or unknown (%s), the date is the clock's",
  (timeZone) => {
    getCalendars.mockReturnValue([{ timeZone }]);
    jest.useFakeTimers({ now: new Date(2026, 4, 3, 23, 59, 59) });
    expect(wallDate()).toBe("2026-05-03");
    jest.advanceTimersByTime(1000);
    expect(wallDate()).toBe("2026-05-04");
  },
);

test.each([
  ["Pacific/Pago_Pago", "2025-12-30"],
  ["Asia/Kathmandu", "2025-12-31"],
  ["Pacific/Kiritimati", "2026-01-01"],
])(
  "after a move to %s the date is %s, though `Date` keeps the old zone",
  (timeZone, date) => {
    getCalendars.mockReturnValue([{ timeZone }]);
    jest.useFakeTimers({ now: new Date("2025-12-31T10:30:00Z") });
    expect(wallDate()).toBe(date);
  },
);
