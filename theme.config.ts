// The design tokens. Tailwind classes and useColors() both read them from here.

const lightColors = {
  background: "#FFFFFF",
  surface: "#F8F8FC",
  foreground: "#0F0F14",
  muted: "#5B6270",
  border: "#E5E7EB",
  "input-border": "#868C98",
  "primary-fill": "#4F46E5",
  "error-fill": "#DC2626",
  "neutral-fill": "#0F0F140F",
  "on-fill": "#FFFFFF",
  "on-white": "#4F46E5",
  scrim: "#0F0F1499",
  primary: "#4F46E5",
  secondary: "#6D28D9",
  success: "#047857",
  warning: "#A84D08",
  error: "#B91C1C",
  cyan: "#0E7490",
  pink: "#BE185D",
};

const darkColors: typeof lightColors = {
  ...lightColors,
  background: "#0F0F14",
  surface: "#1A1A24",
  foreground: "#F0F0FF",
  muted: "#9CA3AF",
  border: "#2D2D3D",
  "input-border": "#6B6B80",
  "primary-fill": "#5B5EEE",
  "neutral-fill": "#FFFFFF1A",
  scrim: "#000000B3",
  primary: "#818CF8",
  secondary: "#A78BFA",
  success: "#34D399",
  warning: "#FBBF24",
  error: "#F87171",
  cyan: "#22D3EE",
  pink: "#F472B6",
};

const vividColors = {
  primary: "#6366F1",
  secondary: "#8B5CF6",
  success: "#10B981",
  warning: "#F59E0B",
  error: "#EF4444",
  cyan: "#06B6D4",
  pink: "#EC4899",
};

/** A hue has four colors: `pink` for text, `pink-vivid` for shapes, `pink-tint` for fills, `pink-outline` for borders. */
export type Hue = keyof typeof vividColors;
type HueColorName = `${Hue}-${"vivid" | "tint" | "outline"}`;
export type ColorName = keyof typeof lightColors | HueColorName;
export type ColorScheme = "light" | "dark";

function addOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}

function createHueColors(tintOpacity: number) {
  const entries = Object.entries(vividColors).flatMap(([hue, color]) => [
    [`${hue}-vivid`, color],
    [`${hue}-tint`, addOpacity(color, tintOpacity)],
    [`${hue}-outline`, addOpacity(color, 0.32)],
  ]);
  return Object.fromEntries(entries) as Record<HueColorName, string>;
}

export const palettes: Record<ColorScheme, Record<ColorName, string>> = {
  light: { ...lightColors, ...createHueColors(0.11) },
  dark: { ...darkColors, ...createHueColors(0.16) },
};

export const gradients = {
  hero: { colors: ["#4F46E5", "#7C3AED"], locations: [0, 1], end: { x: 1, y: 1 } },
  night: { colors: ["#271F63", "#0F0F14"], locations: [0, 0.62], end: { x: 0, y: 1 } },
  cover: { colors: ["#0E7490", "#4F46E5", "#7C3AED"], locations: [0, 0.55, 1], end: { x: 0.8, y: 1 } },
  orb: { colors: ["#22D3EE", "#6366F1", "#C026D3"], locations: [0.08, 0.5, 0.92], end: { x: 1, y: 1 } },
} as const;

/** On a phone each weight is its own font family. */
export const fontFamilies = {
  inter: "Inter_400Regular",
  "inter-semibold": "Inter_600SemiBold",
  "inter-bold": "Inter_700Bold",
  "inter-extrabold": "Inter_800ExtraBold",
};

export const borderRadii = { control: 14, option: 16, card: 20, sheet: 24 };

export const TRANSITION_DURATION_MS = 280;
