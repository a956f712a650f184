import type { ReactElement } from "react";

import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { TEXT } from "@/constants/texts";

export const SharePreviewScreen = (): ReactElement => (
  <Screen>
    <BackHeader title={TEXT.dayImage.title} />
  </Screen>
);
