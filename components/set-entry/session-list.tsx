import { type ReactElement, useDeferredValue } from "react";

import { TEXT } from "@/constants/texts";
import { formatDate } from "@/lib/dates";
import type { Session } from "@/lib/day";
import type { Lift } from "@/lib/set-math";

import { EmptyState } from "../empty-state";
import { ScreenScroll } from "../screen";
import { SectionLabel } from "../section-label";
import { SessionCard } from "./session-card";

type SessionListProps = {
  session: Session;
  past: readonly Session[];
  markedId: string | undefined;
  onPick: (lift: Lift) => void;
};

/** A session with this many sets fills the screen, so the others can follow a frame later. */
const SCREENFUL = 15;

/** The earlier sessions of an exercise, then the day's own sets. */
export const SessionList = ({
  session,
  past,
  markedId,
  onPick,
}: SessionListProps): ReactElement => {
  const whole = useDeferredValue(true, (past[0]?.sets.length ?? 0) < SCREENFUL);
  const { sets } = session;

  return (
    <ScreenScroll>
      {(whole ? past : past.slice(0, 1)).map((each) => (
        <SessionCard
          key={each.date}
          testID="past-session"
          title={formatDate(each.date, "weekday")}
          session={each}
          onPick={onPick}
        />
      ))}
      {whole && sets.length > 0 && (
        <>
          <SectionLabel>{TEXT.setEntry.thisDay}</SectionLabel>
          <SessionCard
            title={TEXT.common.sets(sets.length)}
            session={session}
            markedId={markedId}
            onPick={onPick}
          />
        </>
      )}
      {past.length + sets.length === 0 && (
        <EmptyState
          icon="sparkles"
          title={TEXT.setEntry.firstTime}
          body={TEXT.setEntry.bodyweightHint}
        />
      )}
    </ScreenScroll>
  );
};
