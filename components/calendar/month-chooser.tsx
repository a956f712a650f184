import { type ReactElement, useState } from "react";

import { TEXT } from "@/constants/texts";
import { firstOf, monthsOf, yearOf } from "@/lib/calendar/months";
import { summarizeMonth } from "@/lib/calendar/period-summary";
import { formatDate } from "@/lib/dates";

import { Sheet } from "../sheet";
import type { MonthPagerProps } from "./month-pager";
import { PeriodTile, PeriodTiles } from "./period-tiles";
import { YearBar } from "./year-bar";

type MonthChooserProps = MonthPagerProps & { onClose: () => void };

export const MonthChooser = ({
  history,
  month,
  lastMonth,
  today,
  onChange,
  onClose,
}: MonthChooserProps): ReactElement => {
  const [year, setYear] = useState(yearOf(month));

  return (
    <Sheet title={TEXT.calendar.chooseMonth} onClose={onClose}>
      <YearBar year={year} lastYear={yearOf(lastMonth)} onChange={setYear} />
      <PeriodTiles>
        {monthsOf(year).map((each, index) => (
          <PeriodTile
            key={index}
            title={formatDate(firstOf(each), "shortMonthName")}
            fullTitle={formatDate(firstOf(each), "month")}
            trainingDays={summarizeMonth(history, each, today).trainingDays}
            chosen={each === month}
            disabled={each > lastMonth}
            onPress={() => {
              onChange(each);
              onClose();
            }}
          />
        ))}
      </PeriodTiles>
    </Sheet>
  );
};
