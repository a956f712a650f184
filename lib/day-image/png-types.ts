import type { RefObject } from "react";
import type { View } from "react-native";

import type { Picture } from "./layout";

/** `closed` is a share sheet that has gone again, whether it was used or cancelled. */
export type Outcome = "closed" | "saved" | "downloaded" | "refused";

export type Png = {
  share(fileName: string): Promise<Outcome>;
  save(fileName: string): Promise<Outcome>;
  release(): void;
};

/** Makes the PNG of `picture`, which `view` is showing. */
export type CapturePng = (
  picture: Picture,
  view: RefObject<View | null>,
) => Promise<Png>;
