import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "./ui/app-text";

/** In a narrower window, a title below an overline is smaller, so that the header keeps its height. */
const MIN_LARGE_TITLE_WIDTH = 360;

interface TabHeaderProps {
  title: string;
  titleLang?: string;
  overline?: string;
  trailing?: ReactNode;
}

/** The large title of a tab screen. */
export function TabHeader({ title, titleLang, overline, trailing }: TabHeaderProps) {
  const isNarrow = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH;
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2">
      <View className="flex-1">
        {overline ? (
          <AppText variant="label" color="muted">
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant={isNarrow && overline ? "heading" : "title"} accessibilityLanguage={titleLang}>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
