import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "@/constants/theme";
import type { Unit } from "@/contract/records";
import { useTheme } from "@/hooks/use-theme";
import { formatDate } from "@/lib/dates";
import { formatMeasure, withSign } from "@/lib/format";
import type { WeighIn } from "@/lib/history";

import { cardSlice } from "../card-slice";
import { Tap } from "../tap";
import { Text } from "../text";

type WeightRowProps = WeighIn & {
  previousKg: number | undefined;
  first: boolean;
  unit: Unit;
};

export const WeightRow = memo(
  ({
    date,
    weightKg,
    previousKg,
    first,
    unit,
  }: WeightRowProps): ReactElement => {
    const { colors } = useTheme();
    const navigation = useNavigation();

    return (
      <Tap
        testID="weight-row"
        style={[
          styles.row,
          cardSlice(colors, { first, last: previousKg === undefined }),
        ]}
        onPress={() =>
          navigation.navigate("WeightEntry", { date, editing: true })
        }
      >
        <View style={styles.when}>
          <Text>{formatDate(date, "weekday")}</Text>
          {previousKg !== undefined && (
            <Text variant="caption" tone="muted">
              {`${withSign(formatMeasure(weightKg - previousKg, unit))} ${unit}`}
            </Text>
          )}
        </View>
        <Text variant="figure" size={20} tone="accent">
          {`${formatMeasure(weightKg, unit)} ${unit}`}
        </Text>
      </Tap>
    );
  },
);
WeightRow.displayName = "WeightRow";

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  when: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
