import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";

import { TEXT } from "@/constants/texts";
import { saveEdit } from "@/hooks/save-edit";
import { useFormUnit } from "@/hooks/use-form-unit";
import { useSaveAndLeave } from "@/hooks/use-save-and-leave";
import { useSetDraft } from "@/hooks/use-set-draft";
import { formatDate } from "@/lib/dates";
import type { Session } from "@/lib/day";
import { addSets, correctSet } from "@/lib/edits/sets";

import { Button } from "../button";
import { deleteSet } from "../day/delete-set";
import { BackHeader } from "../headers";
import { Prompt } from "../prompt";
import { RoundButton } from "../round-button";
import { SessionList } from "./session-list";
import { SetFields } from "./set-fields";
import { SetStepper } from "./set-stepper";

type SetFormProps = {
  session: Session;
  past: readonly Session[];
  setId: string | undefined;
};

/** Adds sets, or edits the one with `setId`. */
export const SetForm = ({
  session,
  past,
  setId,
}: SetFormProps): ReactElement => {
  const { date, exercise, sets } = session;
  const navigation = useNavigation();
  const unit = useFormUnit();
  const [count, setCount] = useState(1);

  // The form stays on its set even if another device deletes it meanwhile.
  const stored = sets.find((set) => set.id === setId);
  const [opened] = useState(
    stored && { set: stored, position: sets.indexOf(stored) + 1 },
  );
  const edited = stored ?? opened?.set;
  const draft = useSetDraft(
    edited ?? sets.at(-1) ?? past[0]?.sets.at(-1),
    session.note,
    unit,
  );

  const finished = useRef(false);
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  usePreventRemove(draft.noteChanged, ({ data }) =>
    finished.current
      ? navigation.dispatch(data.action)
      : setHeldBack(data.action),
  );

  const saveAndLeave = useSaveAndLeave();
  const finish = (save: () => Promise<boolean>): Promise<void> =>
    saveAndLeave(save, () => {
      finished.current = true;
      navigation.dispatch(
        StackActions.popTo("Day", {
          date,
          added: edited ? undefined : { exerciseId: exercise.id },
        }),
      );
    });
  const save = (): void => {
    if (!draft.result) return;
    const { lift, note } = draft.result;
    void finish(() =>
      saveEdit(
        edited
          ? correctSet(session, edited.id, lift, note)
          : addSets(session, lift, count, note),
      ),
    );
  };

  const when = formatDate(date, "weekday");
  return (
    <>
      <BackHeader
        title={exercise.name}
        subtitle={opened ? TEXT.setEntry.editing(opened.position, when) : when}
        action={
          edited && (
            <RoundButton
              icon="trash-outline"
              tone="danger"
              label={TEXT.setEntry.deleteSet}
              onPress={() => void finish(() => deleteSet(edited))}
            />
          )
        }
      />
      <SessionList
        session={session}
        past={past}
        markedId={setId}
        onPick={draft.fillFrom}
      />
      <SetFields
        draft={draft}
        unit={unit}
        stepper={!edited && <SetStepper count={count} onChange={setCount} />}
        onSave={save}
      />
      {heldBack && (
        <Prompt
          title={TEXT.setEntry.discardTitle}
          body={TEXT.setEntry.discardBody}
          onClose={() => setHeldBack(undefined)}
        >
          <Button
            look="danger"
            label={TEXT.setEntry.discard}
            onPress={() => navigation.dispatch(heldBack)}
          />
        </Prompt>
      )}
    </>
  );
};
