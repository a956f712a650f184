import { type DateKey, plusDays } from "./dates";
import { type History, summaryOn } from "./history";

export const trainedOn = (history: History, date: DateKey): boolean =>
  (summaryOn(history, date)?.totals.sets ?? 0) > 0;

/** The run of training days that ends on `date`, or on the day before if `date` is empty. */
export const streakAsOf = (history: History, date: DateKey): number => {
  const end = trainedOn(history, date) ? date : plusDays(date, -1);
  let length = 0;
  while (trainedOn(history, plusDays(end, -length))) length++;
  return length;
};
