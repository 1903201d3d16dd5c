import type { Ref } from "react";
import { Text, type TextProps } from "react-native";

import { useColors } from "@/hooks/use-colors";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { ColorName } from "@/theme.config";

// Large variants scale less, as the system's own titles do, so that one word still fits on a line.
const variants = {
  display: { className: "font-inter-extrabold text-[40px] leading-[46px] tracking-[-1px]", maxScale: 1.2 },
  title: { className: "font-inter-extrabold text-[30px] leading-[36px] tracking-[-0.6px]", maxScale: 1.4 },
  heading: { className: "font-inter-bold text-[24px] leading-[30px] tracking-[-0.3px]", maxScale: 1.6 },
  subheading: { className: "font-inter-bold text-[20px] leading-[26px] tracking-[-0.2px]", maxScale: 1.8 },
  strong: { className: "font-inter-bold text-[16px] leading-[22px]", maxScale: 2 },
  body: { className: "font-inter text-[15px] leading-[22px]", maxScale: 2 },
  bodyStrong: { className: "font-inter-semibold text-[15px] leading-[22px]", maxScale: 2 },
  caption: { className: "font-inter text-[13px] leading-[18px]", maxScale: 2 },
  captionStrong: { className: "font-inter-semibold text-[13px] leading-[18px]", maxScale: 2 },
  label: { className: "font-inter-bold text-[12px] uppercase leading-[16px] tracking-[0.8px]", maxScale: 2 },
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  ref?: Ref<Text>;
}

export function AppText({ variant = "body", color = "foreground", className, style, ...textProps }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={variants[variant].maxScale}
      className={mergeClasses(variants[variant].className, className)}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
