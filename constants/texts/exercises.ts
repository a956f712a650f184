import type { BodyPart } from "@/contract/records";

import { counted, deletedCount } from "./counted";

export const bodyParts: Record<BodyPart, string> = {
  chest: "Chest",
  back: "Back",
  legs: "Legs",
  shoulders: "Shoulders",
  arms: "Arms",
  core: "Core",
  other: "Other",
};

export const exercises = {
  title: "Exercises",
  search: "Search",
  recent: "Recent",
  newExercise: "New exercise",
  editList: "Edit list",
  editHint: "Hold an exercise to drag it, or tap it for more.",
  name: "Name",
  bodyPart: "Body part",
  rename: "Rename",
  renameTitle: "Rename exercise",
  hide: "Hide",
  hideInstead: "Hide instead",
  unhide: "Unhide",
  hidden: "Hidden",
  custom: "Custom",
  unknown: "Unknown exercise",
  deleted: deletedCount("exercise"),
  noMatch: "No exercise by that name",
  create: (name: string): string => `Create “${name}”`,
  unhideNamed: (name: string): string => `Unhide “${name}”`,
  usedIn: (sets: number): string => `Used in ${counted(sets, "set")}`,
  usedBody:
    "An exercise with sets cannot be deleted. Hiding takes it off the list and keeps its history.",
};
