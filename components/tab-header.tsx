import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";

import { AppText } from "./ui/app-text";

interface TabHeaderProps {
  title: string;
  titleLang?: string;
  overline?: string;
  trailing?: ReactNode;
}

/** The large title of a tab screen. */
export function TabHeader({ title, titleLang, overline, trailing }: TabHeaderProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2">
      <View className="flex-1">
        {overline ? (
          <AppText variant="label" color="muted" maxFontSizeMultiplier={1.4}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={isNarrow && overline ? "heading" : "title"}
          // The header does not scroll, so a greeting stays on one line.
          maxFontSizeMultiplier={overline ? 1.1 : 1.4}
          accessibilityLanguage={titleLang}
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
