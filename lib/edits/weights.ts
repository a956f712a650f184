import { weightId } from "@/contract/doc-ids";

import type { DateKey } from "../dates";
import type { WeighIn } from "../history";
import { type Doc, docsOf } from "../store/docs";
import type { Edit } from "../store/record-store";

/** Deletes a date's entry, or with `false` brings it back unless a new one has taken its place. */
export const markWeightDeleted = (date: DateKey, deleted: boolean): Edit => ({
  dates: [date],
  plan: ({ docsOn }) =>
    docsOf(docsOn(date) ?? [], "weights")
      .filter((doc) => doc.deleted !== deleted)
      .map((doc) => ({ ...doc, deleted })),
});

/** With `movedFrom` on another date, that date's entry goes. */
export const saveWeight = (
  { date, weightKg }: WeighIn,
  movedFrom: DateKey = date,
): Edit => ({
  dates: [movedFrom],
  plan: (logbook, now): Doc[] => [
    {
      collection: "weights",
      id: weightId(logbook.userId, date),
      deleted: false,
      date,
      weightKg,
    },
    ...(movedFrom === date
      ? []
      : markWeightDeleted(movedFrom, true).plan(logbook, now)),
  ],
});
