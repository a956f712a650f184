import type { ReactElement } from "react";

import { Screen } from "@/components/screen";
import { WeightForm } from "@/components/weight/weight-form";
import type { StackScreenProps } from "@/lib/routes";

export const WeightEntryScreen = ({
  route,
}: StackScreenProps<"WeightEntry">): ReactElement => (
  <Screen>
    <WeightForm {...route.params} />
  </Screen>
);
