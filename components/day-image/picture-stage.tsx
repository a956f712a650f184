import { type ReactElement, type Ref, useState } from "react";
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { IMAGE_WIDTH } from "@/constants/day-image";
import { GUTTER, RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { Picture } from "@/lib/day-image/layout";
import { toPoints } from "@/lib/day-image/png";

import { PictureView } from "./picture-view";

type PictureStageProps = {
  picture: Picture;
  description: string;
  /** Fills the width and scrolls, where the whole height would be too small to read. */
  scrolls: boolean;
  /** The PNG is still being made. */
  busy: boolean;
  pictureRef: Ref<View>;
};

const BORDER = 1;
const PADDING = 4;
const MIN_HEIGHT = 160;

/** Shows the picture as large as the free space allows. The view that is captured is this same one, unscaled. */
export const PictureStage = ({
  picture,
  description,
  scrolls,
  busy,
  pictureRef,
}: PictureStageProps): ReactElement => {
  const { colors } = useTheme();
  const [space, setSpace] = useState<LayoutRectangle>();
  const ratio = picture.height / IMAGE_WIDTH;
  const { width: across = 0, height: down = 0 } = space ?? {};
  const height = Math.max(MIN_HEIGHT, down - 2 * (PADDING + BORDER));
  const width = Math.min(
    across - 2 * (GUTTER + BORDER),
    scrolls ? Infinity : height / ratio,
  );

  return (
    <ScrollView
      tabIndex={scrolls ? 0 : undefined}
      contentContainerStyle={styles.stage}
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
    >
      {width > 0 && (
        <View
          testID="day-image"
          accessible
          role="img"
          aria-label={description}
          aria-busy={busy}
          style={[
            styles.frame,
            { width, height: width * ratio, borderColor: colors.line },
          ]}
        >
          <View
            style={{ transform: [{ scale: width / toPoints(IMAGE_WIDTH) }] }}
          >
            <PictureView ref={pictureRef} picture={picture} />
          </View>
        </View>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: PADDING,
  },
  frame: {
    boxSizing: "content-box",
    borderWidth: BORDER,
    borderRadius: RADIUS,
    overflow: "hidden",
    // The picture scales about its centre, which is the same in either writing direction.
    alignItems: "center",
    justifyContent: "center",
  },
});
