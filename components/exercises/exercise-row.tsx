import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { GAP } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { Exercise } from "@/lib/exercises/catalog";

import { BodyPartBadge } from "../body-part-badge";
import { cardSlice, type SliceEdges } from "../card-slice";
import { Tap, type TapProps } from "../tap";
import { Text } from "../text";

type ExerciseRowProps = SliceEdges &
  Omit<TapProps, "children"> & { exercise: Exercise; children?: ReactNode };

export const ExerciseRow = ({
  exercise,
  first,
  last,
  style,
  children,
  ...props
}: ExerciseRowProps): ReactElement => {
  const { colors } = useTheme();
  const tags = [
    exercise.isCustom && TEXT.exercises.custom,
    exercise.hidden && TEXT.exercises.hidden,
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Tap
      aria-label={exercise.name}
      accessibilityHint={tags}
      style={[styles.row, cardSlice(colors, { first, last }), style]}
      {...props}
    >
      <BodyPartBadge bodyPart={exercise.bodyPart} size={32} />
      <View style={styles.name}>
        <Text variant="strong" tone={exercise.hidden ? "muted" : "text"}>
          {exercise.name}
        </Text>
        {tags !== "" && (
          <Text variant="caption" tone="muted">
            {tags}
          </Text>
        )}
      </View>
      {children}
    </Tap>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: GAP,
  },
  name: { flex: 1, paddingVertical: 8 },
});
