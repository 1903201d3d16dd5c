import { mergeClasses } from "@/lib/theme/merge-classes";
import type { ColorName } from "@/theme.config";

import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  iconSize?: number;
  isTinted?: boolean;
  color?: ColorName;
}

export function IconButton({
  icon,
  iconSize = 24,
  isTinted = false,
  color = isTinted ? "primary" : "foreground",
  className,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      className={mergeClasses("items-center justify-center rounded-full", isTinted && "bg-primary-tint", className)}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
