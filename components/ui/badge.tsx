import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Hue } from "@/theme.config";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Picture, type PictureName } from "./picture";
import { TintedView } from "./tinted-view";

interface BadgeProps {
  label: string;
  hue?: Hue;
  icon?: IconName;
  picture?: PictureName;
  className?: string;
}

export function Badge({ label, hue = "primary", icon, picture, className }: BadgeProps) {
  return (
    <TintedView
      hue={hue}
      className={mergeClasses("shrink flex-row items-center gap-1.5 rounded-full border px-3 py-1.5", className)}
    >
      {icon && <Icon name={icon} size={16} color={hue} />}
      {picture && <Picture name={picture} size={18} />}
      <AppText variant="captionStrong" color={hue} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </TintedView>
  );
}
