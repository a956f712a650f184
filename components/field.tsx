import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";

import { FONTS, RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { textSize } from "@/lib/text-size";

import { Text } from "./text";

const MAX_SCALE = 1.5;

export type FieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  /** Leaves the label to screen readers, where the placeholder already says it. */
  labelHidden?: boolean;
  invalid?: boolean;
  /** Sets the text as a figure of this size. */
  figureSize?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export const FieldLabel = ({
  children,
}: {
  children: string;
}): ReactElement => (
  <Text variant="label" tone="muted" size={13} maxScale={MAX_SCALE} aria-hidden>
    {children}
  </Text>
);

export const Field = ({
  label,
  labelHidden,
  invalid,
  figureSize,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: FieldProps): ReactElement => {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const calm = focused ? colors.accent : colors.outline;
  const maxScale = figureSize ? 1 : MAX_SCALE;

  return (
    <View style={[styles.field, style]}>
      {!labelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.card,
            borderColor: invalid ? colors.danger : calm,
          },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          maxFontSizeMultiplier={maxScale}
          keyboardAppearance={dark ? "dark" : "light"}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          style={[
            styles.input,
            {
              color: colors.text,
              fontFamily: figureSize ? FONTS.heavy : FONTS.regular,
              fontSize: textSize(figureSize ?? 16, maxScale),
            },
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderRadius: RADIUS,
  },
  // The box's border shows the focus, so the browser's own outline goes.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    maxHeight: 96,
    paddingHorizontal: 0,
    paddingVertical: 8,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
