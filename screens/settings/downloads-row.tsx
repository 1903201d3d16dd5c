import { useNavigation } from "@react-navigation/native";
import { compact, sumBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { CollectionTile } from "@/components/collection-tile";
import { formatDownloadProgress } from "@/components/download/download-appearance";
import { useDownload, useDownloadRemoval } from "@/components/download/use-download";
import { EmptyState } from "@/components/empty-state";
import { QueryContent } from "@/components/query-content";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ListCard } from "@/components/ui/list-card";
import { RowText } from "@/components/ui/row-text";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { formatByteCount } from "@/lib/downloads/download";
import { getCollectionTitle, type Collection } from "@/lib/words/collection";
import { getCollection } from "@/lib/words/collection-queries";

import { SettingsRow } from "./settings-row";

export function DownloadsRow() {
  const { t } = useTranslation();
  const downloadsById = useStore(useAccount().downloads.state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const collectionIds = Object.keys(downloadsById);
  const totalByteCount = sumBy(Object.values(downloadsById), (download) => download.byteCount);
  return (
    <>
      <SettingsRow
        icon="cloud-download"
        hue="cyan"
        title={t("downloads.title")}
        value={collectionIds.length > 0 ? formatByteCount(t, totalByteCount) : t("downloads.none")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DownloadsSheet collectionIds={collectionIds} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function DownloadsSheet({ collectionIds, onClose }: { collectionIds: string[]; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openCollections() {
    onClose();
    navigation.navigate("Tabs", { screen: "Collections" });
  }

  return (
    <Sheet title={t("downloads.title")} onClose={onClose}>
      {collectionIds.length > 0 ? (
        <DownloadList collectionIds={collectionIds} />
      ) : (
        <EmptyState title={t("downloads.emptyTitle")} message={t("downloads.emptyMessage")}>
          <Button label={t("downloads.browseCollections")} onPress={openCollections} />
        </EmptyState>
      )}
    </Sheet>
  );
}

function DownloadList({ collectionIds }: { collectionIds: string[] }) {
  const { t } = useTranslation();
  const removal = useDownloadRemoval();
  const query = useDatabaseQuery(["downloadedCollections", collectionIds], async (database, scope) =>
    compact(await Promise.all(collectionIds.map((collectionId) => getCollection(database, scope, collectionId)))),
  );
  return (
    <>
      <AppText color="muted">{t("downloads.removalNote")}</AppText>
      <QueryContent query={query} skeletonHeights={[68 * collectionIds.length]}>
        {(collections) => (
          <ListCard>
            {collections.map((collection) => (
              <DownloadListRow key={collection.id} collection={collection} />
            ))}
          </ListCard>
        )}
      </QueryContent>
      <Button label={t("downloads.removeAll")} variant="neutral" onPress={() => removal.mutate(collectionIds)} />
    </>
  );
}

function DownloadListRow({ collection }: { collection: Collection }) {
  const { t } = useTranslation();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const { download } = useDownload(collection.id);
  const removal = useDownloadRemoval();
  return (
    <View className="flex-row items-center gap-3 py-3">
      <CollectionTile collection={collection} />
      <RowText
        accessible
        title={title}
        titleVariant="bodyStrong"
        subtitle={download && formatDownloadProgress(t, download)}
      />
      <IconButton
        accessibilityLabel={t("downloads.removeCollection", { title })}
        icon="trash-outline"
        iconSize={20}
        color="error"
        className="-mr-2"
        onPress={() => removal.mutate([collection.id])}
      />
    </View>
  );
}
