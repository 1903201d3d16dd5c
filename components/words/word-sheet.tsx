import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SpeakButton } from "@/components/speak-button";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import type { Word } from "@/lib/words/word";

export function WordSheet({ word, onClose }: { word: Word; onClose: () => void }) {
  const { t } = useTranslation();
  const { lang } = word.collection;
  // Without a translation in the native language, `translation` already holds the definition.
  const fieldNames = (["example", "definition"] as const).filter(
    (name) => word[name] && word[name] !== word.translation,
  );

  return (
    <Sheet title={word.term} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <SpeakButton text={word.term} lang={lang} />
        <AppText variant="strong" className="flex-1">
          {word.translation}
        </AppText>
        {word.level && <Badge label={word.level} />}
      </View>
      {fieldNames.map((name) => (
        <Section key={name} title={t(`wordEditor.${name}`)}>
          <Card>
            <AppText accessibilityLanguage={lang}>{word[name]}</AppText>
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
