import type { ReactElement } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from "react-native";

import { FONTS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { textSize } from "@/lib/text-size";

// Large type is easy to read already, so it grows less with the user's text size.
const VARIANTS = {
  display: { size: 44, font: "heavy", maxScale: 1.3 },
  heading: { size: 26, font: "heavy", maxScale: 1.3 },
  figure: { size: 22, font: "heavy", maxScale: 1.5 },
  title: { size: 18, font: "bold", maxScale: 1.6 },
  body: { size: 16, font: "regular", maxScale: 2 },
  strong: { size: 16, font: "bold", maxScale: 2 },
  label: { size: 14, font: "bold", maxScale: 2 },
  caption: { size: 13, font: "regular", maxScale: 2 },
} as const;

export type Tone = "text" | "muted" | "accent" | "onAccent" | "danger";

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Overrides the variant's size. Prefer it to `fontSize`, which a browser does not scale. */
  size?: number;
  /** Caps the user's text size, for text in a box that cannot grow. */
  maxScale?: number;
  centered?: boolean;
};

export const Text = ({
  variant = "body",
  tone = "text",
  size,
  maxScale,
  centered,
  style,
  ...props
}: TextProps): ReactElement => {
  const { colors } = useTheme();
  const base = VARIANTS[variant];
  const limit = maxScale ?? base.maxScale;

  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      style={[
        styles[base.font],
        centered && styles.centered,
        { color: colors[tone], fontSize: textSize(size ?? base.size, limit) },
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
  heavy: { fontFamily: FONTS.heavy },
  centered: { textAlign: "center" },
});
