import { minIndex } from "d3-array";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";

import { TEXT } from "@/constants/texts";
import { GUTTER } from "@/constants/theme";
import { useCardWidth } from "@/hooks/use-card-width";
import { useTheme } from "@/hooks/use-theme";
import { formatDate } from "@/lib/dates";
import { formatNumber } from "@/lib/format";
import { fitAxis, plotPoints } from "@/lib/progress/plot";
import type { Point } from "@/lib/progress/series";
import type { Display } from "@/lib/progress/summary";

import { Text } from "../text";

type LineChartProps = {
  points: readonly Point[];
  display: Display;
  selected: number;
  onSelect: (index: number) => void;
};

const HEIGHT = 190;
const MARGIN = 10;
const LABEL_SIZE = 11;
const LABEL_MAX_SCALE = 1.15;
const LABEL_CHAR_WIDTH = 8;
/** More dots than this would merge into a thick line. Every point stays tappable. */
const MAX_DOTS = 40;

export const LineChart = ({
  points,
  display,
  selected,
  onSelect,
}: LineChartProps): ReactElement => {
  const { colors } = useTheme();
  const width = useCardWidth() - 2 * GUTTER;

  const { frame, spots, gridLines, linePath, areaPath } = useMemo(() => {
    const axis = fitAxis(
      points.map(({ value }) => display.convert(value)),
      display.step,
    );
    const labelWidth =
      LABEL_CHAR_WIDTH *
      Math.max(...axis.ticks.map((tick) => formatNumber(tick).length));
    const frame = {
      left: labelWidth + MARGIN,
      right: width - MARGIN,
      top: MARGIN,
      bottom: HEIGHT - MARGIN,
    };
    return { frame, ...plotPoints(points, axis, frame) };
  }, [points, display, width]);

  const selectNearest = (touch: { x: number }): void =>
    onSelect(minIndex(spots, ([x]) => Math.abs(x - touch.x)));
  const touch = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-8, 8])
      .failOffsetY([-12, 12])
      .onUpdate(selectNearest),
    Gesture.Tap().runOnJS(true).onEnd(selectNearest),
  );

  const [from = "", to = ""] = [points[0], points.at(-1)].map(
    (point) => point && formatDate(point.date, "medium"),
  );
  const [x, y] = spots[selected] ?? [0, 0];
  const label = {
    tone: "muted",
    size: LABEL_SIZE,
    maxScale: LABEL_MAX_SCALE,
  } as const;

  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View
        testID="progress-chart"
        accessible
        role="img"
        aria-label={TEXT.progress.chart(points.length, from, to)}
      >
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id="under-line" x1={0} y1={0} x2={0} y2={1}>
              <Stop
                offset={0}
                stopColor={colors.accentFill}
                stopOpacity={0.35}
              />
              <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={gridLines
              .map((grid) => `M${frame.left} ${grid.y}H${frame.right}`)
              .join("")}
            stroke={colors.line}
            strokeDasharray="4 4"
          />
          <Path d={areaPath} fill="url(#under-line)" />
          <Path
            d={`M${x} ${frame.top}V${frame.bottom}`}
            stroke={colors.outline}
          />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={spots.length > MAX_DOTS ? 1.5 : 2.5}
            strokeLinejoin="round"
          />
          {spots.length <= MAX_DOTS &&
            spots.map(([cx, cy], index) => (
              <Circle
                key={index}
                cx={cx}
                cy={cy}
                r={3.5}
                fill={colors.accent}
              />
            ))}
          <Circle
            cx={x}
            cy={y}
            r={6}
            fill={colors.card}
            stroke={colors.accent}
            strokeWidth={3}
          />
        </Svg>
        {gridLines.map((grid) => (
          <Text
            key={grid.value}
            {...label}
            style={[
              styles.tick,
              { top: grid.y - LABEL_SIZE * 0.6, width: frame.left - MARGIN },
            ]}
          >
            {formatNumber(grid.value)}
          </Text>
        ))}
        <View style={[styles.dates, { marginLeft: frame.left }]}>
          <Text {...label}>{from}</Text>
          <Text {...label}>{to}</Text>
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  tick: { position: "absolute", textAlign: "right" },
  dates: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginRight: MARGIN,
  },
});
