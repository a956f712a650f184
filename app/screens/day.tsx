import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { DayList } from "@/components/day/day-list";
import { BackHeader } from "@/components/headers";
import { Screen, ScreenFooter } from "@/components/screen";
import { TEXT } from "@/constants/texts";
import { useDay } from "@/hooks/use-day";
import { useToday } from "@/hooks/use-today";
import type { StackScreenProps } from "@/lib/routes";

export const DayScreen = ({
  navigation,
  route,
}: StackScreenProps<"Day">): ReactElement => {
  const { date, added } = route.params;
  const day = useDay(date);
  const today = useToday();

  return (
    <Screen>
      <BackHeader title={date === today ? TEXT.common.today : TEXT.day.title} />
      <View style={styles.grow}>
        {day && <DayList day={day} added={added} />}
      </View>
      <ScreenFooter>
        <View style={styles.pair}>
          <Button
            compact
            look="outline"
            icon="scale-outline"
            label={TEXT.common.logWeight}
            style={styles.half}
            disabled={date > today}
            onPress={() => navigation.navigate("WeightEntry", { date })}
          />
          <Button
            compact
            look="outline"
            icon="share-outline"
            label={TEXT.common.share}
            style={styles.half}
            disabled={!day?.sessions.length}
            onPress={() => navigation.navigate("SharePreview", { date })}
          />
        </View>
        <Button
          icon="add"
          label={TEXT.day.addExercise}
          disabled={date > today}
          onPress={() => navigation.navigate("ExercisePicker", { date })}
        />
      </ScreenFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({
  grow: { flex: 1 },
  pair: { flexDirection: "row", gap: 8 },
  half: { flexGrow: 1, flexShrink: 1, minWidth: "40%" },
});
