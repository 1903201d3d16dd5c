import { View } from "react-native";

import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";

import { CelebrationCard } from "./celebration-card";
import { Luna } from "./luna/luna";
import type { LunaExpression } from "./luna/luna-face";
import { AppText } from "./ui/app-text";

interface SummaryHeadlineProps {
  title: string;
  titleLang: string;
  message: string;
  expression: LunaExpression;
  isCelebration: boolean;
}

/** The top of a call's or a study session's summary. */
export function SummaryHeadline({ title, titleLang, message, expression, isCelebration }: SummaryHeadlineProps) {
  const isNarrow = useIsNarrowWindow();
  if (isCelebration) return <CelebrationCard title={title} titleLang={titleLang} message={message} />;
  return (
    <View className="flex-row items-center gap-3">
      <Luna size={92} expression={expression} />
      <View className="flex-1">
        <AppText role="heading" variant={isNarrow ? "heading" : "title"} accessibilityLanguage={titleLang}>
          {title}
        </AppText>
        <AppText variant={isNarrow ? "caption" : "body"} color="muted" numberOfLines={4}>
          {message}
        </AppText>
      </View>
    </View>
  );
}
