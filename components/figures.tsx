import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/theme";

import { Text } from "./text";

type FigureProps = {
  /** A dash stands in for a missing value. */
  value: string | undefined;
  unit?: string;
  caption: string;
  /** Marks the number alone. */
  testID?: string;
  children?: ReactNode;
};

/** A large accent number over a small grey caption. */
export const Figure = ({
  value,
  unit,
  caption,
  testID,
  children,
}: FigureProps): ReactElement => (
  <View style={styles.figure} accessible>
    <View style={styles.amount}>
      <Text
        variant="figure"
        tone={value === undefined ? "muted" : "accent"}
        testID={testID}
      >
        {value ?? "–"}
      </Text>
      {value !== undefined && unit !== undefined && (
        <Text variant="label" tone="accent" size={12} maxScale={1.5}>
          {unit}
        </Text>
      )}
    </View>
    <Text variant="caption" tone="muted" centered>
      {caption}
    </Text>
    {children}
  </View>
);

type FigureRowProps = {
  children: ReactNode;
  /** Two to a line, so that four never leave one alone. */
  paired?: boolean;
};

/** Spreads figures across a card, and wraps them when they do not fit. */
export const FigureRow = ({
  children,
  paired,
}: FigureRowProps): ReactElement => (
  <View style={styles.row}>
    {paired
      ? Children.map(
          children,
          (figure) => figure && <View style={styles.half}>{figure}</View>,
        )
      : children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  half: { flexGrow: 1, minWidth: "40%" },
  figure: { flexGrow: 1, alignItems: "center", gap: 2 },
  amount: { flexDirection: "row", alignItems: "baseline", gap: 3 },
});
