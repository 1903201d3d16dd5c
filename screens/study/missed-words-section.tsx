import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SpeakButton } from "@/components/speak-button";
import { AppText } from "@/components/ui/app-text";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { getTermUtterance } from "@/lib/study/audio-preloader";
import type { Word } from "@/lib/words/word";

export function MissedWordsSection({ words }: { words: Word[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t("study.summary.missedWords")}>
      <ListCard>
        {words.map((word) => (
          <View key={word.id} className="flex-row items-center gap-3 py-2.5">
            <View className="flex-1">
              <AppText variant="strong" accessibilityLanguage={word.collection.lang}>
                {word.term}
              </AppText>
              <AppText variant="caption" color="muted" accessibilityLanguage={word.translationLang ?? undefined}>
                {word.translation}
              </AppText>
            </View>
            <SpeakButton {...getTermUtterance(word)} />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
