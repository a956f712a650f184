import type { ReactElement } from "react";

import { TEXT } from "@/constants/texts";
import { FIRST_MONTH, yearOf } from "@/lib/calendar/months";

import { PeriodBar } from "./period-bar";

type YearBarProps = {
  year: number;
  lastYear: number;
  onChange: (year: number) => void;
  onChoose?: () => void;
};

export const YearBar = ({
  year,
  lastYear,
  onChange,
  onChoose,
}: YearBarProps): ReactElement => (
  <PeriodBar
    title={String(year)}
    testID="year-title"
    choose={onChoose && { label: TEXT.calendar.chooseYear, onPress: onChoose }}
    previous={{
      label: TEXT.calendar.previousYear,
      disabled: year <= yearOf(FIRST_MONTH),
      onPress: () => onChange(year - 1),
    }}
    next={{
      label: TEXT.calendar.nextYear,
      disabled: year >= lastYear,
      onPress: () => onChange(year + 1),
    }}
  />
);
