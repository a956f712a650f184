import { type ReactElement, useEffect, useState } from "react";

import { TEXT } from "@/constants/texts";
import { recordStore, useLogbook } from "@/hooks/use-logbook";
import { retrySync } from "@/hooks/use-sync-store";

import { Prompt } from "../prompt";

/** Tells the user that an unreadable value was set aside, and has the records fetched again. */
export const DamageNotice = (): ReactElement | null => {
  const damaged = useLogbook((logbook) => logbook.damaged);
  // If even the acknowledgement cannot be stored, the notice waits for the next launch.
  const [muted, setMuted] = useState(false);
  useEffect(() => {
    if (damaged) retrySync();
  }, [damaged]);
  if (!damaged || muted) return null;

  return (
    <Prompt
      title={TEXT.sync.damagedTitle}
      body={TEXT.sync.damagedBody}
      closeLabel={TEXT.common.ok}
      onClose={() =>
        void recordStore()
          .acknowledgeDamage()
          .catch(() => setMuted(true))
      }
    />
  );
};
