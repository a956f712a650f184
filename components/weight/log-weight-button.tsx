import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { TEXT } from "@/constants/texts";
import { refreshToday } from "@/hooks/use-today";

import { Button } from "../button";

/** Opens Weight Entry for today, from a tab's header. */
export const LogWeightButton = (): ReactElement => {
  const navigation = useNavigation();
  return (
    <Button
      compact
      maxScale={1.1}
      look="outline"
      icon="scale-outline"
      label={TEXT.common.logWeight}
      onPress={() =>
        navigation.navigate("WeightEntry", { date: refreshToday() })
      }
    />
  );
};
