import { type ReactElement, useMemo } from "react";

import { Card } from "@/components/card";
import { EmptyState } from "@/components/empty-state";
import { TabHeader } from "@/components/headers";
import { LongList } from "@/components/long-list";
import { Screen } from "@/components/screen";
import { LogWeightButton } from "@/components/weight/log-weight-button";
import { WeightRow } from "@/components/weight/weight-row";
import { TEXT } from "@/constants/texts";
import { useFocusedLogbook } from "@/hooks/use-focused-logbook";
import { weighIns } from "@/lib/history";

export const WeightHistoryScreen = (): ReactElement => {
  const history = useFocusedLogbook((logbook) => logbook.history);
  const unit = useFocusedLogbook((logbook) => logbook.unit);
  const entries = useMemo(() => weighIns(history).reverse(), [history]);

  return (
    <Screen>
      <TabHeader
        title={TEXT.weight.historyTitle}
        action={<LogWeightButton />}
      />
      <LongList
        data={entries}
        keyExtractor={({ date }) => date}
        renderItem={({ item, index }) => (
          <WeightRow
            {...item}
            previousKg={entries[index + 1]?.weightKg}
            first={index === 0}
            unit={unit}
          />
        )}
        ListEmptyComponent={
          <Card>
            <EmptyState
              icon="scale"
              title={TEXT.weight.emptyTitle}
              body={TEXT.weight.emptyBody}
            />
          </Card>
        }
      />
    </Screen>
  );
};
