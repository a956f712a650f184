import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useDeferredValue } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { shallow } from "zustand/vanilla/shallow";

import { TEXT } from "@/constants/texts";
import { GAP, GUTTER } from "@/constants/theme";
import { saveEdit } from "@/hooks/save-edit";
import { useLogbook } from "@/hooks/use-logbook";
import { useTheme } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import type { Session } from "@/lib/day";
import { repeatLastSet } from "@/lib/edits/sets";
import { formatLift } from "@/lib/format";

import { BodyPartBadge } from "../body-part-badge";
import { Button } from "../button";
import { HOLD_TO_DRAG_MS, LIFTED_STYLE } from "../reorder-list";
import { RoundButton } from "../round-button";
import { Text } from "../text";
import { SetRow } from "./set-row";

type SessionBlockProps = Session & {
  lifted: boolean;
  onDrag: () => void;
  /** Missing when there is nothing to move the exercise past. */
  onMove?: (exerciseId: string) => void;
};

/** About a screenful. Rows beyond it are drawn just after the first frame. */
export const FIRST_FRAME_ROWS = 11;

const Block = ({
  date,
  exercise,
  sets,
  note,
  lifted,
  onDrag,
  onMove,
}: SessionBlockProps): ReactElement => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unit = useLogbook((logbook) => logbook.unit);
  const inFuture = date > useToday();
  const rowLimit = useDeferredValue(
    Infinity,
    sets.length > FIRST_FRAME_ROWS ? FIRST_FRAME_ROWS : undefined,
  );

  return (
    <View
      style={[
        styles.block,
        { backgroundColor: colors.card, borderColor: colors.line },
        lifted && LIFTED_STYLE,
      ]}
    >
      <View style={styles.head}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          delayLongPress={HOLD_TO_DRAG_MS}
          onLongPress={onDrag}
          style={styles.handle}
        >
          <BodyPartBadge bodyPart={exercise.bodyPart} />
          <Text
            variant="title"
            tone="accent"
            role="heading"
            aria-level={2}
            selectable={false}
            style={styles.name}
          >
            {exercise.name}
          </Text>
        </Pressable>
        {onMove && (
          <RoundButton
            icon="swap-vertical"
            tone="muted"
            label={TEXT.day.move(exercise.name)}
            onPress={() => onMove(exercise.id)}
          />
        )}
      </View>
      {sets.slice(0, rowLimit).map((set, index) => (
        <SetRow
          key={set.id}
          id={set.id}
          date={date}
          exerciseId={exercise.id}
          position={index + 1}
          lift={formatLift(set, unit)}
        />
      ))}
      {note !== "" && (
        <Text
          size={14}
          tone="muted"
          style={[styles.note, { backgroundColor: colors.inset }]}
        >
          {note}
        </Text>
      )}
      {!inFuture && (
        <View style={styles.actions}>
          <Button
            compact
            look="soft"
            icon="repeat"
            label={TEXT.day.repeatSet}
            style={styles.action}
            onPress={() => void saveEdit(repeatLastSet({ date, exercise }))}
          />
          <Button
            compact
            look="soft"
            icon="add"
            label={TEXT.day.addSet}
            style={styles.action}
            onPress={() =>
              navigation.navigate("SetEntry", { date, exerciseId: exercise.id })
            }
          />
        </View>
      )}
    </View>
  );
};

/** One exercise of a Day. A save rebuilds every list of sets, so they are compared by their items. */
export const SessionBlock = memo(
  Block,
  ({ sets: a, ...before }, { sets: b, ...after }) =>
    shallow(a, b) && shallow(before, after),
);

const styles = StyleSheet.create({
  block: { borderTopWidth: 1, paddingBottom: 14 },
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 6,
    paddingRight: GUTTER - 5,
  },
  handle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingLeft: GUTTER,
    paddingVertical: 8,
  },
  name: { flex: 1 },
  note: {
    marginHorizontal: GUTTER,
    marginVertical: 4,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderRadius: 8,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
  },
  action: { flexGrow: 1, minWidth: 120 },
});
