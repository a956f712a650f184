import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import DraggableFlatList, {
  type DraggableFlatListProps,
} from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";

import { TEXT } from "@/constants/texts";
import { GUTTER, RADIUS } from "@/constants/theme";
import { useDragSupport } from "@/hooks/use-drag-support";
import { moveItem } from "@/lib/collections";
import { haptics } from "@/lib/haptics";

import { ListRow } from "./list-row";

type Reorderable<T> = {
  items: readonly T[];
  onReorder: (items: T[]) => Promise<unknown>;
};

type ReorderListProps<T> = Omit<DraggableFlatListProps<T>, "data"> &
  Reorderable<T> & { ref?: Ref<FlatList<T>> };

export const HOLD_TO_DRAG_MS = 300;

export const LIFTED_STYLE: ViewStyle = {
  borderRadius: RADIUS,
  boxShadow: "0 4px 20px #00000066",
  transform: [{ scale: 1.02 }],
  // The list clears a dropped row's offset only at its next layout, so a drop must cause one.
  marginBottom: 1,
};

const OUT_OF_REACH = 10_000;
const DROP_SPRING = { energyThreshold: 1e-4 };

/** A list whose rows are dragged after a long press. */
export const ReorderList = <T,>({
  items,
  onReorder,
  ...props
}: ReorderListProps<T>): ReactElement => {
  // Shown while the new order is being saved, so that the row does not spring back first.
  const [dropped, setDropped] = useState<T[]>();
  const [holding, setHolding] = useState(false);
  const support = useDragSupport(holding);

  return (
    <DraggableFlatList
      data={dropped ?? (items as T[])}
      // A pan with no row held would leave its distance behind for the next drag.
      activationDistance={holding ? 1 : OUT_OF_REACH}
      animationConfig={DROP_SPRING}
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
      onDragBegin={() => {
        setHolding(true);
        haptics.select();
      }}
      onDragEnd={({ data, from, to }) => {
        setHolding(false);
        if (from === to) return;
        setDropped(data);
        void onReorder(data).then(() => setDropped(undefined));
      }}
      {...support}
      {...props}
    />
  );
};

/** The menu rows that reorder without a gesture. */
export const MoveRows = <T,>({
  items,
  index,
  onReorder,
}: Reorderable<T> & { index: number }): ReactElement => {
  const moveBy = (step: number): void =>
    void onReorder(moveItem(items, index, index + step));
  return (
    <>
      {index > 0 && (
        <ListRow
          icon="arrow-up"
          label={TEXT.common.moveUp}
          onPress={() => moveBy(-1)}
        />
      )}
      {index < items.length - 1 && (
        <ListRow
          icon="arrow-down"
          label={TEXT.common.moveDown}
          onPress={() => moveBy(1)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
