import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import type { FlatList } from "react-native-gesture-handler";

type ListProps<T> = {
  ref: RefObject<FlatList<T> | null>;
  onScrollToIndexFailed: () => void;
};

/** Long enough for the rows to be laid out. */
const LAYOUT_WAIT_MS = 30;

/** Gives a list the props that scroll the end of row `index` into view, once for each new `request`. */
export const useRevealRow = <T>(
  request: object | undefined,
  index: number,
): ListProps<T> => {
  const ref = useRef<FlatList<T>>(null);
  const [attempt, setAttempt] = useState(0);
  const reveal = useEffectEvent(() => {
    if (index >= 0)
      ref.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
  });

  useEffect(() => {
    if (!request) return;
    const timer = setTimeout(reveal, LAYOUT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [request, attempt]);

  return {
    ref,
    // A far row is measured only once the list has come near it.
    onScrollToIndexFailed: () => {
      ref.current?.scrollToEnd({ animated: false });
      setAttempt(attempt + 1);
    },
  };
};
