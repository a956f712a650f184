import { type ReactElement, useState } from "react";

import { TEXT } from "@/constants/texts";
import type { Session } from "@/contract/accounts";
import { deleteAccount } from "@/hooks/use-session-store";
import { failureMessage } from "@/lib/api/failure-message";

import { Button } from "../button";
import { FieldError } from "../field-error";
import { ListRow } from "../list-row";
import { Prompt } from "../prompt";

type DeleteAccountRowProps = { session: Session };

export const DeleteAccountRow = ({
  session,
}: DeleteAccountRowProps): ReactElement => {
  const [asking, setAsking] = useState<{ busy?: boolean; error?: string }>();

  const confirm = (): void => {
    setAsking({ busy: true });
    deleteAccount(session).catch((error: unknown) =>
      setAsking({ error: failureMessage(error) }),
    );
  };

  return (
    <>
      <ListRow
        icon="trash"
        danger
        label={TEXT.settings.deleteAccount}
        onPress={() => setAsking({})}
      />
      {asking && (
        <Prompt
          title={TEXT.settings.deleteTitle}
          body={TEXT.settings.deleteBody}
          onClose={() => !asking.busy && setAsking(undefined)}
        >
          <FieldError message={asking.error} />
          <Button
            look="danger"
            label={TEXT.common.delete}
            busy={asking.busy}
            disabled={asking.busy}
            onPress={confirm}
          />
        </Prompt>
      )}
    </>
  );
};
