import type { ReactElement } from "react";

import { FONTS, GAP, RADIUS, TOUCH_SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { textSize } from "@/lib/text-size";

import type { DateInputProps } from "./date-input-props";

export const DateInput = ({
  label,
  date,
  latest,
  onChange,
}: DateInputProps): ReactElement => {
  const { colors, dark } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={date}
      max={latest}
      onChange={(event) => onChange(event.target.value)}
      style={{
        minHeight: TOUCH_SIZE,
        padding: `0 ${GAP}px`,
        border: 0,
        borderRadius: RADIUS,
        background: colors.accentSoft,
        color: colors.accent,
        colorScheme: dark ? "dark" : "light",
        font: `${textSize(15, 1.5)}px ${FONTS.bold}`,
      }}
    />
  );
};
