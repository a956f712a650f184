import { useRef } from "react";

type SaveAndLeave = (
  save: () => Promise<boolean>,
  leave: () => void,
) => Promise<void>;

/**
 * For a form that closes once saved. A second tap does nothing unless the
 * first one failed, so one entry is never saved twice.
 */
export const useSaveAndLeave = (): SaveAndLeave => {
  const busy = useRef(false);
  return async (save, leave) => {
    if (busy.current) return;
    busy.current = true;
    if (await save()) leave();
    else busy.current = false;
  };
};
