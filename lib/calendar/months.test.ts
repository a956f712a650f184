import { historyOf, may } from "@/test/support/day-summaries";

import { formatSpan, lastMonthToShow } from "./months";

test.each([
  [{}, "2026-05"],
  [{ "2026-06-01": { sets: 1 } }, "2026-06"],
  [{ "2026-06-01": { bodyWeightKg: 72 } }, "2026-06"],
  [{ "2026-06-01": {} }, "2026-05"],
  [{ "2099-01-01": { sets: 1 } }, "2026-05"],
])("on 31 May, with %j, the months stop at %s", (days, month) => {
  expect(lastMonthToShow(historyOf(days), may(31))).toBe(month);
});

test.each([
  [may(3), may(3), "3 May 2026"],
  [may(3), may(9), "3–9 May 2026"],
  ["2026-04-28", may(2), "28 Apr – 2 May 2026"],
  ["2025-05-30", may(2), "30 May 2025 – 2 May 2026"],
])("%s to %s reads %s", (from, to, text) => {
  expect(formatSpan(from, to, "medium")).toBe(text);
});
