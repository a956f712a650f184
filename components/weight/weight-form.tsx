import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { toast } from "sonner-native";

import { TEXT } from "@/constants/texts";
import { saveEdit } from "@/hooks/save-edit";
import { useFormUnit } from "@/hooks/use-form-unit";
import { useLogbook } from "@/hooks/use-logbook";
import { useSaveAndLeave } from "@/hooks/use-save-and-leave";
import { useToday } from "@/hooks/use-today";
import { markWeightDeleted, saveWeight } from "@/lib/edits/weights";
import { formatMeasure } from "@/lib/format";
import { weighInOn } from "@/lib/history";
import type { StackRoutes } from "@/lib/routes";
import { readBodyWeight, readDate, type WeightInput } from "@/lib/typed-input";

import { Button } from "../button";
import { Card } from "../card";
import { FieldError } from "../field-error";
import { BackHeader } from "../headers";
import { ListRow } from "../list-row";
import { RoundButton } from "../round-button";
import { ScreenFooter, ScreenScroll } from "../screen";
import { Text } from "../text";
import { deleteWithUndo } from "../undo-toast";
import { WeightField } from "../weight-field";
import { DateInput } from "./date-input";

/** Logs a weight, or with `editing` changes, moves or deletes the entry that it opened on. */
export const WeightForm = ({
  date: openedOn,
  editing,
}: StackRoutes["WeightEntry"]): ReactElement => {
  const navigation = useNavigation();
  const saveAndLeave = useSaveAndLeave();
  const unit = useFormUnit();
  const today = useToday();
  const history = useLogbook((logbook) => logbook.history);

  const [date, setDate] = useState(openedOn);
  const [typed, setTyped] = useState<WeightInput>();
  const edited = editing ? weighInOn(history, openedOn) : undefined;
  const existing = weighInOn(history, date);
  const storedKg = (edited ?? existing)?.weightKg;
  const input = typed ?? {
    text: storedKg === undefined ? "" : formatMeasure(storedKg, unit),
    storedKg,
  };

  // An entry from a zone where it is already tomorrow may keep its date.
  const latest = openedOn > today ? openedOn : today;
  const dateError = readDate(date, latest).error;
  const { value: weightKg, error } = readBodyWeight(input, unit);
  const overwrites = edited
    ? date !== openedOn
    : existing?.weightKg !== weightKg;
  const replaced = overwrites ? existing : undefined;
  const entry =
    weightKg === undefined || dateError ? undefined : { date, weightKg };

  const save = (): void => {
    if (!entry) return;
    void saveAndLeave(
      () => saveEdit(saveWeight(entry, edited?.date)),
      () => {
        navigation.goBack();
        toast.success(TEXT.weight.saved, { duration: 1500 });
      },
    );
  };
  const remove = (): void =>
    void saveAndLeave(
      () =>
        deleteWithUndo(
          TEXT.weight.deleted,
          markWeightDeleted(openedOn, true),
          markWeightDeleted(openedOn, false),
        ),
      navigation.goBack,
    );

  return (
    <>
      <BackHeader
        title={editing ? TEXT.weight.editTitle : TEXT.common.logWeight}
        action={
          edited && (
            <RoundButton
              icon="trash-outline"
              tone="danger"
              label={TEXT.common.delete}
              onPress={remove}
            />
          )
        }
      />
      <ScreenScroll>
        <Card style={styles.card}>
          <ListRow icon="calendar" label={TEXT.weight.date}>
            <DateInput
              label={TEXT.weight.date}
              date={date}
              latest={latest}
              onChange={setDate}
            />
          </ListRow>
          <FieldError message={dateError} />
          <WeightField
            label={TEXT.weight.field}
            unit={unit}
            figureSize={36}
            autoFocus
            value={input}
            invalid={!!(typed && error)}
            onChange={setTyped}
            onSubmitEditing={save}
          />
          <FieldError message={typed && error} />
        </Card>
      </ScreenScroll>
      <ScreenFooter>
        {replaced && (
          <Text variant="label" maxScale={1.3} aria-live="polite" centered>
            {TEXT.weight.replaces(
              `${formatMeasure(replaced.weightKg, unit)} ${unit}`,
            )}
          </Text>
        )}
        <Button label={TEXT.common.save} disabled={!entry} onPress={save} />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 4 },
});
