import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { InitialSyncGate } from "@/components/initial-sync-gate";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { TabHeader } from "@/components/tab-header";
import { IconButton } from "@/components/ui/icon-button";
import { CollectionTitleSheet } from "@/components/words/collection-title-sheet";
import { useAccount, useUser } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";
import { createCollection } from "@/lib/words/collection-mutations";
import { listCollections } from "@/lib/words/collection-queries";

import { CollectionSections } from "./collection-sections";
import { SearchField } from "./search-field";
import { SearchResults } from "./search-results";

const SKELETON_HEIGHTS = [78, 390];

export function CollectionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const { targetLang } = useUser();
  const refreshControl = useSyncRefreshControl();
  const collectionsQuery = useDatabaseQuery(["collections"], listCollections);
  const [isCreating, setIsCreating] = useState(false);
  const [searchInput, setSearchInput] = useState("");
  const searchText = useDeferredValue(searchInput.trim());

  async function createAndOpenCollection(title: string) {
    const collectionId = await createCollection(database, { lang: targetLang, title });
    navigation.navigate("CollectionDetail", { collectionId });
  }

  const createButton = (
    <IconButton
      accessibilityLabel={t("collections.newCollection")}
      icon="add"
      isTinted
      className="rounded-control"
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <ScreenContainer
      header={<TabHeader title={t("common.collectionsTab")} trailing={createButton} />}
      refreshControl={refreshControl}
    >
      <SearchField value={searchInput} onChange={setSearchInput} />
      <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS}>
        <QueryContent query={collectionsQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(collections) =>
            searchText ? (
              <SearchResults searchText={searchText} collections={collections} />
            ) : (
              <CollectionSections collections={collections} onCreate={() => setIsCreating(true)} />
            )
          }
        </QueryContent>
      </InitialSyncGate>
      {isCreating && (
        <CollectionTitleSheet
          heading={t("collections.newCollection")}
          submitLabel={t("collections.create")}
          onSubmit={createAndOpenCollection}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ScreenContainer>
  );
}
