import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Tap } from "../tap";
import { Text } from "../text";

type PeriodTileProps = {
  title: string;
  /** What a screen reader says, if the title is short for it. */
  fullTitle?: string;
  trainingDays: number;
  chosen: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A month or a year to choose, with its count of training days. */
export const PeriodTile = ({
  title,
  fullTitle = title,
  trainingDays,
  chosen,
  disabled,
  onPress,
}: PeriodTileProps): ReactElement => {
  const { colors } = useTheme();
  const countTone = trainingDays > 0 ? "accent" : "muted";

  return (
    <Tap
      aria-label={TEXT.calendar.periodLabel(fullTitle, trainingDays)}
      disabled={disabled}
      style={[
        styles.tile,
        { backgroundColor: chosen ? colors.accentFill : colors.inset },
      ]}
      onPress={onPress}
    >
      <Text variant="strong" tone={chosen ? "onAccent" : "text"} maxScale={1.5}>
        {title}
      </Text>
      {!disabled && (
        <Text
          variant="caption"
          tone={chosen ? "onAccent" : countTone}
          maxScale={1.4}
        >
          {TEXT.calendar.days(trainingDays)}
        </Text>
      )}
    </Tap>
  );
};

export const PeriodTiles = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => <View style={styles.tiles}>{children}</View>;

const styles = StyleSheet.create({
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 8,
    marginHorizontal: "-1%",
  },
  tile: {
    width: "31.3%",
    minHeight: 60,
    marginHorizontal: "1%",
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    paddingVertical: 6,
    borderRadius: RADIUS,
  },
});
