import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "./text";

type SectionLabelProps = { children: string };

export const SectionLabel = ({ children }: SectionLabelProps): ReactElement => (
  <Text
    variant="label"
    tone="muted"
    role="heading"
    aria-level={2}
    style={styles.label}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4, paddingTop: 4 },
});
