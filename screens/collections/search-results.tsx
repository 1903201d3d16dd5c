import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { ListCardSegment } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { WordRow } from "@/components/words/word-row";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";
import { normalizeSearchText } from "@/lib/words/normalize-text";
import { searchWords } from "@/lib/words/word-queries";

import { CollectionRow } from "./collection-row";
import { VirtualizedColumn } from "./virtualized-column";

interface SearchResultsProps {
  searchText: string;
  collections: CollectionSummary[];
  onAddWord: () => void;
}

export function SearchResults({ searchText, collections, onAddWord }: SearchResultsProps) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const wordsQuery = useDatabaseQuery(["searchWords", searchText], (database, scope) =>
    searchWords(database, scope.targetLang, searchText),
  );
  const matchingCollections = collections.filter((collection) =>
    normalizeSearchText(getCollectionTitle(collection, interfaceLang)).includes(normalizeSearchText(searchText)),
  );
  const words = wordsQuery.data ?? [];
  const resultCount = matchingCollections.length + words.length;
  useAnnouncement(wordsQuery.data && t("collections.resultCount", { count: resultCount }));

  return (
    <VirtualizedColumn>
      {matchingCollections.length > 0 && <Section title={t("common.collectionsTab")} />}
      {matchingCollections.map((collection, index) => (
        <CollectionRow
          key={collection.id}
          collection={collection}
          index={index}
          rowCount={matchingCollections.length}
        />
      ))}
      {matchingCollections.length > 0 && <View className="h-3" />}
      <QueryContent query={wordsQuery} skeletonHeights={[195]}>
        {() => words.length > 0 && <Section title={t("collections.wordsSection")} />}
      </QueryContent>
      {words.map((word, index) => (
        <ListCardSegment key={word.id} index={index} rowCount={words.length}>
          <WordRow word={word} collectionTitle={getCollectionTitle(word.collection, interfaceLang)} />
        </ListCardSegment>
      ))}
      {wordsQuery.data && resultCount === 0 && (
        <EmptyState title={t("collections.noResultsTitle")} message={t("collections.noResultsMessage")}>
          <Button label={t("collections.addSearchedWord")} icon="add" variant="tinted" onPress={onAddWord} />
        </EmptyState>
      )}
    </VirtualizedColumn>
  );
}
