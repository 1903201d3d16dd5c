import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListCardSegment } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { WordRow } from "@/components/words/word-row";
import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";
import type { CollectionSummary } from "@/lib/words/collection-queries";
import type { Word } from "@/lib/words/word";

import { CollectionActions } from "./collection-actions";
import { CollectionHeading } from "./collection-heading";

interface WordListProps {
  collection: CollectionSummary;
  /** The words that are loaded so far. */
  words: Word[];
  onLoadMore: () => void;
}

export function WordList({ collection, words, onLoadMore }: WordListProps) {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  return (
    <FlashList
      data={words}
      keyExtractor={(word) => word.id}
      renderItem={({ item, index }) => (
        <ListCardSegment index={index} rowCount={words.length}>
          <WordRow word={item} />
        </ListCardSegment>
      )}
      ListHeaderComponent={
        <View className="gap-3">
          <CollectionHeading collection={collection} />
          <CollectionActions collection={collection} />
          <Section title={t("collections.wordsSection")} />
        </View>
      }
      // The default would scroll a new first word out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={words.length < collection.wordCount ? onLoadMore : undefined}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 }}
    />
  );
}
