import { createContext, use } from "react";

import { type Palette, PALETTES } from "@/constants/theme";

export type Theme = { dark: boolean; colors: Palette };

export const THEMES: Record<"light" | "dark", Theme> = {
  light: { dark: false, colors: PALETTES.light },
  dark: { dark: true, colors: PALETTES.dark },
};

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);
