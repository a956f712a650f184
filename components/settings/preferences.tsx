import type { ReactElement } from "react";

import { TEXT } from "@/constants/texts";
import type { Settings, Unit, WeekStart } from "@/contract/records";
import { saveEdit } from "@/hooks/save-edit";
import { useIsCramped } from "@/hooks/use-card-width";
import { useLogbook } from "@/hooks/use-logbook";
import { changeSettings } from "@/lib/edits/settings";

import { ListRow } from "../list-row";
import { type Choice, Segmented } from "../segmented";
import { SettingsGroup } from "./settings-group";

const UNITS: Choice<Unit>[] = [
  { value: "kg", label: "kg" },
  { value: "lb", label: "lb" },
];
const WEEK_STARTS: Choice<WeekStart>[] = [
  { value: 1, label: TEXT.settings.monday },
  { value: 0, label: TEXT.settings.sunday },
];

/** The control has given its own haptic already. */
const change = (settings: Partial<Settings>): void =>
  void saveEdit(changeSettings(settings), () => undefined);

export const Preferences = (): ReactElement => {
  const unit = useLogbook((logbook) => logbook.unit);
  const weekStart = useLogbook((logbook) => logbook.weekStart);
  const control = { width: useIsCramped() ? "100%" : 148 } as const;

  return (
    <SettingsGroup title={TEXT.settings.preferences}>
      <ListRow icon="barbell" label={TEXT.settings.unit}>
        <Segmented
          label={TEXT.settings.unit}
          choices={UNITS}
          value={unit}
          style={control}
          onChange={(value) => change({ unit: value })}
        />
      </ListRow>
      <ListRow icon="calendar" label={TEXT.settings.weekStart}>
        <Segmented
          label={TEXT.settings.weekStart}
          choices={WEEK_STARTS}
          value={weekStart}
          style={control}
          onChange={(value) => change({ weekStart: value })}
        />
      </ListRow>
    </SettingsGroup>
  );
};
