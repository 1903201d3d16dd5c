import { createContext, useContext } from "react";

import { palettes, type ColorScheme } from "@/theme.config";

export const ColorSchemeContext = createContext<ColorScheme>("light");

/** Returns the color values of the nearest ThemeScope, for props that take no className. */
export function useColors() {
  return palettes[useContext(ColorSchemeContext)];
}
