import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { Button } from "@/components/ui/button";
import { ListCardSegment } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { WordRow } from "@/components/words/word-row";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";
import { getCollection, type CollectionSummary } from "@/lib/words/collection-queries";
import type { Word } from "@/lib/words/word";
import { listWords } from "@/lib/words/word-queries";
import type { ScreenProps } from "@/navigation/routes";

import { CollectionActions } from "./collection-actions";
import { CollectionHeading } from "./collection-heading";
import { CollectionMenu } from "./collection-menu";
import { useCollectionNavigation } from "./use-collection-navigation";

/** The screen loads only this many words when it opens, whatever the size of the collection. */
const INITIAL_WORD_LIMIT = 20;

export function CollectionDetailScreen({ navigation, route }: ScreenProps<"CollectionDetail">) {
  const { t } = useTranslation();
  const { collectionId } = route.params;
  const now = useCurrentTime();
  const [wordLimit, setWordLimit] = useState(INITIAL_WORD_LIMIT);
  const detailQuery = useDatabaseQuery(["collectionDetail", collectionId, wordLimit, now], async (database, scope) => ({
    collection: await getCollection(database, scope, collectionId),
    words: await listWords(database, collectionId, { offset: 0, limit: wordLimit }),
  }));
  const detail = detailQuery.data;

  return (
    <ScreenContainer
      header={<ScreenHeader trailing={detail?.collection && <CollectionMenu collection={detail.collection} />} />}
      isScrollable={!detail?.words.length}
    >
      <QueryContent query={detailQuery} skeletonHeights={[64, 52, 44, 390]}>
        {({ collection, words }) => {
          if (!collection) {
            return (
              <EmptyState title={t("collections.missingTitle")}>
                <Button
                  label={t("home.browseCollections")}
                  onPress={() => navigation.popTo("Tabs", { screen: "Collections" })}
                />
              </EmptyState>
            );
          }
          if (words.length === 0) return <EmptyCollection collection={collection} />;
          return <WordList collection={collection} words={words} onLoadMore={() => setWordLimit(words.length * 2)} />;
        }}
      </QueryContent>
    </ScreenContainer>
  );
}

function EmptyCollection({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const { openWordEditor, openImport } = useCollectionNavigation(collection.id);
  return (
    <>
      <CollectionHeading collection={collection} />
      <EmptyState title={t("collections.emptyTitle")} message={t("collections.emptyMessage")}>
        <Button label={t("collections.addWord")} icon="add" onPress={openWordEditor} />
        <Button label={t("collections.import")} icon="document-text-outline" variant="tinted" onPress={openImport} />
      </EmptyState>
    </>
  );
}

interface WordListProps {
  collection: CollectionSummary;
  /** The words that are loaded so far. */
  words: Word[];
  onLoadMore: () => void;
}

function WordList({ collection, words, onLoadMore }: WordListProps) {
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
