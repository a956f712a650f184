import { deletedCount } from "./counted";

export const day = {
  title: "Day",
  volume: "Volume",
  sets: "Sets",
  bodyWeight: "Body weight",
  addExercise: "Add exercise",
  addSet: "Add set",
  repeatSet: "Repeat set",
  emptyTitle: "No sets on this day",
  emptyBody: "Add an exercise to log the first one.",
  setLabel: (position: number, lift: string): string =>
    `Set ${position}, ${lift}`,
  editHint: "Edits this set",
  move: (name: string): string => `Reorder ${name}`,
  setDeleted: deletedCount("set"),
  dayFull: (limit: number): string => `A day holds at most ${limit} sets`,
};

export const setEntry = {
  weight: "Weight",
  reps: "Reps",
  sets: "Sets",
  note: "Note",
  notePlaceholder: "Optional",
  moreSets: "More sets",
  fewerSets: "Fewer sets",
  deleteSet: "Delete set",
  discardTitle: "Discard this note?",
  discardBody: "What you typed has not been saved.",
  discard: "Discard",
  thisDay: "This day",
  firstTime: "No earlier sessions",
  bodyweightHint: "For a bodyweight set, enter 0 as the weight.",
  editing: (position: number, date: string): string =>
    `Edit set ${position} · ${date}`,
};

export const weight = {
  historyTitle: "Weight History",
  editTitle: "Edit weight",
  field: "Body weight",
  date: "Date",
  saved: "Weight saved",
  deleted: deletedCount("weight"),
  replaces: (weight: string): string =>
    `Saving replaces this date's ${weight}.`,
  emptyTitle: "No weight logged yet",
  emptyBody: "Log your first weight to start the trend.",
};
