import { EXERCISE_NAME_LENGTH, NOTE_LENGTH, REPS } from "@/contract/limits";

import { counted } from "./counted";

export const common = {
  appName: "Setchalk",
  back: "Back",
  bodyweight: "Bodyweight",
  cancel: "Cancel",
  close: "Close",
  delete: "Delete",
  logWeight: "Log weight",
  moveDown: "Move down",
  moveUp: "Move up",
  ok: "OK",
  retry: "Retry",
  save: "Save",
  saveFailed: "Could not save. Free up some storage and try again.",
  share: "Share",
  today: "Today",
  undo: "Undo",
  sets: (count: number): string => counted(count, "set"),
  crashTitle: "Something went wrong",
  crashBody: "Everything that you saved is still here.",
  restart: "Restart",
};

export const tabs = {
  Calendar: "Calendar",
  Progress: "Progress",
  Weight: "Weight",
  Settings: "Settings",
  logToday: "Log today",
};

export const input = {
  decimals: "Use at most two decimals",
  weight: (min: string, max: string, unit: string): string =>
    `Weight ${min}–${max} ${unit}`,
  reps: `Reps ${REPS.min}–${REPS.max}`,
  note: (excess: number): string =>
    `A note holds ${NOTE_LENGTH.max} characters. Remove ${excess}.`,
  nameLength: `Name ${EXERCISE_NAME_LENGTH.min}–${EXERCISE_NAME_LENGTH.max} characters`,
  nameTaken: "Name already used",
  noDate: "Choose a date",
  futureDate: "Dates cannot be in the future",
};
