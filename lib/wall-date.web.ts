import { type DateKey, toDateKey } from "./dates";

export const wallDate = (): DateKey => toDateKey(new Date());
