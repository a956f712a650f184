import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { WeekStart } from "@/contract/records";
import { layOutYear, shadeDays } from "@/lib/calendar/heat-map";
import { yearOf } from "@/lib/calendar/months";
import { dayToFeature, summarizeYear } from "@/lib/calendar/period-summary";
import type { DateKey } from "@/lib/dates";
import type { History } from "@/lib/history";

import { Card } from "../card";
import { Hairline } from "../hairline";
import { HeatLegend } from "./heat-legend";
import { HeatStrip } from "./heat-strip";
import { YearBar } from "./year-bar";
import { YearChooser } from "./year-chooser";
import { YearFigures } from "./year-figures";

type YearCardProps = {
  weekStart: WeekStart;
  history: History;
  today: DateKey;
  selected: DateKey;
  onSelect: (date: DateKey) => void;
};

/** The heat map of the year that holds the selected day. */
export const YearCard = ({
  history,
  today,
  weekStart,
  selected,
  onSelect,
}: YearCardProps): ReactElement => {
  const [choosing, setChoosing] = useState(false);
  const year = yearOf(selected);
  const strips = useMemo(() => layOutYear(year, weekStart), [year, weekStart]);
  const summary = useMemo(
    () => summarizeYear(history, year, today),
    [history, year, today],
  );
  const shades = useMemo(() => shadeDays(summary.days), [summary]);
  const showYear = (wanted: number): void =>
    onSelect(dayToFeature(history, wanted, today));

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <YearBar
          year={year}
          lastYear={yearOf(today)}
          onChange={showYear}
          onChoose={() => setChoosing(true)}
        />
        <Hairline />
      </View>
      <YearFigures summary={summary} />
      {strips.map((strip, index) => (
        <HeatStrip
          key={index}
          strip={strip}
          shades={shades}
          today={today}
          selected={selected}
          onSelect={onSelect}
        />
      ))}
      <HeatLegend />
      {choosing && (
        <YearChooser
          history={history}
          year={year}
          today={today}
          onChange={showYear}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 8, gap: 14 },
  head: { gap: 6 },
});
