import { weightId } from "@/contract/doc-ids";

import type { DateKey } from "../dates";
import type { WeighIn } from "../history";
import { type Doc, liveDocsOf } from "../store/docs";
import type { Edit } from "../store/record-store";

export const deleteWeight = (date: DateKey): Edit => ({
  dates: [date],
  plan: ({ docsOn }) =>
    liveDocsOf(docsOn(date) ?? [], "weights").map((doc) => ({
      ...doc,
      deleted: true,
    })),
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
    ...(movedFrom === date ? [] : deleteWeight(movedFrom).plan(logbook, now)),
  ],
});
