export const progress = {
  title: "Progress",
  metrics: {
    bodyWeight: "Body weight",
    maxWeight: "Max weight",
    volume: "Volume",
    oneRepMax: "Estimated 1RM",
  },
  metricsLabel: "Graph",
  rangeLabel: "Range",
  chooseExercise: "Choose exercise",
  exerciseLabel: (name: string): string => `Exercise: ${name}`,
  current: "Current",
  best: "Best",
  lowest: "Lowest",
  highest: "Highest",
  change: "Change",
  allTime: "All-time",
  reps: "reps",
  bestSetReps: "Reps in the best set",
  totalReps: "Total reps",
  tooFewDays: "Log at least two days to see a graph.",
  nothingToEstimate: "No 1RM to show",
  gaps: {
    noEstimate:
      "Only weighted sets of 1–12 reps count towards an estimated 1RM, so a day without one has no point.",
    bodyweightOnly:
      "This exercise has only bodyweight sets, so there is no weight to estimate a 1RM from.",
    outOfRange: "Nothing was logged in this range. Try a longer one.",
  },
  chart: (points: number, from: string, to: string): string =>
    `Graph of ${points} days, from ${from} to ${to}`,
  previousPoint: "Previous point",
  nextPoint: "Next point",
};
