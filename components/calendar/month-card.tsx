import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { GAP, GUTTER, TOUCH_SIZE } from "@/constants/theme";
import { yearOf } from "@/lib/calendar/months";
import { formatDate, weekOf } from "@/lib/dates";

import { Card } from "../card";
import { Hairline } from "../hairline";
import { Icon } from "../icon";
import { Tap } from "../tap";
import { Text } from "../text";
import { Dot, Ring } from "./day-marks";
import { GRID_MARGIN } from "./grid-metrics";
import { MonthBar } from "./month-bar";
import { MonthPager, type MonthPagerProps } from "./month-pager";

const Weekdays = memo(function Weekdays({
  today,
  weekStart,
}: Pick<MonthPagerProps, "today" | "weekStart">): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {weekOf(today, weekStart).map((date) => (
        <Text
          key={date}
          variant="label"
          tone="muted"
          size={12}
          maxScale={1.25}
          centered
          style={styles.weekday}
        >
          {formatDate(date, "shortDayName")}
        </Text>
      ))}
    </View>
  );
});

const Legend = memo(function Legend(): ReactElement {
  const caption = { tone: "muted", size: 12, maxScale: 1.5 } as const;
  return (
    <View aria-hidden style={styles.group}>
      <Dot size={11} />
      <Text {...caption}>{TEXT.calendar.trained}</Text>
      <Ring size={12} style={styles.secondMark} />
      <Text {...caption}>{TEXT.calendar.weighed}</Text>
    </View>
  );
});

export const MonthCard = (props: MonthPagerProps): ReactElement => {
  const navigation = useNavigation();
  const { month, today, weekStart } = props;

  return (
    <Card style={styles.card}>
      <MonthBar {...props} />
      <View style={styles.fullWidth}>
        <Weekdays today={today} weekStart={weekStart} />
        <MonthPager {...props} />
      </View>
      <Hairline />
      <View style={styles.foot}>
        <Legend />
        <Tap
          aria-label={TEXT.calendar.yearView}
          style={styles.group}
          onPress={() => navigation.navigate("Year", { year: yearOf(month) })}
        >
          <Text variant="label" tone="accent" maxScale={1.5}>
            {TEXT.calendar.yearView}
          </Text>
          <Icon name="chevron-forward" tone="accent" size={15} />
        </Tap>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 8, paddingBottom: 0 },
  fullWidth: { marginHorizontal: -GUTTER, paddingVertical: 6, gap: 2 },
  weekdays: { flexDirection: "row", paddingHorizontal: GRID_MARGIN },
  weekday: { flex: 1 },
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  group: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
  secondMark: { marginLeft: GAP / 2 },
});
