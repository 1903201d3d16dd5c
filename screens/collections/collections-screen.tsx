import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InitialSyncGate } from "@/components/initial-sync-gate";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { TabHeader } from "@/components/tab-header";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { CollectionTitleSheet } from "@/components/words/collection-title-sheet";
import { useAccount, useUser } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useHasInitialData } from "@/hooks/use-initial-sync-state";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { useToast } from "@/hooks/use-toast";
import type { Level } from "@/lib/api/schema.gen";
import { CALLS_THEME } from "@/lib/words/collection";
import { createCollection } from "@/lib/words/collection-mutations";
import { listCollections, type CollectionSummary } from "@/lib/words/collection-queries";

import { CollectionCatalog } from "./collection-catalog";
import { SearchResults } from "./search-results";

const SKELETON_HEIGHTS = [156, 44, 170, 170];

export function CollectionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const { targetLang, level } = useUser();
  const requireSubscription = useSubscriptionGate();
  const hasInitialData = useHasInitialData();
  const collectionsQuery = useDatabaseQuery(["collections"], listCollections);
  const [isCreating, setIsCreating] = useState(false);
  const [selectedLevel, setSelectedLevel] = useState<Level>();
  const [searchInput, setSearchInput] = useState("");
  const searchText = useDeferredValue(searchInput.trim());

  async function createAndOpenCollection(title: string) {
    const collectionId = await createCollection(database, { lang: targetLang, title });
    navigation.navigate("CollectionDetail", { collectionId });
  }

  const openWordEditor = useOpenWordEditor(collectionsQuery.data);
  const openImport = () => requireSubscription(() => navigation.navigate("Import"), "import");
  const headerButtons = (
    <View className="-ml-2 flex-row gap-1.5">
      <IconButton
        accessibilityLabel={t("importWords.title")}
        icon="document-text-outline"
        iconSize={21}
        isTinted
        className="rounded-control"
        onPress={openImport}
      />
      <IconButton
        accessibilityLabel={t("collections.newCollection")}
        icon="add"
        isTinted
        className="rounded-control"
        onPress={() => setIsCreating(true)}
      />
    </View>
  );
  const header = (
    <>
      <TabHeader title={t("common.collectionsTab")} trailing={headerButtons} />
      <View className="px-4 pb-2">
        <SearchField value={searchInput} onChange={setSearchInput} />
      </View>
    </>
  );

  return (
    <ScreenContainer header={header} isScrollable={!hasInitialData || !collectionsQuery.data}>
      <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS}>
        <QueryContent query={collectionsQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(collections) =>
            searchText ? (
              <SearchResults
                searchText={searchText}
                collections={collections}
                onAddWord={() => openWordEditor(searchText)}
              />
            ) : (
              <CollectionCatalog
                collections={collections}
                level={selectedLevel ?? level}
                onLevelChange={setSelectedLevel}
                onAddWord={() => openWordEditor("")}
                onImport={openImport}
              />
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

/** Returns a function that starts a new word in the first own collection, and creates that collection if needed. */
function useOpenWordEditor(collections: CollectionSummary[] = []) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const { targetLang } = useUser();
  const toast = useToast();
  return useMutation({
    async mutationFn(term: string) {
      const collectionId =
        collections.find(({ isBuiltin, theme }) => !isBuiltin && theme !== CALLS_THEME)?.id ??
        (await createCollection(database, { lang: targetLang, title: t("collections.defaultTitle") }));
      navigation.navigate("WordEditor", { collectionId, term });
    },
    onError: toast.showError,
  }).mutate;
}

function SearchField({ value, onChange }: { value: string; onChange: (value: string) => void }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      accessibilityLabel={t("collections.clearSearch")}
      icon="close-circle"
      iconSize={20}
      color="muted"
      onPress={() => onChange("")}
    />
  );
  return (
    <TextField
      label={t("collections.search")}
      placeholder={t("collections.search")}
      isLabelHidden
      icon="search"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value ? clearButton : null}
    />
  );
}
