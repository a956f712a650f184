import type { TextInput, TextInputProps } from "react-native";

/**
 * Props that select a field's text as it takes the focus. `selectTextOnFocus`
 * skips `autoFocus` on iOS, and on Android can select in the middle of typing.
 */
export const selectOnFocus = (text: string): TextInputProps => ({
  onFocus: ({ currentTarget }) =>
    (currentTarget as TextInput).setSelection(0, text.length),
});
