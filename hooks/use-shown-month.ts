import { useCallback, useState } from "react";

import { FIRST_MONTH } from "@/lib/calendar/months";
import type { MonthKey } from "@/lib/dates";
import { haptics } from "@/lib/haptics";

/** The month on the Calendar. Left on the current month, it moves on with the date. */
export const useShownMonth = (
  current: MonthKey,
  last: MonthKey,
): [MonthKey, (month: MonthKey) => void] => {
  const [chosen = current, setChosen] = useState<MonthKey>();
  const show = useCallback(
    (month: MonthKey) => {
      if (month < FIRST_MONTH) return;
      haptics.select();
      setChosen(month === current ? undefined : month);
    },
    [current],
  );
  return [chosen > last ? last : chosen, show];
};
