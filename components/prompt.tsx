import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { TEXT } from "@/constants/texts";
import { useTheme } from "@/hooks/use-theme";

import { Button } from "./button";
import { Card } from "./card";
import { Overlay, type OverlayProps } from "./overlay";
import { Text } from "./text";

type PromptProps = OverlayProps & { body: string; closeLabel?: string };

/** The app's one dialog, open while it is mounted. Its children are the buttons that go ahead. */
export const Prompt = ({
  title,
  body,
  onClose,
  closeLabel = TEXT.common.cancel,
  children,
}: PromptProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <Overlay title={title} onClose={onClose}>
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={styles.center}
        keyboardShouldPersistTaps="handled"
      >
        <Card title={title} style={styles.card}>
          <Text tone="muted">{body}</Text>
          {children}
          <Button look="plain" label={closeLabel} onPress={onClose} />
        </Card>
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  center: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 24,
    paddingVertical: 56,
  },
  card: { width: "100%", maxWidth: 360, paddingBottom: 8 },
});
