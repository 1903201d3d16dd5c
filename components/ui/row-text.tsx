import { View, type ViewProps } from "react-native";

import { AppText } from "./app-text";

interface RowTextProps extends Pick<ViewProps, "accessible"> {
  title: string;
  subtitle: string | null | undefined;
  titleVariant?: "subheading" | "strong" | "bodyStrong";
  titleLang?: string;
  subtitleLang?: string;
  maxSubtitleLines?: number;
}

/** A title above a muted subtitle, in the width that the rest of a row leaves. */
export function RowText({
  title,
  subtitle,
  titleVariant = "strong",
  titleLang,
  subtitleLang,
  maxSubtitleLines,
  accessible,
}: RowTextProps) {
  return (
    <View accessible={accessible} className="flex-1">
      <AppText variant={titleVariant} accessibilityLanguage={titleLang}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="muted" numberOfLines={maxSubtitleLines} accessibilityLanguage={subtitleLang}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
