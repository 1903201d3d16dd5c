import { sortBy } from "es-toolkit";
import type { TFunction } from "i18next";
import { View } from "react-native";

import { hasBuiltinTranslations, NATIVE_LANGUAGES } from "@/lib/account/native-languages";
import { levelValues, targetLanguageValues, type Level, type TargetLanguage } from "@/lib/api/schema.gen";
import type { Hue } from "@/theme.config";

import { AppText } from "./ui/app-text";
import { TintedView } from "./ui/tinted-view";

// The choices that Onboarding and Settings share, as props of OptionCard.

const targetLanguageHues: Record<TargetLanguage, Hue> = { en: "cyan", es: "warning" };
const levelHues: Record<Level, Hue> = {
  A1: "success",
  A2: "success",
  B1: "cyan",
  B2: "cyan",
  C1: "secondary",
  C2: "secondary",
};

export function listTargetLanguageOptions(t: TFunction) {
  return targetLanguageValues.map((lang) => ({
    value: lang,
    title: t(`languages.${lang}`),
    leading: <CodeTile code={lang} hue={targetLanguageHues[lang]} />,
  }));
}

/** Lists `firstLang`, then the languages with translations, then those whose cards show definitions. */
export function listNativeLanguageOptions(t: TFunction, targetLang: TargetLanguage, firstLang: string) {
  const options = NATIVE_LANGUAGES.map((lang) => {
    const hasTranslations = hasBuiltinTranslations(lang, targetLang);
    return {
      value: lang,
      title: t(`languages.${lang}`),
      subtitle: hasTranslations ? undefined : t(`onboarding.nativeLang.definitions.${targetLang}`),
      leading: <CodeTile code={lang} hue={hasTranslations ? "primary" : "secondary"} size={36} />,
    };
  }).sort((first, second) => first.title.localeCompare(second.title));
  return sortBy(options, [(option) => option.value !== firstLang, (option) => option.subtitle !== undefined]);
}

export function listLevelOptions(t: TFunction) {
  return levelValues.map((level) => ({
    value: level,
    title: t(`onboarding.levels.${level}.name`),
    subtitle: t(`onboarding.levels.${level}.description`),
    leading: <CodeTile code={level} hue={levelHues[level]} />,
  }));
}

function CodeTile({ code, hue, size = 44 }: { code: string; hue: Hue; size?: number }) {
  // The opaque base keeps the text's contrast on the tint of a selected option.
  return (
    <View className="overflow-hidden bg-surface" style={{ width: size, height: size, borderRadius: size * 0.32 }}>
      <TintedView hue={hue} className="flex-1 items-center justify-center">
        <AppText variant="bodyStrong" color={hue} maxFontSizeMultiplier={1.2} className="font-inter-bold uppercase">
          {code}
        </AppText>
      </TintedView>
    </View>
  );
}
