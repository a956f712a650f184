import { useState } from "react";

import type { Unit } from "@/contract/records";

import { useLogbook } from "./use-logbook";

/** The unit when the form opened. A change synced meanwhile must not turn a typed 100 kg into 100 lb. */
export const useFormUnit = (): Unit =>
  useState(() => useLogbook.getState().unit)[0];
