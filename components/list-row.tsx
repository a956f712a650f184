import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/theme";

import { Icon, type IconName } from "./icon";
import { Tap } from "./tap";
import { Text } from "./text";

type ListRowProps = {
  icon: IconName;
  label: string;
  danger?: boolean;
  onPress?: () => void;
  /** The row's value or control. It drops to a line of its own when it does not fit. */
  children?: ReactNode;
};

/** A row of a settings card or of a sheet's menu. */
export const ListRow = ({
  icon,
  label,
  danger,
  onPress,
  children,
}: ListRowProps): ReactElement => {
  const content = (
    <>
      <View style={styles.name}>
        <Icon name={icon} tone={danger ? "danger" : "accent"} />
        <Text
          variant="strong"
          tone={danger ? "danger" : "text"}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {children}
    </>
  );

  return onPress ? (
    <Tap aria-label={label} style={styles.row} onPress={onPress}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: GAP,
    rowGap: 6,
    paddingVertical: 8,
  },
  name: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
  },
  label: { flexShrink: 1 },
});
