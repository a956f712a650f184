import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TEXT } from "@/constants/texts";
import { useLogbook } from "@/hooks/use-logbook";
import { useSyncStore } from "@/hooks/use-sync-store";

import { ListRow } from "../list-row";
import { Text } from "../text";

export const SyncRow = (): ReactElement => {
  const pending = useLogbook((logbook) => logbook.pending);
  const rejected = useLogbook((logbook) => logbook.rejected);
  const offline = useSyncStore((state) => state.problem !== undefined);
  const settled = offline ? TEXT.sync.offline : TEXT.sync.synced;

  return (
    <ListRow
      icon={offline ? "cloud-offline" : "cloud"}
      label={TEXT.settings.sync}
    >
      <Text
        testID="sync-status"
        variant="label"
        tone={pending > 0 || offline ? "muted" : "accent"}
        aria-live="polite"
      >
        {pending > 0 ? TEXT.sync.pending(pending) : settled}
      </Text>
      {rejected > 0 && (
        <Text variant="label" tone="danger" style={styles.warning}>
          {TEXT.sync.rejected(rejected)}
        </Text>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  warning: { width: "100%" },
});
