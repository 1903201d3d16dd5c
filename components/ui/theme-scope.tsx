import { mapKeys, mapValues } from "es-toolkit";
import { vars } from "nativewind";
import { useContext, type PropsWithChildren } from "react";
import { View } from "react-native";

import { ColorSchemeContext } from "@/hooks/use-colors";
import { palettes, type ColorScheme } from "@/theme.config";

const colorVariables = mapValues(palettes, (palette) => vars(mapKeys(palette, (_, name) => `--color-${name}`)));

/** Defines the color tokens for its children. Without `colorScheme` it repeats those of the parent scope. */
export function ThemeScope({ colorScheme, children }: PropsWithChildren<{ colorScheme?: ColorScheme }>) {
  const parentColorScheme = useContext(ColorSchemeContext);
  const activeColorScheme = colorScheme ?? parentColorScheme;
  return (
    <ColorSchemeContext value={activeColorScheme}>
      <View className="flex-1" style={colorVariables[activeColorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
