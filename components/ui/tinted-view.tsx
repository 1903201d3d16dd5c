import { View, type ViewProps } from "react-native";

import { useColors } from "@/hooks/use-colors";
import type { Hue } from "@/theme.config";

/** A view filled with the tint of `hue`. The `border` class adds its outline. */
export function TintedView({ hue, style, ...viewProps }: ViewProps & { hue: Hue }) {
  const colors = useColors();
  const tintStyle = { backgroundColor: colors[`${hue}-tint`], borderColor: colors[`${hue}-outline`] };
  return <View style={[tintStyle, style]} {...viewProps} />;
}
