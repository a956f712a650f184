import type { ReactElement, ReactNode } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";

import { TEXT } from "@/constants/texts";
import { useTheme } from "@/hooks/use-theme";

import { Button } from "./button";
import { Card } from "./card";
import { Text } from "./text";

type PromptProps = {
  title: string;
  body: string;
  onClose: () => void;
  closeLabel?: string;
  /** The buttons that go ahead. */
  children?: ReactNode;
};

/** The app's one dialog, open while it is mounted. */
export const Prompt = ({
  title,
  body,
  onClose,
  closeLabel = TEXT.common.cancel,
  children,
}: PromptProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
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
    </Modal>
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
