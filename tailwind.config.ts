import type { Config } from "tailwindcss";

import { borderRadii, fontFamilies, palettes } from "./theme.config";

const colors = Object.keys(palettes.light).map((name) => [name, `var(--color-${name})`]);
const radii = Object.entries(borderRadii).map(([name, radius]) => [name, `${radius}px`]);

export default {
  content: { relative: true, files: ["./{components,navigation,screens}/**/*.{ts,tsx}", "./dev/**/*.tsx"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { transparent: "transparent", white: "#FFFFFF", ...Object.fromEntries(colors) },
    fontFamily: fontFamilies,
    extend: { borderRadius: Object.fromEntries(radii) },
  },
} satisfies Config;
