import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import type { CallTurn, TargetLanguage } from "@/lib/api/schema.gen";

export function EarlierTutorLine({ turn: { text, translation }, lang }: { turn: CallTurn; lang: TargetLanguage }) {
  const { t } = useTranslation();
  const [isTranslated, setIsTranslated] = useState(false);
  return (
    <View className="flex-row items-center">
      <View className="shrink">
        <AppText color="muted" accessibilityLanguage={lang} accessibilityLabel={t("call.tutorLine", { text })}>
          {text}
        </AppText>
        {isTranslated && <AppText variant="caption">{translation}</AppText>}
      </View>
      {translation !== null && (
        <IconButton
          accessibilityLabel={t("call.translateLine", { text })}
          aria-expanded={isTranslated}
          icon="language"
          iconSize={17}
          color={isTranslated ? "primary" : "muted"}
          className="-mr-3"
          onPress={() => setIsTranslated(!isTranslated)}
        />
      )}
    </View>
  );
}
