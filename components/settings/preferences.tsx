import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TEXT } from "@/constants/texts";
import type { Settings, Unit, WeekStart } from "@/contract/records";
import { saveEdit } from "@/hooks/save-edit";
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

  return (
    <SettingsGroup title={TEXT.settings.preferences}>
      <ListRow icon="barbell" label={TEXT.settings.unit}>
        <Segmented
          label={TEXT.settings.unit}
          choices={UNITS}
          value={unit}
          style={styles.control}
          onChange={(value) => change({ unit: value })}
        />
      </ListRow>
      <ListRow icon="calendar" label={TEXT.settings.weekStart}>
        <Segmented
          label={TEXT.settings.weekStart}
          choices={WEEK_STARTS}
          value={weekStart}
          style={styles.control}
          onChange={(value) => change({ weekStart: value })}
        />
      </ListRow>
    </SettingsGroup>
  );
};

const styles = StyleSheet.create({
  control: { minWidth: 164 },
});
