import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { GUTTER, TOUCH_SIZE } from "@/constants/theme";

import { RoundButton } from "./round-button";
import { Text } from "./text";

type HeaderProps = { title: string; action?: ReactNode };

export const TabHeader = ({ title, action }: HeaderProps): ReactElement => (
  <View style={[styles.header, styles.tab]}>
    <Text
      variant="heading"
      size={24}
      role="heading"
      maxScale={1.15}
      style={styles.grow}
    >
      {title}
    </Text>
    {action}
  </View>
);

export const BackHeader = ({
  title,
  subtitle,
  action,
}: HeaderProps & { subtitle?: string }): ReactElement => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <RoundButton
          icon="chevron-back"
          label={TEXT.common.back}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.middle}>
        <Text variant="title" role="heading" maxScale={1.2} centered>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted" maxScale={1.3} centered>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER - 5,
    paddingVertical: 4,
  },
  tab: { minHeight: 64, paddingHorizontal: GUTTER, paddingVertical: 10 },
  grow: { flex: 1 },
  side: { flexGrow: 1, flexBasis: TOUCH_SIZE },
  end: { alignItems: "flex-end" },
  middle: { flexShrink: 1 },
});
