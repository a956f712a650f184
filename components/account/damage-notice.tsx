import { type ReactElement, useState } from "react";

import { TEXT } from "@/constants/texts";
import { recordStore, useLogbook } from "@/hooks/use-logbook";

import { Prompt } from "../prompt";

/** Tells the user that an unreadable value was set aside. */
export const DamageNotice = (): ReactElement | null => {
  const damaged = useLogbook((logbook) => logbook.damaged);
  // If even the acknowledgement cannot be stored, the notice waits for the next launch.
  const [muted, setMuted] = useState(false);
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
