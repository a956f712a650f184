import { memo, type ReactElement, type Ref } from "react";
import { Platform, StyleSheet, Text, type TextStyle, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { IMAGE_WIDTH } from "@/constants/day-image";
import { FONTS } from "@/constants/theme";
import type { Picture } from "@/lib/day-image/layout";
import type { TextMark } from "@/lib/day-image/pieces";
import { toPoints } from "@/lib/day-image/png";

type PictureViewProps = { picture: Picture; ref: Ref<View> };

/** Android rounds type up to whole pixels, so the error of a division could add one. */
const ROUNDING_GUARD = Platform.OS === "android" ? 0.01 : 0;

/** A phone clips text to its view, so the view is larger than the line: tall accents and emoji stay whole. */
const placeText = ({
  x,
  y,
  width,
  height,
  size,
  color,
}: TextMark): TextStyle => ({
  left: toPoints(x),
  top: toPoints(y + height / 2 - size),
  width: toPoints(width + size),
  lineHeight: toPoints(2 * size),
  fontSize: toPoints(size - ROUNDING_GUARD),
  color,
});

/** The image itself. It takes nothing from the user's theme, text size or writing direction. */
export const PictureView = memo(
  ({ picture, ref }: PictureViewProps): ReactElement => {
    const size = {
      width: toPoints(IMAGE_WIDTH),
      height: toPoints(picture.height),
    };
    return (
      <View ref={ref} collapsable={false} style={[styles.picture, size]}>
        <Svg {...size} viewBox={`0 0 ${IMAGE_WIDTH} ${picture.height}`}>
          {picture.shapes.map(
            ({ path, x, y, scale, color, opacity }, index) => (
              <Path
                key={index}
                d={path}
                fill={color}
                fillOpacity={opacity}
                transform={[scale, 0, 0, scale, x, y]}
              />
            ),
          )}
        </Svg>
        {picture.texts.map((mark, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            numberOfLines={1}
            ellipsizeMode="clip"
            style={[styles.text, styles[mark.font], placeText(mark)]}
          >
            {mark.text}
          </Text>
        ))}
      </View>
    );
  },
);
PictureView.displayName = "PictureView";

/** Left to itself, a browser draws the scripts that Rubik lacks with serifs. */
const family = (name: string): TextStyle => ({
  fontFamily: Platform.OS === "web" ? `${name}, sans-serif` : name,
});

const styles = StyleSheet.create({
  picture: {
    overflow: "hidden",
    ...Platform.select({ native: { direction: "ltr" } }),
  },
  text: { position: "absolute", textAlign: "left", includeFontPadding: false },
  regular: family(FONTS.regular),
  bold: family(FONTS.bold),
  heavy: family(FONTS.heavy),
});
