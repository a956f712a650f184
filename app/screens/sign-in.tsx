import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SignInCard } from "@/components/account/sign-in-card";
import { Logo } from "@/components/logo";
import { CenteredScreen } from "@/components/screen";
import { Text } from "@/components/text";
import { TEXT } from "@/constants/texts";
import { GAP } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export const SignInScreen = (): ReactElement => {
  const { colors } = useTheme();
  return (
    <CenteredScreen>
      <View style={styles.brand}>
        <Logo size={80} color={colors.accentFill} />
        <Text variant="display" size={36} role="heading">
          {TEXT.common.appName}
        </Text>
        <Text tone="muted" centered>
          {TEXT.account.tagline}
        </Text>
      </View>
      <SignInCard />
    </CenteredScreen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: 2, paddingBottom: GAP },
});
