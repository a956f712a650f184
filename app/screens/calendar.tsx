import { type ReactElement, useDeferredValue } from "react";

import { MonthCard } from "@/components/calendar/month-card";
import { MonthSummary } from "@/components/calendar/month-summary";
import { StreakHeader } from "@/components/calendar/streak-header";
import { TabHeader } from "@/components/headers";
import { Screen, ScreenScroll } from "@/components/screen";
import { LogWeightButton } from "@/components/weight/log-weight-button";
import { TEXT } from "@/constants/texts";
import { useFocusedLogbook } from "@/hooks/use-focused-logbook";
import { useShownMonth } from "@/hooks/use-shown-month";
import { useToday } from "@/hooks/use-today";
import { lastMonthToShow } from "@/lib/calendar/months";
import { monthOf } from "@/lib/dates";

const CalendarCards = (): ReactElement => {
  const history = useFocusedLogbook((logbook) => logbook.history);
  const weekStart = useFocusedLogbook((logbook) => logbook.weekStart);
  const unit = useFocusedLogbook((logbook) => logbook.unit);
  const today = useToday();
  const lastMonth = lastMonthToShow(history, today);
  const [month, showMonth] = useShownMonth(monthOf(today), lastMonth);
  // The summary follows a moment later, which keeps a turn of the month light.
  const summarized = useDeferredValue(month);
  const shared = { history, today };

  return (
    <>
      <StreakHeader {...shared} weekStart={weekStart} onShowMonth={showMonth} />
      <MonthCard
        {...shared}
        weekStart={weekStart}
        month={month}
        lastMonth={lastMonth}
        onChange={showMonth}
      />
      {summarized <= monthOf(today) && (
        <MonthSummary {...shared} month={summarized} unit={unit} />
      )}
    </>
  );
};

export const CalendarScreen = (): ReactElement => (
  <Screen>
    <TabHeader title={TEXT.common.appName} action={<LogWeightButton />} />
    <ScreenScroll>
      <CalendarCards />
    </ScreenScroll>
  </Screen>
);
