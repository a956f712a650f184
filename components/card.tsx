import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GAP, GUTTER, RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Hairline } from "./hairline";
import { Text } from "./text";

type CardProps = ViewProps & {
  title?: string;
  /** Sits at the end of the title's row. */
  aside?: ReactNode;
};

export const Card = ({
  title,
  aside,
  style,
  children,
  ...props
}: CardProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card }, style]}
      {...props}
    >
      {title !== undefined && (
        <>
          <View style={styles.head}>
            <Text
              variant="title"
              role="heading"
              aria-level={2}
              style={styles.title}
            >
              {title}
            </Text>
            {aside}
          </View>
          <Hairline />
        </>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { padding: GUTTER, gap: GAP, borderRadius: RADIUS },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: GAP,
  },
  title: { flexShrink: 1 },
});
