import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TabHeader } from "@/components/headers";
import { ListRow } from "@/components/list-row";
import { Screen, ScreenScroll } from "@/components/screen";
import { DeleteAccountRow } from "@/components/settings/delete-account-row";
import { Preferences } from "@/components/settings/preferences";
import { SettingsGroup } from "@/components/settings/settings-group";
import { SignOutRow } from "@/components/settings/sign-out-row";
import { SyncRow } from "@/components/settings/sync-row";
import { Text } from "@/components/text";
import { TEXT } from "@/constants/texts";
import { useSessionStore } from "@/hooks/use-session-store";

export const SettingsScreen = (): ReactElement | null => {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;

  return (
    <Screen>
      <TabHeader title={TEXT.settings.title} />
      <ScreenScroll>
        <Preferences />
        <SettingsGroup title={TEXT.settings.account}>
          <ListRow icon="mail" label={TEXT.account.email}>
            <Text size={14} tone="muted" selectable style={styles.email}>
              {session.user.email}
            </Text>
          </ListRow>
          <SyncRow />
        </SettingsGroup>
        <SettingsGroup>
          <SignOutRow session={session} />
          <DeleteAccountRow session={session} />
        </SettingsGroup>
        <Text variant="caption" tone="muted" centered>
          {TEXT.settings.version(Constants.expoConfig?.version ?? "")}
        </Text>
      </ScreenScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  email: { maxWidth: "100%" },
});
