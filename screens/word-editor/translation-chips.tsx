import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Touchable } from "@/components/ui/touchable";
import { useServices } from "@/hooks/use-services";

interface TranslationChipsProps {
  translations: string[];
  onSelect: (translation: string) => void;
}

export function TranslationChips({ translations, onSelect }: TranslationChipsProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  if (translations.length === 0) return null;
  return (
    <View className="-mb-1.5 flex-row flex-wrap items-center gap-x-2">
      <AppText variant="caption" color="muted" className="-mb-1 mt-1 w-full">
        {t("wordEditor.otherTranslations")}
      </AppText>
      {translations.map((translation) => (
        <Touchable
          key={translation}
          accessibilityLabel={t("wordEditor.useTranslation", { translation })}
          onPress={() => {
            haptics.play("light");
            onSelect(translation);
          }}
          className="max-w-full justify-center"
        >
          <Badge label={translation} />
        </Touchable>
      ))}
    </View>
  );
}
