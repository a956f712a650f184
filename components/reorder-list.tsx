import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import DraggableFlatList, {
  type DraggableFlatListProps,
} from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";

import { TEXT } from "@/constants/texts";
import { GUTTER, RADIUS } from "@/constants/theme";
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

/** Without it, a browser takes a touch on the handle for a scroll and cancels the drag. */
export const DRAG_HANDLE_STYLE = { touchAction: "none" } as ViewStyle;

export const LIFTED_STYLE: ViewStyle = {
  borderRadius: RADIUS,
  boxShadow: "0 4px 20px #00000066",
  transform: [{ scale: 1.02 }],
};

const DROP_SPRING = { energyThreshold: 1e-4 };

/** A list whose rows are dragged after a long press. */
export const ReorderList = <T,>({
  items,
  onReorder,
  ...props
}: ReorderListProps<T>): ReactElement => {
  // Shown while the new order is being saved, so that the row does not spring back first.
  const [dropped, setDropped] = useState<T[]>();

  return (
    <DraggableFlatList
      data={dropped ?? (items as T[])}
      activationDistance={10}
      animationConfig={DROP_SPRING}
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
      onDragBegin={haptics.select}
      onDragEnd={({ data, from, to }) => {
        if (from === to) return;
        setDropped(data);
        void onReorder(data).then(() => setDropped(undefined));
      }}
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
