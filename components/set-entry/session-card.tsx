import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, TOUCH_SIZE } from "@/constants/theme";
import { useLogbook } from "@/hooks/use-logbook";
import { useTheme } from "@/hooks/use-theme";
import type { Session } from "@/lib/day";
import { formatLift } from "@/lib/format";
import type { Lift } from "@/lib/set-math";

import { Card } from "../card";
import { Tap } from "../tap";
import { Text } from "../text";

type SessionCardProps = {
  title: string;
  session: Session;
  /** The set that the form is editing. */
  markedId?: string;
  onPick: (lift: Lift) => void;
  testID?: string;
};

export const SessionCard = memo(
  ({
    title,
    session,
    markedId,
    onPick,
    testID,
  }: SessionCardProps): ReactElement => {
    const { colors } = useTheme();
    const unit = useLogbook((logbook) => logbook.unit);

    return (
      <Card testID={testID} style={styles.card}>
        <Text variant="label" tone="accent">
          {title}
        </Text>
        <View style={styles.sets}>
          {session.sets.map((set) => (
            <Tap
              key={set.id}
              style={[
                styles.set,
                {
                  backgroundColor:
                    set.id === markedId ? colors.accentSoft : colors.inset,
                },
              ]}
              onPress={() => onPick(set)}
            >
              <Text variant="label">{formatLift(set, unit)}</Text>
            </Tap>
          ))}
        </View>
        {session.note !== "" && (
          <Text size={14} tone="muted">
            {session.note}
          </Text>
        )}
      </Card>
    );
  },
);
SessionCard.displayName = "SessionCard";

const styles = StyleSheet.create({
  card: { padding: GAP, gap: 8 },
  sets: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  set: {
    minHeight: TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: GAP,
    borderRadius: 8,
  },
});
