import { useMemo } from "react";

import { IMAGE_THEMES } from "@/constants/day-image";
import type { Day } from "@/lib/day";
import { imageContent } from "@/lib/day-image/content";
import { describeImage } from "@/lib/day-image/describe";
import { layOutDay, type Picture } from "@/lib/day-image/layout";

import type { ImageChoices } from "./use-image-choices";
import { useLogbook } from "./use-logbook";

type DayPictures = {
  description: string;
  /** In the chosen size. */
  sized: Picture;
  /** On offer only when the chosen size cannot hold every set. */
  tall: Picture | undefined;
};

export const useDayPictures = (
  day: Day,
  { theme, size, hideWeight }: ImageChoices,
): DayPictures => {
  const history = useLogbook((logbook) => logbook.history);
  const unit = useLogbook((logbook) => logbook.unit);
  const weekStart = useLogbook((logbook) => logbook.weekStart);
  const content = useMemo(
    () => imageContent(day, history, { unit, weekStart, hideWeight }),
    [day, history, unit, weekStart, hideWeight],
  );

  return useMemo(() => {
    const colors = IMAGE_THEMES[theme];
    const sized = layOutDay(content, size, colors);
    const tall = sized.hasEverySet ? sized : layOutDay(content, "tall", colors);
    return {
      description: describeImage(content),
      sized,
      tall: tall.height > sized.height ? tall : undefined,
    };
  }, [content, size, theme]);
};
