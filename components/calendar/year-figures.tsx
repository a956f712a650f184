import { memo, type ReactElement } from "react";

import { TEXT } from "@/constants/texts";
import type { PeriodSummary } from "@/lib/calendar/period-summary";
import { formatNumber } from "@/lib/format";
import { longestOf, runsAsOf } from "@/lib/streaks";

import { Figure, FigureRow } from "../figures";

type YearFiguresProps = { summary: PeriodSummary };

export const YearFigures = memo(function YearFigures({
  summary: { days, to, trainingDays, sets },
}: YearFiguresProps): ReactElement {
  const bestRun = longestOf(runsAsOf(days, to));
  return (
    <FigureRow>
      <Figure
        testID="year-days"
        value={String(trainingDays)}
        caption={TEXT.calendar.trainingDays}
      />
      <Figure
        testID="year-best-run"
        value={String(bestRun)}
        unit={TEXT.calendar.dayUnit(bestRun)}
        caption={TEXT.calendar.bestRun}
      />
      <Figure
        testID="year-sets"
        value={formatNumber(sets)}
        caption={TEXT.calendar.sets}
      />
    </FigureRow>
  );
});
