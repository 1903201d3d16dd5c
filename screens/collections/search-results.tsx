import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { QueryContent } from "@/components/query-content";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { WordRow } from "@/components/words/word-row";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";
import { normalizeSearchText } from "@/lib/words/normalize-text";
import { searchWords } from "@/lib/words/word-queries";

import { CollectionList } from "./collection-list";

export function SearchResults({ searchText, collections }: { searchText: string; collections: CollectionSummary[] }) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const wordsQuery = useDatabaseQuery(["searchWords", searchText], (database, scope) =>
    searchWords(database, scope.targetLang, searchText),
  );
  const matchingCollections = collections.filter((collection) =>
    normalizeSearchText(getCollectionTitle(collection, interfaceLang)).includes(normalizeSearchText(searchText)),
  );
  const resultCount = matchingCollections.length + (wordsQuery.data?.length ?? 0);
  useAnnouncement(wordsQuery.data && t("collections.resultCount", { count: resultCount }));

  if (wordsQuery.data && resultCount === 0) {
    return <EmptyState title={t("collections.noResultsTitle")} message={t("collections.noResultsMessage")} />;
  }
  return (
    <>
      <CollectionList title={t("common.collectionsTab")} collections={matchingCollections} />
      <QueryContent query={wordsQuery} skeletonHeights={[195]}>
        {(words) =>
          words.length > 0 && (
            <Section title={t("collections.wordsSection")}>
              <ListCard>
                {words.map((word) => (
                  <WordRow
                    key={word.id}
                    word={word}
                    collectionTitle={getCollectionTitle(word.collection, interfaceLang)}
                  />
                ))}
              </ListCard>
            </Section>
          )
        }
      </QueryContent>
    </>
  );
}
