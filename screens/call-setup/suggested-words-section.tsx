import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryContent } from "@/components/query-content";
import { AppText } from "@/components/ui/app-text";
import { Section } from "@/components/ui/section";
import { isDue } from "@/lib/review/schedule-review";
import type { Word } from "@/lib/words/word";

export function SuggestedWordsSection({ query }: { query: UseQueryResult<Word[]> }) {
  const { t } = useTranslation();
  const dueWords = query.data?.filter((word) => isDue(word.state, query.dataUpdatedAt)) ?? [];
  const areAllDue = dueWords.length > 0 && dueWords.length === query.data?.length;
  return (
    <Section title={t(areAllDue ? "call.setup.dueWords" : "call.setup.words")}>
      <QueryContent query={query} skeletonHeights={[36, 36]}>
        {(words) => (
          <View className="flex-row flex-wrap gap-2">
            {words.length === 0 && <AppText color="muted">{t("call.setup.noWords")}</AppText>}
            {words.map((word) => (
              <SuggestedWord key={word.id} word={word} />
            ))}
          </View>
        )}
      </QueryContent>
    </Section>
  );
}

function SuggestedWord({ word }: { word: Word }) {
  return (
    <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5 rounded-card border border-border bg-surface px-3.5 py-1.5">
      <AppText variant="bodyStrong" accessibilityLanguage={word.collection.lang} className="shrink">
        {word.term}
      </AppText>
      <AppText variant="caption" color="muted" className="shrink">
        {word.translation}
      </AppText>
    </View>
  );
}
