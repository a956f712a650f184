import { account, settings, sync } from "./account";
import { calendar } from "./calendar";
import { common, input, tabs } from "./common";
import { dayImage } from "./day-image";
import { bodyParts, exercises } from "./exercises";
import { day, setEntry, weight } from "./logging";
import { progress } from "./progress";

/** Every text that the app shows. */
export const TEXT = {
  account,
  bodyParts,
  calendar,
  common,
  day,
  dayImage,
  exercises,
  input,
  progress,
  setEntry,
  settings,
  sync,
  tabs,
  weight,
};
