import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { CenteredScreen } from "@/components/screen";
import { Text } from "@/components/text";
import { TEXT } from "@/constants/texts";
import type { Session } from "@/contract/accounts";
import { signOut } from "@/hooks/use-session-store";
import { retrySync, useSyncStore } from "@/hooks/use-sync-store";
import { useTheme } from "@/hooks/use-theme";

type FirstPullScreenProps = { session: Session };

/** Stands in front of the Calendar until this device holds the whole history. */
export const FirstPullScreen = ({
  session,
}: FirstPullScreenProps): ReactElement => {
  const { colors } = useTheme();
  const problem = useSyncStore((state) => state.problem);
  const pulled = useSyncStore((state) => state.pulled);

  return (
    <CenteredScreen>
      {problem ? (
        <EmptyState
          icon="cloud-offline"
          title={TEXT.sync.pullFailed}
          body={problem}
        >
          <Button label={TEXT.common.retry} onPress={retrySync} />
          <Button
            look="plain"
            label={TEXT.settings.signOut}
            onPress={() => void signOut(session)}
          />
        </EmptyState>
      ) : (
        <>
          <ActivityIndicator
            size="large"
            color={colors.accent}
            aria-label={TEXT.sync.pulling}
          />
          <Text variant="title" role="heading" centered>
            {TEXT.sync.pulling}
          </Text>
          <Text tone="muted" centered>
            {TEXT.sync.pulled(pulled)}
          </Text>
        </>
      )}
    </CenteredScreen>
  );
};
