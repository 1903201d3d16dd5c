import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { Button } from "@/components/ui/button";
import type { CollectionSummary } from "@/lib/words/collection-queries";

import { CollectionHeading } from "./collection-heading";
import { useCollectionNavigation } from "./use-collection-navigation";

export function EmptyCollection({ collection }: { collection: CollectionSummary }) {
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
