import type { ReactElement } from "react";

import { TEXT } from "@/constants/texts";
import type { Unit } from "@/contract/records";
import { useCardWidth } from "@/hooks/use-card-width";
import { withSign } from "@/lib/format";
import type { Series } from "@/lib/progress/series";
import { displayFor, summarize, type Summary } from "@/lib/progress/summary";

import { Card } from "../card";
import { Figure, FigureRow } from "../figures";

type SummaryCardProps = { series: Series; unit: Unit; lowIsBest: boolean };

const FOUR_FIGURES_WIDTH = 400;

export const SummaryCard = ({
  series: { points, scale, allTime },
  unit,
  lowIsBest,
}: SummaryCardProps): ReactElement => {
  const narrow = useCardWidth() < FOUR_FIGURES_WIDTH;
  const summary = summarize(points);
  const display = displayFor(scale, unit);
  const ever = allTime && displayFor(allTime.scale, unit);
  const shown = (figure: keyof Summary): string | undefined =>
    summary && display.format(summary[figure]);
  const change = shown("change");

  return (
    <Card>
      <FigureRow paired={narrow && (lowIsBest || !!ever)}>
        <Figure
          testID="progress-current"
          value={shown("current")}
          unit={display.unit}
          caption={TEXT.progress.current}
        />
        <Figure
          testID="progress-best"
          value={shown(lowIsBest ? "lowest" : "highest")}
          unit={display.unit}
          caption={lowIsBest ? TEXT.progress.lowest : TEXT.progress.best}
        />
        {lowIsBest && (
          <Figure
            testID="progress-highest"
            value={shown("highest")}
            unit={display.unit}
            caption={TEXT.progress.highest}
          />
        )}
        <Figure
          testID="progress-change"
          value={change && withSign(change)}
          unit={display.unit}
          caption={TEXT.progress.change}
        />
        {ever && (
          <Figure
            testID="progress-all-time"
            value={ever.format(allTime.value)}
            unit={ever.unit}
            caption={TEXT.progress.allTime}
          />
        )}
      </FigureRow>
    </Card>
  );
};
