import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS, TOUCH_SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { haptics } from "@/lib/haptics";

import { Tap } from "./tap";
import { Text } from "./text";

export type Choice<T> = { value: T; label: string };

type SegmentedProps<T> = {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Tabs switch what the screen shows; radios set a value. */
  role?: "radio" | "tab";
  /** Separate outlined pills that wrap, for more choices than fit one row. */
  chips?: boolean;
  /** Caps the text size, for one-word labels that would otherwise break. */
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
};

export const Segmented = <T extends string | number>({
  label,
  choices,
  value,
  onChange,
  role = "radio",
  chips,
  maxScale = 1.5,
  style,
}: SegmentedProps<T>): ReactElement => {
  const { colors } = useTheme();
  const outline = { borderColor: colors.accent };

  return (
    <View
      role={role === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      style={[chips ? styles.chips : styles.track, outline, style]}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tap
            key={choice.value}
            role={role}
            aria-label={choice.label}
            {...{ [role === "tab" ? "aria-selected" : "aria-checked"]: chosen }}
            style={[styles.target, !chips && styles.share]}
            onPress={() => {
              if (chosen) return;
              haptics.select();
              onChange(choice.value);
            }}
          >
            <View
              style={[
                styles.face,
                chips && styles.chip,
                outline,
                chosen && {
                  backgroundColor: colors.accentFill,
                  borderColor: colors.accentFill,
                },
              ]}
            >
              <Text
                variant="label"
                size={chips ? 14 : 13}
                tone={chosen ? "onAccent" : "accent"}
                maxScale={maxScale}
                centered
              >
                {choice.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderWidth: 1.5, borderRadius: RADIUS },
  chips: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -3 },
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, padding: 3 },
  share: { flex: 1 },
  face: {
    flexGrow: 1,
    justifyContent: "center",
    padding: 4,
    borderRadius: RADIUS - 4,
  },
  chip: { paddingHorizontal: 14, borderWidth: 1.5, borderRadius: TOUCH_SIZE },
});
