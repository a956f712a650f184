import { useLayoutEffect, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import type { DateKey } from "@/lib/dates";
import { buildDay, buildSession, type Day, type Session } from "@/lib/day";
import type { Exercise } from "@/lib/exercises/catalog";
import { lastDatesBefore } from "@/lib/history";
import type { StoredDoc } from "@/lib/store/docs";

import { useCrash } from "./use-crash";
import { recordStore, useLogbook } from "./use-logbook";

const PAST_SESSIONS = 3;

/** Each date's records, once all of them are loaded. */
const useDayDocs = (
  dates: readonly DateKey[],
): (readonly StoredDoc[])[] | undefined => {
  const days = useLogbook(useShallow(({ docsOn }) => dates.map(docsOn)));
  const crash = useCrash();
  const missing = dates.filter((_, index) => !days[index]).join();

  useLayoutEffect(() => {
    if (missing) recordStore().loadDays(missing.split(",")).catch(crash);
  }, [missing, crash]);

  return days.every((docs) => docs !== undefined) ? days : undefined;
};

/** `undefined` for the moment that the day takes to load. */
export const useDay = (date: DateKey): Day | undefined => {
  const docs = useDayDocs([date])?.[0];
  const catalog = useLogbook((logbook) => logbook.catalog);
  return useMemo(
    () => docs && buildDay(date, docs, catalog),
    [date, docs, catalog],
  );
};

/** The exercise on `date`, which may have no sets yet, then its last sessions before it, newest first. */
export const useSessions = (
  date: DateKey,
  exercise: Exercise,
): Session[] | undefined => {
  const history = useLogbook((logbook) => logbook.history);
  const dates = useMemo(
    () => [date, ...lastDatesBefore(history, exercise, date, PAST_SESSIONS)],
    [history, exercise, date],
  );
  const days = useDayDocs(dates);
  const sessions = useMemo(
    () =>
      days &&
      dates.map((each, index) =>
        buildSession(each, days[index] ?? [], exercise),
      ),
    [days, dates, exercise],
  );

  // While a newly synced session loads, the last answer stands, so an open form never unmounts.
  const [last, setLast] = useState(sessions);
  if (sessions && sessions !== last) setLast(sessions);
  return sessions ?? last;
};
