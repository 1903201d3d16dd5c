import { union } from "es-toolkit";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Picture } from "@/components/ui/picture";
import { TintedView } from "@/components/ui/tinted-view";
import { WordList } from "@/components/words/word-list";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { listTrickyWordIds, MIN_TRICKY_LAPSE_COUNT } from "@/lib/review/tricky-words";
import type { Word } from "@/lib/words/word";
import { getWords } from "@/lib/words/word-queries";
import type { ScreenProps } from "@/navigation/routes";

const MAX_PRACTICE_WORD_COUNT = 20;

export function TrickyWordsScreen({ navigation, route }: ScreenProps<"TrickyWords">) {
  const { t } = useTranslation();
  // A word that stops being tricky stays listed until the screen closes, so that its open sheet can offer Undo.
  const listedIdsRef = useRef<string[]>([]);
  const query = useDatabaseQuery(["trickyWords", route.key], async (database, scope) => {
    const trickyIds = await listTrickyWordIds(database, scope);
    listedIdsRef.current = union(listedIdsRef.current, trickyIds);
    return { trickyIds, words: await getWords(database, listedIdsRef.current) };
  });
  const wordIds = query.data?.trickyIds.slice(0, MAX_PRACTICE_WORD_COUNT) ?? [];

  const footer = wordIds.length > 0 && (
    <Button
      label={t("study.tricky.practice", { count: wordIds.length })}
      icon="bulb"
      onPress={() => navigation.navigate("Study", { wordIds })}
    />
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t("study.tricky.title")} />}
      footer={footer}
      isScrollable={!query.data?.words.length}
    >
      <QueryContent query={query} skeletonHeights={[44, 260]}>
        {({ words }) => <TrickyWordList words={words} />}
      </QueryContent>
      {footer && <View className="h-px bg-border" />}
    </ScreenContainer>
  );
}

function TrickyWordList({ words }: { words: Word[] }) {
  const { t } = useTranslation();
  const lapseCount = MIN_TRICKY_LAPSE_COUNT;
  if (words.length === 0) {
    const message = t("study.tricky.emptyMessage", { lapseCount });
    return <EmptyState expression="happy" title={t("study.tricky.emptyTitle")} message={message} />;
  }
  const description = (
    <TintedView hue="secondary" className="mb-3 flex-row items-center gap-3 rounded-card border p-4">
      <Picture name="puzzle-piece" size={44} />
      <AppText className="flex-1">{t("study.tricky.description", { lapseCount })}</AppText>
    </TintedView>
  );
  return <WordList words={words} header={description} />;
}
