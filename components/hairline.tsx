import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/use-theme";

export const Hairline = (): ReactElement => {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.line }} />;
};
