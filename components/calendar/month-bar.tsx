import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { TEXT } from "@/constants/texts";
import { TOUCH_SIZE } from "@/constants/theme";
import { useCardWidth } from "@/hooks/use-card-width";
import { useFontScale } from "@/hooks/use-font-scale";
import { FIRST_MONTH, firstOf, shiftMonth } from "@/lib/calendar/months";
import { formatDate, monthOf } from "@/lib/dates";

import { Tap } from "../tap";
import { MonthChooser } from "./month-chooser";
import type { MonthPagerProps } from "./month-pager";
import { PeriodBar } from "./period-bar";
import { Pill } from "./pill";

/** The card width that fits the longest month's name beside "Today" and the arrows. */
const FULL_NAME_WIDTH = 350;

export const MonthBar = (props: MonthPagerProps): ReactElement => {
  const { month, lastMonth, today, onChange } = props;
  const [choosing, setChoosing] = useState(false);
  const roomy = useCardWidth() / useFontScale() >= FULL_NAME_WIDTH;

  return (
    <PeriodBar
      title={formatDate(firstOf(month), roomy ? "month" : "shortMonth")}
      testID="month-title"
      choose={{
        label: TEXT.calendar.chooseMonth,
        onPress: () => setChoosing(true),
      }}
      previous={{
        label: TEXT.calendar.previousMonth,
        disabled: month <= FIRST_MONTH,
        onPress: () => onChange(shiftMonth(month, -1)),
      }}
      next={{
        label: TEXT.calendar.nextMonth,
        disabled: month >= lastMonth,
        onPress: () => onChange(shiftMonth(month, 1)),
      }}
    >
      {month !== monthOf(today) && (
        <Tap
          aria-label={TEXT.common.today}
          style={styles.today}
          onPress={() => onChange(monthOf(today))}
        >
          <Pill label={TEXT.common.today} maxScale={1} />
        </Tap>
      )}
      {choosing && (
        <MonthChooser {...props} onClose={() => setChoosing(false)} />
      )}
    </PeriodBar>
  );
};

const styles = StyleSheet.create({
  today: { minHeight: TOUCH_SIZE, justifyContent: "center", marginRight: 2 },
});
