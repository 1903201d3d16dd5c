import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { WordList } from "@/components/words/word-list";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { getCollection, type CollectionSummary } from "@/lib/words/collection-queries";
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
          return (
            <WordList
              words={words}
              header={<ListHeader collection={collection} />}
              onEndReached={words.length < collection.wordCount ? () => setWordLimit(words.length * 2) : undefined}
            />
          );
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

function ListHeader({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <CollectionHeading collection={collection} />
      <CollectionActions collection={collection} />
      <Section title={t("collections.wordsSection")} />
    </View>
  );
}
