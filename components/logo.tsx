import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { LOGO } from "@/constants/logo";

type LogoProps = { size: number; color: string };

export const Logo = ({ size, color }: LogoProps): ReactElement => (
  <Svg width={size} height={size} viewBox={LOGO.viewBox} aria-hidden>
    <Path d={LOGO.path} fill={color} />
  </Svg>
);
