import { useNavigation } from "@react-navigation/native";
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import type { WeekStart } from "@/contract/records";
import { useCardWidth } from "@/hooks/use-card-width";
import { usePaging } from "@/hooks/use-paging";
import { FIRST_MONTH, monthNumber, shiftMonth } from "@/lib/calendar/months";
import type { DateKey, MonthKey } from "@/lib/dates";
import type { History } from "@/lib/history";

import { CLIP } from "./clip";
import { gridMetrics } from "./grid-metrics";
import { MonthGrid } from "./month-grid";

export type MonthPagerProps = {
  history: History;
  month: MonthKey;
  lastMonth: MonthKey;
  weekStart: WeekStart;
  today: DateKey;
  onChange: (month: MonthKey) => void;
};

type PageProps = {
  page: number;
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
};

const pageOf = (month: MonthKey): number =>
  monthNumber(month) - monthNumber(FIRST_MONTH);

const monthOn = (page: number): MonthKey => shiftMonth(FIRST_MONTH, page);

const Page = ({ page, position, width, children }: PageProps): ReactElement => {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - position.get()) * width }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, slide]}>
      {children}
    </Animated.View>
  );
};

export const MonthPager = ({
  month,
  lastMonth,
  onChange,
  ...grid
}: MonthPagerProps): ReactElement => {
  const navigation = useNavigation();
  const width = useCardWidth();
  const page = pageOf(month);
  const last = pageOf(lastMonth);

  const onTurn = useCallback((to: number) => onChange(monthOn(to)), [onChange]);
  const { position, swipe, isSwiping } = usePaging({
    page,
    last,
    width,
    onTurn,
  });
  const open = useCallback(
    (date: DateKey) => {
      if (!isSwiping()) navigation.navigate("Day", { date });
    },
    [isSwiping, navigation],
  );

  // Neighbours are drawn in the background, so neither launch nor a turn waits for them.
  const settled = useDeferredValue<number | null>(page, null);
  const around = settled === null ? [] : [settled - 1, settled, settled + 1];
  // Three grids take turns, since changing a grid's month costs far less than mounting one.
  const grids = new Map(
    [...around, page]
      .filter((each) => each >= 0 && each <= last)
      .map((each) => [each % 3, each]),
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        testID="month-pager"
        style={[CLIP, { height: gridMetrics(width).height }]}
      >
        {[...grids]
          .sort(([a], [b]) => a - b)
          .map(([key, each]) => (
            <Page key={key} page={each} position={position} width={width}>
              <MonthGrid
                {...grid}
                month={monthOn(each)}
                width={width}
                inView={each === (settled ?? page)}
                onOpen={open}
              />
            </Page>
          ))}
      </View>
    </GestureDetector>
  );
};
