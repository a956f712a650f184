import type { ReactElement } from "react";

import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { TEXT } from "@/constants/texts";

export const YearScreen = (): ReactElement => (
  <Screen>
    <BackHeader title={TEXT.tabs.Calendar} />
  </Screen>
);
