import { type ReactElement, useState } from "react";

import { DayPeek } from "@/components/calendar/day-peek";
import { YearCard } from "@/components/calendar/year-card";
import { BackHeader } from "@/components/headers";
import { Screen, ScreenFooter, ScreenScroll } from "@/components/screen";
import { TEXT } from "@/constants/texts";
import { useFocusedLogbook } from "@/hooks/use-focused-logbook";
import { useToday } from "@/hooks/use-today";
import { dayToFeature } from "@/lib/calendar/period-summary";
import type { DateKey } from "@/lib/dates";
import { haptics } from "@/lib/haptics";
import type { StackScreenProps } from "@/lib/routes";

export const YearScreen = ({
  route,
}: StackScreenProps<"Year">): ReactElement => {
  const history = useFocusedLogbook((logbook) => logbook.history);
  const weekStart = useFocusedLogbook((logbook) => logbook.weekStart);
  const unit = useFocusedLogbook((logbook) => logbook.unit);
  const today = useToday();
  const [picked, setPicked] = useState(() =>
    dayToFeature(history, route.params.year, today),
  );

  const shared = {
    history,
    today,
    // A flight west can turn the picked day into tomorrow.
    selected: picked > today ? today : picked,
    onSelect: (date: DateKey): void => {
      haptics.select();
      setPicked(date);
    },
  };

  return (
    <Screen>
      <BackHeader title={TEXT.calendar.yearView} />
      <ScreenScroll>
        <YearCard {...shared} weekStart={weekStart} />
      </ScreenScroll>
      <ScreenFooter>
        <DayPeek {...shared} unit={unit} />
      </ScreenFooter>
    </Screen>
  );
};
