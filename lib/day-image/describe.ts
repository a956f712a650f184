import { TEXT } from "@/constants/texts";

import { formatLift } from "../format";
import type { ImageContent } from "./content";

const { dayImage } = TEXT;

/** The image in words, for screen readers. */
export const describeImage = ({
  date,
  unit,
  total,
  streak,
  bodyWeight,
  exercises,
}: ImageContent): string =>
  [
    dayImage.description(date),
    `${total.caption} ${total.value} ${total.unit}`,
    `${dayImage.streak} ${dayImage.days(streak)}`,
    ...(bodyWeight ? [`${dayImage.bodyWeight} ${bodyWeight}`] : []),
    ...exercises.map(({ name, record, runs }) =>
      [
        name,
        ...(record ? [dayImage.records[record]] : []),
        ...runs.map((run) => dayImage.setsOf(run.count, formatLift(run, unit))),
      ].join(", "),
    ),
  ].join(". ");
