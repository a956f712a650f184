import { counted } from "./counted";

export const dayImage = {
  title: "Share Preview",
  size: "Size",
  sizes: { post: "Post", square: "Square", story: "Story", tall: "Tall" },
  theme: "Theme",
  themes: { midnight: "Midnight", chalk: "Chalk", ember: "Ember" },
  hideWeight: "Hide body weight",
  tallShowsAll: "Shortened to fit. Tall shows every set.",
  tooLong: "Shortened to fit: no size holds every set of this day.",
  captureFailed: "Could not make the image.",
  shareFailed: "Could not share the image. Try again.",
  saveFailed: "Could not save the image. Try again.",
  saved: "Saved to Photos",
  downloaded: "Image downloaded",
  refused: "Allow Photos in Settings to save",
  emptyTitle: "Nothing to share",
  emptyBody: "This day has no sets. Log one, and its image appears here.",
  backToDay: "Back to the day",

  totalVolume: "Total volume",
  totalReps: "Bodyweight",
  repsUnit: (count: number): string => (count === 1 ? "rep" : "reps"),
  streak: "Streak",
  days: (count: number): string => counted(count, "day"),
  bodyWeight: "Body weight",
  shortBodyweight: "BW",
  records: {
    weight: "Weight PR",
    oneRepMax: "1RM PR",
    both: "Weight + 1RM PR",
  },
  best: (lift: string): string => `best ${lift}`,
  more: (exercises: number, sets: number): string =>
    `+ ${counted(exercises, "more exercise")}, ${counted(sets, "set")}`,
  description: (date: string): string => `Workout image for ${date}`,
  setsOf: (count: number, lift: string): string =>
    `${counted(count, "set")} of ${lift}`,
};
