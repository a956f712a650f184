import { counted } from "./counted";

const days = (count: number): string => counted(count, "day");

export const calendar = {
  empty: "No training logged yet. Tap + to start.",
  days,
  dayUnit: (count: number): string => (count === 1 ? "day" : "days"),

  streaks: { current: "Current streak", longest: "Longest streak" },
  streaksLabel: (current: number, longest: number, message: string): string =>
    `Current streak ${days(current)}. Longest streak ${days(longest)}. ${message} Streak history`,
  standing: {
    fresh: "A fresh start is one set away.",
    due: "Train today to keep your streak.",
    begun: "Trained today. Day one is chalked up.",
    chasing: (gap: number): string =>
      `Trained today. ${days(gap)} from your record.`,
    level: "Trained today. Level with your record.",
    record: "Trained today. A new record!",
  },

  history: "Streak history",
  bestRuns: "Best runs",
  ongoing: "Current",
  weeksInRow: "Weeks in a row",
  mostWeeks: "Most weeks in a row",
  weeksHint: "One training day keeps a week, so rest days are fine.",
  noRuns: "No runs yet",
  noRunsBody: "Train on days in a row, and your best runs will be listed here.",

  previousMonth: "Previous month",
  nextMonth: "Next month",
  chooseMonth: "Choose a month",
  trained: "Trained",
  weighed: "Weight logged",
  dayLabel: (date: string, trained: boolean, weighed: boolean): string =>
    `${date}${trained ? ", trained" : ""}${weighed ? ", weight logged" : ""}`,

  soFar: (month: string): string => `${month} so far`,
  against: (period: string): string => `vs ${period}`,
  trainingDays: "Training days",
  sets: "Sets",
  volume: "Volume",
  weightChange: "Weight change",
  more: (amount: string): string => `${amount} more`,
  fewer: (amount: string): string => `${amount} fewer`,
  less: (amount: string): string => `${amount} less`,
  same: "the same",
  was: (amount: string): string => `was ${amount}`,

  yearView: "Year view",
  previousYear: "Previous year",
  nextYear: "Next year",
  chooseYear: "Choose a year",
  previousDay: "Previous day",
  nextDay: "Next day",
  openDay: "Open day",
  noTraining: "No training",
  bestRun: "Best run",
  lessVolume: "Less volume",
  moreVolume: "More",
  periodLabel: (period: string, trainingDays: number): string =>
    `${period}: ${counted(trainingDays, "training day")}`,
};
