import { SETTINGS_ID } from "@/contract/doc-ids";
import type { Settings } from "@/contract/records";

import type { Edit } from "../store/record-store";

export const changeSettings = (change: Partial<Settings>): Edit => ({
  dates: [],
  plan: ({ unit, weekStart }) => [
    {
      collection: "settings",
      id: SETTINGS_ID,
      deleted: false,
      unit,
      weekStart,
      ...change,
    },
  ],
});
