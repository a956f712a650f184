import {
  createRef,
  type RefObject,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { View } from "react-native";
import { toast } from "sonner-native";

import { TEXT } from "@/constants/texts";
import type { DateKey } from "@/lib/dates";
import type { Picture } from "@/lib/day-image/layout";
import { capturePng } from "@/lib/day-image/png";
import { type Capture, createPngKeeper } from "@/lib/day-image/png-keeper";
import type { Outcome } from "@/lib/day-image/png-types";
import { haptics } from "@/lib/haptics";

type Action = "share" | "save";

type PngActions = {
  /** For the view that shows the picture. */
  view: RefObject<View | null>;
  status: Capture["status"] | "making";
  running: Action | undefined;
  run: (action: Action) => Promise<void>;
  retry: () => void;
};

const showOutcome = (outcome: Outcome): void => {
  if (outcome === "refused") toast.error(TEXT.dayImage.refused);
  else if (outcome !== "closed") {
    haptics.success();
    toast.success(TEXT.dayImage[outcome]);
  }
};

/** Makes the picture's PNG while it is on screen, and shares or saves it, one action at a time. */
export const usePngActions = (picture: Picture, date: DateKey): PngActions => {
  const [last, setLast] = useState<Capture>();
  const [running, setRunning] = useState<Action>();
  // Two taps can land before the next render.
  const locked = useRef(false);
  const [view] = useState(createRef<View>);
  const [keeper] = useState(() =>
    createPngKeeper((shown) => capturePng(shown, view), setLast),
  );

  useLayoutEffect(() => keeper.show(picture), [keeper, picture]);

  const status = last?.picture === picture ? last.status : "making";

  const run = async (action: Action): Promise<void> => {
    if (locked.current) return;
    locked.current = true;
    if (status !== "ready") setRunning(action);
    try {
      const png = await keeper.current();
      if (png) showOutcome(await png[action](`setchalk-${date}.png`));
    } catch {
      toast.error(TEXT.dayImage[`${action}Failed`]);
    } finally {
      locked.current = false;
      setRunning(undefined);
    }
  };

  const retry = (): void => {
    setLast(undefined);
    void keeper.current();
  };

  return { view, status, running, run, retry };
};
