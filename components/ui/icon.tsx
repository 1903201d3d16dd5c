import Ionicons from "@expo/vector-icons/Ionicons";

import { useColors } from "@/hooks/use-colors";
import type { ColorName } from "@/theme.config";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
