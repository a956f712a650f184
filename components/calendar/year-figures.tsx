import { memo, type ReactElement } from "react";

import { TEXT } from "@/constants/texts";
import type { Unit } from "@/contract/records";
import type { PeriodSummary } from "@/lib/calendar/period-summary";
import { formatLoad } from "@/lib/format";
import { longestOf, runsAsOf } from "@/lib/streaks";

import { Figure, FigureRow } from "../figures";

type YearFiguresProps = { summary: PeriodSummary; unit: Unit };

export const YearFigures = memo(function YearFigures({
  summary: { days, to, trainingDays, volumeKg },
  unit,
}: YearFiguresProps): ReactElement {
  return (
    <FigureRow>
      <Figure
        testID="year-days"
        value={String(trainingDays)}
        caption={TEXT.calendar.trainingDays}
      />
      <Figure
        testID="year-best-run"
        value={String(longestOf(runsAsOf(days, to)))}
        caption={TEXT.calendar.bestRun}
      />
      <Figure
        testID="year-volume"
        value={formatLoad(volumeKg, unit)}
        unit={unit}
        caption={TEXT.calendar.volume}
      />
    </FigureRow>
  );
});
