import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { RADIUS, TOUCH_SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { FieldLabel } from "../field";
import { Icon } from "../icon";
import { Tap } from "../tap";
import { Text } from "../text";

type SetStepperProps = { count: number; onChange: (count: number) => void };

const MOST_AT_ONCE = 20;

export const SetStepper = ({
  count,
  onChange,
}: SetStepperProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={styles.stepper}>
      <FieldLabel>{TEXT.setEntry.sets}</FieldLabel>
      <View style={[styles.box, { backgroundColor: colors.accentSoft }]}>
        <Tap
          aria-label={TEXT.setEntry.fewerSets}
          style={styles.step}
          disabled={count === 1}
          onPress={() => onChange(count - 1)}
        >
          <Icon name="remove" tone="accent" size={22} />
        </Tap>
        <Text
          variant="figure"
          size={20}
          maxScale={1.15}
          aria-live="polite"
          centered
          style={styles.count}
        >
          {count}
        </Text>
        <Tap
          aria-label={TEXT.setEntry.moreSets}
          style={styles.step}
          disabled={count === MOST_AT_ONCE}
          onPress={() => onChange(count + 1)}
        >
          <Icon name="add" tone="accent" size={22} />
        </Tap>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { gap: 4 },
  box: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS,
  },
  step: {
    width: TOUCH_SIZE,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
  },
  count: { minWidth: 30, marginHorizontal: -8, pointerEvents: "none" },
});
