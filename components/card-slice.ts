import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { type Palette, RADIUS } from "@/constants/theme";

export type SliceEdges = { first: boolean; last: boolean };

/** Styles one row of a list so that its neighbours join it in one card. */
export const cardSlice = (
  colors: Palette,
  { first, last }: SliceEdges,
): StyleProp<ViewStyle> => [
  { backgroundColor: colors.card, borderColor: colors.line },
  first ? styles.first : styles.divided,
  last && styles.last,
];

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  divided: { borderTopWidth: 1 },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
});
