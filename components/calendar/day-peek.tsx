import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import type { Unit } from "@/contract/records";
import { FIRST_MONTH, firstOf } from "@/lib/calendar/months";
import { type DateKey, formatDate, plusDays } from "@/lib/dates";
import { formatLoad } from "@/lib/format";
import { type History, summaryOn } from "@/lib/history";

import { Button } from "../button";
import { RoundButton } from "../round-button";
import { Text } from "../text";

type DayPeekProps = {
  history: History;
  today: DateKey;
  unit: Unit;
  selected: DateKey;
  onSelect: (date: DateKey) => void;
};

const figuresOn = (history: History, date: DateKey, unit: Unit): string => {
  const { sets = 0, volumeKg = 0 } = summaryOn(history, date)?.totals ?? {};
  if (sets === 0) return TEXT.calendar.noTraining;
  const volume =
    volumeKg > 0
      ? `${formatLoad(volumeKg, unit)} ${unit}`
      : TEXT.common.bodyweight;
  return `${TEXT.common.sets(sets)} · ${volume}`;
};

/** The heat map's selected day. Its arrows mend a near miss, and reach every cell without touch. */
export const DayPeek = ({
  history,
  today,
  unit,
  selected,
  onSelect,
}: DayPeekProps): ReactElement => {
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.row}>
        <RoundButton
          icon="chevron-back"
          tone="accent"
          label={TEXT.calendar.previousDay}
          disabled={selected <= firstOf(FIRST_MONTH)}
          onPress={() => onSelect(plusDays(selected, -1))}
        />
        <View
          testID="selected-day"
          accessible
          aria-live="polite"
          style={styles.words}
        >
          <Text variant="strong" maxScale={1.25} centered>
            {formatDate(selected, "weekday")}
          </Text>
          <Text variant="caption" tone="muted" maxScale={1.3} centered>
            {figuresOn(history, selected, unit)}
          </Text>
        </View>
        <RoundButton
          icon="chevron-forward"
          tone="accent"
          label={TEXT.calendar.nextDay}
          disabled={selected >= today}
          onPress={() => onSelect(plusDays(selected, 1))}
        />
      </View>
      <Button
        label={TEXT.calendar.openDay}
        onPress={() => navigation.navigate("Day", { date: selected })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginHorizontal: -5 },
  words: { flex: 1, gap: 2 },
});
