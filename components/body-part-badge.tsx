import { memo, type ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { BODY_PART_BADGES } from "@/constants/body-parts";
import type { BodyPart } from "@/contract/records";

type BodyPartBadgeProps = { bodyPart: BodyPart; size?: number };

export const BodyPartBadge = memo(
  ({ bodyPart, size = 36 }: BodyPartBadgeProps): ReactElement => {
    const { color, glyph } = BODY_PART_BADGES[bodyPart];
    return (
      <Svg width={size} height={size} viewBox="-4 -4 32 32" aria-hidden>
        <Circle cx={12} cy={12} r={16} fill={color} />
        <Path d={glyph} fill="#ffffff" />
      </Svg>
    );
  },
);
BodyPartBadge.displayName = "BodyPartBadge";
