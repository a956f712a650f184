import { TEXT } from "@/constants/texts";
import type { Unit } from "@/contract/records";

import {
  type DateKey,
  formatDate,
  type MonthKey,
  monthOf,
  plusMonths,
} from "../dates";
import { formatLoad, formatMeasure, withSign } from "../format";
import type { History } from "../history";
import { shownTenths } from "../units";
import { formatSpan, shiftMonth } from "./months";
import { summarizeMonth } from "./period-summary";

/** How a figure compares with the month before. */
type Comparison = { note?: string; trend?: "up" | "down" };

type MonthFigure = Comparison & {
  caption: string;
  value: string | undefined;
  unit?: Unit;
};

export type MonthReport = {
  title: string;
  against: string;
  figures: Record<"days" | "sets" | "volume" | "weight", MonthFigure>;
};

const compare = (
  change: number,
  amount: string = String(Math.abs(change)),
  lower: (amount: string) => string = TEXT.calendar.fewer,
): Comparison => {
  if (change === 0) return { note: TEXT.calendar.same };
  return change > 0
    ? { note: TEXT.calendar.more(amount), trend: "up" }
    : { note: lower(amount), trend: "down" };
};

/** An unfinished month is set against the same days of the month before. */
export const describeMonth = (
  history: History,
  month: MonthKey,
  today: DateKey,
  unit: Unit,
): MonthReport => {
  const shown = summarizeMonth(history, month, today);
  const before = summarizeMonth(
    history,
    shiftMonth(month, -1),
    plusMonths(today, -1),
  );
  const finished = month < monthOf(today);
  const name = formatDate(shown.from, "monthName");

  const anyTraining = shown.sets + before.sets > 0;
  const volumeGainKg = shown.volumeKg - before.volumeKg;
  const [weight, weightBefore] = [shown, before].map(({ weightChangeKg }) =>
    weightChangeKg === undefined
      ? undefined
      : withSign(formatMeasure(weightChangeKg, unit)),
  );

  return {
    title: finished ? name : TEXT.calendar.soFar(name),
    against: TEXT.calendar.against(
      finished
        ? formatDate(before.from, "monthName")
        : formatSpan(before.from, before.to, "short"),
    ),
    figures: {
      days: {
        caption: TEXT.calendar.trainingDays,
        value: String(shown.trainingDays),
        ...(anyTraining && compare(shown.trainingDays - before.trainingDays)),
      },
      sets: {
        caption: TEXT.calendar.sets,
        value: String(shown.sets),
        ...(anyTraining && compare(shown.sets - before.sets)),
      },
      volume: {
        caption: TEXT.calendar.volume,
        value: formatLoad(shown.volumeKg, unit),
        unit,
        ...(anyTraining &&
          compare(
            shownTenths(volumeGainKg, unit),
            `${formatLoad(Math.abs(volumeGainKg), unit)} ${unit}`,
            TEXT.calendar.less,
          )),
      },
      weight: {
        caption: TEXT.calendar.weightChange,
        value: weight,
        unit,
        note: weightBefore && TEXT.calendar.was(`${weightBefore} ${unit}`),
      },
    },
  };
};
