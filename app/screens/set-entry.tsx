import { type ReactElement, useMemo } from "react";

import { Screen } from "@/components/screen";
import { SetForm } from "@/components/set-entry/set-form";
import { useSessions } from "@/hooks/use-day";
import { useLogbook } from "@/hooks/use-logbook";
import type { StackScreenProps } from "@/lib/routes";

export const SetEntryScreen = ({
  route,
}: StackScreenProps<"SetEntry">): ReactElement => {
  const { date, exerciseId, setId } = route.params;
  const catalog = useLogbook((logbook) => logbook.catalog);
  const exercise = useMemo(
    () => catalog.get(exerciseId),
    [catalog, exerciseId],
  );
  const [session, ...past] = useSessions(date, exercise) ?? [];

  return (
    <Screen>
      {session && <SetForm session={session} past={past} setId={setId} />}
    </Screen>
  );
};
