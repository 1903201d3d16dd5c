import { memo, useContext } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { ColorSchemeContext } from "@/hooks/use-colors";
import { palettes, type Hue } from "@/theme.config";

import pictures from "./pictures.gen.json";
import { TintedView } from "./tinted-view";

/**
 * A bundled Fluent Emoji Flat drawing. `npm run generate:pictures` bundles each name that is a literal value of
 * `picture`, in the app's source or the server's YAML, or of the first prop of a Picture or PictureTile.
 */
export type PictureName = keyof typeof pictures;

/** These drawings are nearly black, so the dark color scheme draws them on a light disc. */
const DARK_PICTURES: string[] = [
  "black-circle",
  "busts-in-silhouette",
  "chess-pawn",
  "currency-exchange",
  "electric-plug",
  "footprints",
  "graduation-cap",
  "grapes",
  "movie-camera",
  "musical-note",
  "musical-notes",
  "notebook",
  "speaking-head",
];

/** False for a name from a newer server. */
export function isPictureName(name: string | null | undefined): name is PictureName {
  return typeof name === "string" && Object.hasOwn(pictures, name);
}

/** A decorative drawing. It renders nothing when `name` is not bundled. */
export const Picture = memo(function Picture({ name, size }: { name: string; size: number }) {
  const hasDisc = useContext(ColorSchemeContext) === "dark" && DARK_PICTURES.includes(name);
  if (!isPictureName(name)) return null;
  const xml = hasDisc
    ? `<svg viewBox="-6 -6 44 44"><circle cx="16" cy="16" r="22" fill="${palettes.light.border}"/>${pictures[name]}</svg>`
    : `<svg viewBox="0 0 32 32">${pictures[name]}</svg>`;
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
});

/** A drawing on a square tint of `hue`. */
export function PictureTile({ name, hue = "primary", size = 48 }: { name: string; hue?: Hue; size?: number }) {
  return (
    <TintedView
      hue={hue}
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Picture name={name} size={Math.round(size * 0.66)} />
    </TintedView>
  );
}
