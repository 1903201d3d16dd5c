import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollectionTile } from "@/components/collection-tile";
import { QueryContent } from "@/components/query-content";
import { IconTile } from "@/components/ui/icon-tile";
import { OptionCard } from "@/components/ui/option-card";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { listWidgetCollections } from "@/lib/widget/widget-collections";
import { getCollectionTitle } from "@/lib/words/collection";

interface WidgetCollectionOptionsProps {
  /** Null for all collections. */
  selectedId: string | null;
  onSelect: (collectionId: string | null) => void;
}

export function WidgetCollectionOptions({ selectedId, onSelect }: WidgetCollectionOptionsProps) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const query = useDatabaseQuery(["widgetCollections"], listWidgetCollections);
  return (
    <View role="radiogroup" accessibilityLabel={t("widget.collection")} className="gap-2">
      <OptionCard
        leading={<IconTile icon="albums" size={36} />}
        title={t("widget.allCollections")}
        isSelected={selectedId === null}
        onSelect={() => onSelect(null)}
      />
      <QueryContent query={query} skeletonHeights={[70, 70]}>
        {(collections) =>
          collections.map((collection) => (
            <OptionCard
              key={collection.id}
              leading={<CollectionTile collection={collection} size={36} />}
              title={getCollectionTitle(collection, interfaceLang)}
              subtitle={t("common.wordCount", { count: collection.wordCount })}
              isSelected={collection.id === selectedId}
              onSelect={() => onSelect(collection.id)}
            />
          ))
        }
      </QueryContent>
    </View>
  );
}
