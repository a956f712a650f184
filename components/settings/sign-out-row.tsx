import { type ReactElement, useState } from "react";

import { TEXT } from "@/constants/texts";
import type { Session } from "@/contract/accounts";
import { useLogbook } from "@/hooks/use-logbook";
import { signOut } from "@/hooks/use-session-store";
import { unsentCount } from "@/lib/store/logbook";

import { Button } from "../button";
import { ListRow } from "../list-row";
import { Prompt } from "../prompt";

type SignOutRowProps = { session: Session };

export const SignOutRow = ({ session }: SignOutRowProps): ReactElement => {
  const [unsent, setUnsent] = useState(0);
  const leave = (): void => void signOut(session);
  const leaveOrAsk = (): void => {
    const count = unsentCount(useLogbook.getState());
    if (count > 0) setUnsent(count);
    else leave();
  };

  return (
    <>
      <ListRow
        icon="log-out"
        label={TEXT.settings.signOut}
        onPress={leaveOrAsk}
      />
      {unsent > 0 && (
        <Prompt
          title={TEXT.settings.unsentTitle(unsent)}
          body={TEXT.settings.unsentBody}
          onClose={() => setUnsent(0)}
        >
          <Button label={TEXT.settings.signOut} onPress={leave} />
        </Prompt>
      )}
    </>
  );
};
