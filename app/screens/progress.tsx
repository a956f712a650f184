import { type RouteProp, useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";

import { ExerciseRow } from "@/components/exercises/exercise-row";
import { TabHeader } from "@/components/headers";
import { Icon } from "@/components/icon";
import { GraphCard } from "@/components/progress/graph-card";
import { SummaryCard } from "@/components/progress/summary-card";
import { Screen, ScreenScroll } from "@/components/screen";
import { Segmented } from "@/components/segmented";
import { TEXT } from "@/constants/texts";
import { useIsCramped } from "@/hooks/use-card-width";
import { useFocusedLogbook } from "@/hooks/use-focused-logbook";
import { useToday } from "@/hooks/use-today";
import { recentExercises } from "@/lib/history";
import {
  buildSeries,
  type Metric,
  METRICS,
  type Range,
  RANGE_MONTHS,
} from "@/lib/progress/series";
import { displayFor } from "@/lib/progress/summary";
import type { TabRoutes } from "@/lib/routes";

type ProgressScreenProps = { route: RouteProp<TabRoutes, "Progress"> };

const METRIC_CHOICES = METRICS.map((value) => ({
  value,
  label: TEXT.progress.metrics[value],
}));
const RANGE_CHOICES = (Object.keys(RANGE_MONTHS) as Range[]).map((value) => ({
  value,
  label: value,
}));

export const ProgressScreen = ({
  route,
}: ProgressScreenProps): ReactElement => {
  const navigation = useNavigation();
  const history = useFocusedLogbook((logbook) => logbook.history);
  const catalog = useFocusedLogbook((logbook) => logbook.catalog);
  const unit = useFocusedLogbook((logbook) => logbook.unit);
  const today = useToday();
  const cramped = useIsCramped();

  const chosenId = route.params?.exerciseId;
  const exercise = useMemo(
    () =>
      chosenId
        ? catalog.get(chosenId)
        : recentExercises(history, catalog, 1)[0],
    [chosenId, history, catalog],
  );
  const [metric = exercise ? "maxWeight" : "bodyWeight", setMetric] =
    useState<Metric>();
  const [range, setRange] = useState<Range>("3M");

  const series = useMemo(
    () => buildSeries(history, { metric, exercise, range, today }),
    [history, metric, exercise, range, today],
  );
  const display = useMemo(
    () => displayFor(series.scale, unit),
    [series.scale, unit],
  );
  const repsCaption =
    metric === "volume" ? TEXT.progress.totalReps : TEXT.progress.bestSetReps;

  return (
    <Screen>
      <TabHeader title={TEXT.progress.title} />
      <ScreenScroll>
        <Segmented
          role="tab"
          chips={cramped}
          label={TEXT.progress.metricsLabel}
          choices={METRIC_CHOICES}
          value={metric}
          onChange={setMetric}
        />
        {metric !== "bodyWeight" && exercise && (
          <ExerciseRow
            exercise={exercise}
            first
            last
            aria-label={TEXT.progress.exerciseLabel(exercise.name)}
            onPress={() => navigation.navigate("ProgressExercise")}
          >
            <Icon name="chevron-forward" tone="muted" />
          </ExerciseRow>
        )}
        <Segmented
          role="tab"
          label={TEXT.progress.rangeLabel}
          choices={RANGE_CHOICES}
          value={range}
          onChange={setRange}
        />
        <GraphCard
          series={series}
          display={display}
          caption={series.scale === "reps" ? repsCaption : undefined}
        />

        <SummaryCard
          series={series}
          unit={unit}
          lowIsBest={metric === "bodyWeight"}
        />
      </ScreenScroll>
    </Screen>
  );
};
