import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { GUTTER, TOUCH_SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { DateKey } from "@/lib/dates";

import { Tap } from "../tap";
import { Text } from "../text";
import { deleteSet } from "./delete-set";
import { SwipeToDelete } from "./swipe-to-delete";

type SetRowProps = {
  id: string;
  date: DateKey;
  exerciseId: string;
  position: number;
  lift: string;
};

const SCREEN_READER_ACTIONS = [{ name: "delete", label: TEXT.common.delete }];

export const SetRow = memo(
  ({ id, date, exerciseId, position, lift }: SetRowProps): ReactElement => {
    const { colors } = useTheme();
    const navigation = useNavigation();
    const onDelete = useCallback(() => deleteSet({ date, id }), [date, id]);

    return (
      <SwipeToDelete onDelete={onDelete}>
        {(swiping) => (
          <Tap
            testID="set-row"
            aria-label={TEXT.day.setLabel(position, lift)}
            accessibilityHint={TEXT.day.editHint}
            accessibilityActions={SCREEN_READER_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "delete" && onDelete()
            }
            style={styles.row}
            onPress={() =>
              !swiping &&
              navigation.navigate("SetEntry", { date, exerciseId, setId: id })
            }
          >
            <View style={[styles.ball, { borderColor: colors.accent }]}>
              <Text variant="label" tone="accent" size={12} maxScale={1.5}>
                {position}
              </Text>
            </View>
            <Text variant="strong" size={17} style={styles.lift}>
              {lift}
            </Text>
          </Tap>
        )}
      </SwipeToDelete>
    );
  },
);
SetRow.displayName = "SetRow";

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 17,
    paddingLeft: GUTTER + 5,
    paddingRight: GUTTER,
  },
  ball: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: 14,
  },
  lift: { flex: 1 },
});
