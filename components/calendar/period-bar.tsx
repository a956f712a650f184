import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TOUCH_SIZE } from "@/constants/theme";

import { Icon } from "../icon";
import { RoundButton } from "../round-button";
import { Tap } from "../tap";
import { Text } from "../text";

type Action = { label: string; disabled?: boolean; onPress: () => void };

type PeriodBarProps = {
  title: string;
  testID?: string;
  /** Makes the title a button. */
  choose?: Action;
  previous: Action;
  next: Action;
  children?: ReactNode;
};

/** The name of a month or a year, with arrows to its neighbours. */
export const PeriodBar = ({
  title,
  testID,
  choose,
  previous,
  next,
  children,
}: PeriodBarProps): ReactElement => {
  const name = (
    <Text variant="title" maxScale={1.15} aria-live="polite" testID={testID}>
      {title}
    </Text>
  );

  return (
    <View style={styles.bar}>
      {choose ? (
        <Tap
          aria-label={`${title}. ${choose.label}`}
          style={styles.title}
          onPress={choose.onPress}
        >
          {name}
          <Icon name="chevron-down" tone="accent" size={16} />
        </Tap>
      ) : (
        <View style={styles.title}>{name}</View>
      )}
      {children}
      <RoundButton icon="chevron-back" tone="accent" {...previous} />
      <RoundButton icon="chevron-forward" tone="accent" {...next} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", marginRight: -5 },
  title: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
  },
});
