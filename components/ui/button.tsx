import { ActivityIndicator } from "react-native";

import { useColors } from "@/hooks/use-colors";
import { mergeClasses } from "@/lib/theme/merge-classes";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

const variants = {
  primary: { className: "bg-primary-fill", color: "on-fill" },
  tinted: { className: "bg-primary-tint", color: "primary" },
  neutral: { className: "bg-neutral-fill", color: "foreground" },
  outlined: { className: "border border-border bg-surface", color: "foreground" },
  white: { className: "bg-white", color: "on-white" },
  translucent: { className: "bg-white/10", color: "on-fill" },
  success: { className: "bg-success", color: "background" },
  destructive: { className: "bg-error-fill", color: "on-fill" },
  plain: { className: "px-2", color: "primary" },
} as const;

const sizes = {
  regular: { className: "min-h-[52px] gap-2 px-4", textVariant: "strong", iconSize: 20 },
  compact: { className: "gap-1.5 px-3", textVariant: "captionStrong", iconSize: 17 },
} as const;

interface ButtonProps extends Pick<TouchableProps, "ref"> {
  label: string;
  onPress: () => void;
  /** Replaces `label` for assistive technology. It must start with `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  className,
  ref,
}: ButtonProps) {
  const colors = useColors();
  const { color } = variants[variant];
  return (
    <Touchable
      ref={ref}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        "flex-row items-center justify-center rounded-control py-2",
        sizes[size].className,
        variants[variant].className,
        isLoading && "opacity-100",
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={sizes[size].iconSize} color={color} />}
      <AppText variant={sizes[size].textVariant} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
