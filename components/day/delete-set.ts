import { TEXT } from "@/constants/texts";
import type { WorkoutSet } from "@/lib/day";
import { markSetDeleted } from "@/lib/edits/sets";

import { deleteWithUndo } from "../undo-toast";

export const deleteSet = (
  set: Pick<WorkoutSet, "date" | "id">,
): Promise<boolean> =>
  deleteWithUndo(
    TEXT.day.setDeleted,
    markSetDeleted(set, true),
    markSetDeleted(set, false),
  );
