import { useCallback, useState } from "react";

/** Gives a function that hands an asynchronous failure to the crash screen. */
export const useCrash = (): ((error: unknown) => void) => {
  const [, update] = useState<never>();
  return useCallback(
    (error) =>
      update(() => {
        throw error;
      }),
    [],
  );
};
