import { historyOf, may, trainingInMay } from "@/test/support/day-summaries";

import { standingOn } from "./standing";

test.each([
  [[], 0, 0, "No training logged yet. Tap + to start."],
  [[1, 2], 0, 2, "A fresh start is one set away."],
  [[11], 0, 0, "A fresh start is one set away."],
  [[8, 9], 2, 2, "Train today to keep your streak."],
  [[10], 1, 1, "Trained today. Day one is chalked up."],
  [[1, 2, 3, 10], 1, 3, "Trained today. 2 days from your record."],
  [[1, 2, 3, 9, 10], 2, 3, "Trained today. 1 day from your record."],
  [[1, 2, 9, 10], 2, 2, "Trained today. Level with your record."],
  [[1, 2, 8, 9, 10, 11], 3, 3, "Trained today. A new record!"],
])(
  "on 10 May, after training on %j, the streaks are %i and %i: %s",
  (days, current, longest, message) => {
    expect(standingOn(trainingInMay(...days), may(10))).toMatchObject({
      current,
      longest,
      message,
    });
  },
);

test("body weights alone leave the empty state in place", () => {
  const history = historyOf({ [may(10)]: { bodyWeightKg: 72 } });
  expect(standingOn(history, may(10)).message).toBe(
    "No training logged yet. Tap + to start.",
  );
});
