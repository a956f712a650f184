import type { ReactElement } from "react";

import { TEXT } from "@/constants/texts";
import { summarizeYear, yearsToChoose } from "@/lib/calendar/period-summary";
import type { DateKey } from "@/lib/dates";
import type { History } from "@/lib/history";

import { Sheet } from "../sheet";
import { PeriodTile, PeriodTiles } from "./period-tiles";

type YearChooserProps = {
  history: History;
  year: number;
  today: DateKey;
  onChange: (year: number) => void;
  onClose: () => void;
};

export const YearChooser = ({
  history,
  year,
  today,
  onChange,
  onClose,
}: YearChooserProps): ReactElement => (
  <Sheet title={TEXT.calendar.chooseYear} onClose={onClose}>
    <PeriodTiles>
      {yearsToChoose(history, today).map((each) => (
        <PeriodTile
          key={each}
          title={String(each)}
          trainingDays={summarizeYear(history, each, today).trainingDays}
          chosen={each === year}
          onPress={() => {
            onChange(each);
            onClose();
          }}
        />
      ))}
    </PeriodTiles>
  </Sheet>
);
