import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { RenderItem } from "react-native-draggable-flatlist";

import { TEXT } from "@/constants/texts";
import { RADIUS } from "@/constants/theme";
import { saveEdit } from "@/hooks/save-edit";
import { useRevealRow } from "@/hooks/use-reveal-row";
import { useTheme } from "@/hooks/use-theme";
import type { Day, Session } from "@/lib/day";
import { orderDay } from "@/lib/edits/sets";
import { haptics } from "@/lib/haptics";
import type { StackRoutes } from "@/lib/routes";

import { EmptyState } from "../empty-state";
import { MoveRows, ReorderList } from "../reorder-list";
import { Sheet } from "../sheet";
import { DayHead } from "./day-head";
import { FIRST_FRAME_ROWS, SessionBlock } from "./session-block";

type DayListProps = { day: Day; added: StackRoutes["Day"]["added"] };

/** An exercise's name and buttons take about this many rows' height. */
const ROWS_AROUND_SETS = 3;

/** A longer day keeps only the rows near the screen, since each costs a little at every change. */
const LONG_DAY_SETS = 100;

const keyOf = (session: Session): string => session.exercise.id;

const sessionsInFirstFrame = (sessions: readonly Session[]): number => {
  let rows = 0;
  const last = sessions.findIndex(
    ({ sets }) => (rows += sets.length + ROWS_AROUND_SETS) >= FIRST_FRAME_ROWS,
  );
  return (last < 0 ? sessions.length : last) + 1;
};

export const DayList = ({ day, added }: DayListProps): ReactElement => {
  const { colors } = useTheme();
  const { date, sessions } = day;
  const reveal = useRevealRow<Session>(
    added,
    sessions.findIndex((session) => keyOf(session) === added?.exerciseId),
  );
  const [movingId, setMovingId] = useState<string>();
  const moving = sessions.find((session) => keyOf(session) === movingId);
  const onMove = sessions.length > 1 ? setMovingId : undefined;

  const reorder = (ordered: Session[]): Promise<boolean> => {
    setMovingId(undefined);
    return saveEdit(orderDay(date, ordered.map(keyOf)), haptics.bump);
  };
  const renderItem = useCallback<RenderItem<Session>>(
    ({ item, drag, isActive }) => (
      <SessionBlock {...item} lifted={isActive} onDrag={drag} onMove={onMove} />
    ),
    [onMove],
  );

  return (
    <>
      <ReorderList
        {...reveal}
        items={sessions}
        keyExtractor={keyOf}
        renderItem={renderItem}
        onReorder={reorder}
        initialNumToRender={sessionsInFirstFrame(sessions)}
        maxToRenderPerBatch={2}
        windowSize={day.totals.sets > LONG_DAY_SETS ? 3 : 11}
        ListHeaderComponent={<DayHead day={day} />}
        ListFooterComponent={
          <View style={[styles.foot, { backgroundColor: colors.card }]}>
            {sessions.length === 0 && (
              <EmptyState
                icon="barbell"
                title={TEXT.day.emptyTitle}
                body={TEXT.day.emptyBody}
              />
            )}
          </View>
        }
      />
      {moving && (
        <Sheet
          title={moving.exercise.name}
          onClose={() => setMovingId(undefined)}
        >
          <View>
            <MoveRows
              items={sessions}
              index={sessions.indexOf(moving)}
              onReorder={reorder}
            />
          </View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  foot: {
    minHeight: RADIUS,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
});
