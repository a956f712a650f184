import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Only iOS sends the first two, which let the screen move with the keyboard. */
const EVENTS = [
  "keyboardWillShow",
  "keyboardWillHide",
  "keyboardDidShow",
  "keyboardDidHide",
] as const;

/**
 * The height that the keyboard or the home bar covers. `KeyboardAvoidingView`
 * misses a keyboard that is already up when a screen opens, as after a search.
 */
export const useBottomInset = (): number => {
  const { bottom } = useSafeAreaInsets();
  const [keyboard, setKeyboard] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    const subscriptions = EVENTS.map((name) =>
      Keyboard.addListener(name, (event) =>
        setKeyboard(name.endsWith("Show") ? event.endCoordinates.height : 0),
      ),
    );
    return () => subscriptions.forEach((each) => each.remove());
  }, []);

  // Android reports the keyboard without the navigation bar under it.
  return Platform.OS === "ios" ? Math.max(keyboard, bottom) : keyboard + bottom;
};
