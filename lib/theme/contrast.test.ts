import { palettes, type ColorName, type Hue } from "@/theme.config";

const MIN_TEXT_CONTRAST = 4.5;
const hues: Hue[] = ["primary", "secondary", "success", "warning", "error", "cyan", "pink"];

/** Each case is a text color, then its background layers from the bottom up. */
const cases: [ColorName, ColorName[]][] = [
  ["on-fill", ["primary-fill"]],
  ["on-fill", ["error-fill"]],
  ...(["background", "surface"] as const).flatMap((base): [ColorName, ColorName[]][] => [
    ["foreground", [base, "neutral-fill"]],
    ["muted", [base, "neutral-fill"]],
    ...hues.map((hue): [ColorName, ColorName[]] => [hue, [base, `${hue}-tint`]]),
    ...hues.map((hue): [ColorName, ColorName[]] => ["muted", [base, `${hue}-tint`]]),
  ]),
];

function parseChannel(hexColor: string, channelIndex: number): number {
  return parseInt(hexColor.padEnd(9, "F").slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16) / 255;
}

/** Returns the WCAG relative luminance of the composited layers. */
function getLuminance(layers: string[]): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const value = layers.reduce(
      (below, layer) => below + (parseChannel(layer, channelIndex) - below) * parseChannel(layer, 3),
      0,
    );
    return luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe.each(["light", "dark"] as const)("%s palette", (colorScheme) => {
  const palette = palettes[colorScheme];

  test.each(cases)("%s text on %j has a contrast of at least 4.5", (textColor, backgroundLayers) => {
    const luminances = [
      getLuminance([palette[textColor]]),
      getLuminance(backgroundLayers.map((name) => palette[name])),
    ];

    expect((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
