import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  body?: string;
  children?: ReactNode;
};

export const EmptyState = ({
  icon,
  title,
  body,
  children,
}: EmptyStateProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colors.accentSoft }]}>
        <Icon name={icon} tone="accent" size={28} />
      </View>
      <Text variant="strong" centered>
        {title}
      </Text>
      {body !== undefined && (
        <Text tone="muted" size={15} centered>
          {body}
        </Text>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  state: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 28 },
  disc: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
});
