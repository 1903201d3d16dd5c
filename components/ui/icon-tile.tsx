import type { Hue } from "@/theme.config";

import { Icon, type IconName } from "./icon";
import { TintedView } from "./tinted-view";

interface IconTileProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
}

export function IconTile({ icon, hue = "primary", size = 44 }: IconTileProps) {
  return (
    <TintedView
      hue={hue}
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Icon name={icon} size={size / 2} color={hue} />
    </TintedView>
  );
}
