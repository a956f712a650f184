import { memo, type ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import {
  BADGE_FIGURE_OPACITY,
  BADGE_INK,
  BODY_PART_BADGES,
} from "@/constants/body-parts";
import type { BodyPart } from "@/contract/records";

type BodyPartBadgeProps = { bodyPart: BodyPart; size?: number };

export const BodyPartBadge = memo(
  ({ bodyPart, size = 36 }: BodyPartBadgeProps): ReactElement => {
    const { color, figure, focus } = BODY_PART_BADGES[bodyPart];
    return (
      <Svg width={size} height={size} viewBox="-4 -4 32 32" aria-hidden>
        <Circle cx={12} cy={12} r={16} fill={color} />
        <Path d={figure} fill={BADGE_INK} fillOpacity={BADGE_FIGURE_OPACITY} />
        <Path d={focus} fill={BADGE_INK} />
      </Svg>
    );
  },
);
BodyPartBadge.displayName = "BodyPartBadge";
