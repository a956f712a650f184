import { getCalendars } from "expo-localization";

import { type DateKey, toDateKey } from "./dates";

const deviceZone = (): string | undefined =>
  getCalendars()[0].timeZone ?? undefined;

const launchZone = deviceZone();

/** Today's date where the phone is now. */
export const wallDate = (): DateKey => {
  const timeZone = deviceZone();
  if (timeZone === launchZone) return toDateKey(new Date());

  // Hermes caches the UTC offset, so `Date` can lag behind a change of zone.
  const [month, day, year] = new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  })
    .format(new Date())
    .split("/");
  return `${year}-${month}-${day}`;
};
