import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { DayList } from "@/components/day/day-list";
import { BackHeader } from "@/components/headers";
import { Screen, ScreenFooter } from "@/components/screen";
import { TEXT } from "@/constants/texts";
import { useDay } from "@/hooks/use-day";
import { useFontScale } from "@/hooks/use-font-scale";
import { useToday } from "@/hooks/use-today";
import type { StackScreenProps } from "@/lib/routes";

export const DayScreen = ({
  navigation,
  route,
}: StackScreenProps<"Day">): ReactElement => {
  const { date, added } = route.params;
  const day = useDay(date);
  const today = useToday();
  const roomForIcons = useFontScale() < 1.1;

  return (
    <Screen>
      <BackHeader
        title={date === today ? TEXT.common.today : TEXT.day.title}
        action={
          <Button
            compact
            look="outline"
            icon={roomForIcons ? "share-outline" : undefined}
            label={TEXT.common.share}
            style={styles.share}
            disabled={!day?.sessions.length}
            onPress={() => navigation.navigate("SharePreview", { date })}
          />
        }
      />
      <View style={styles.list}>
        {day && <DayList day={day} added={added} />}
      </View>
      <ScreenFooter>
        <View style={styles.actions}>
          <Button
            look="outline"
            icon={roomForIcons ? "scale-outline" : undefined}
            label={TEXT.common.logWeight}
            style={styles.action}
            disabled={date > today}
            onPress={() => navigation.navigate("WeightEntry", { date })}
          />
          <Button
            icon={roomForIcons ? "add" : undefined}
            label={TEXT.day.addExercise}
            style={styles.action}
            disabled={date > today}
            onPress={() => navigation.navigate("ExercisePicker", { date })}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({
  share: { marginRight: 5, paddingHorizontal: 12 },
  list: { flex: 1 },
  actions: { flexDirection: "row", gap: 8 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
});
