import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionList } from "@/components/option-sheet";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { CollectionTitleForm } from "@/components/words/collection-title-sheet";
import { useUser } from "@/hooks/use-account";
import { useOwnCollections } from "@/hooks/use-own-collections";

import type { ImportDestination } from "./use-import";

interface DestinationRowProps {
  destination: ImportDestination;
  /** The title that is proposed for a new collection. */
  defaultTitle: string;
  onChange: (destination: ImportDestination) => void;
}

export function DestinationRow({ destination, defaultTitle, onChange }: DestinationRowProps) {
  const { t } = useTranslation();
  const collections = useOwnCollections(useUser().targetLang);
  const [sheetStep, setSheetStep] = useState<"collections" | "title" | null>(null);
  const closeSheet = () => setSheetStep(null);
  const isNew = "newCollectionTitle" in destination;
  const label = t("importWords.destination");
  const title = isNew
    ? t("importWords.newDestination", { title: destination.newCollectionTitle })
    : (collections.find(({ id }) => id === destination.collectionId)?.title ?? "");

  return (
    <>
      <Touchable
        accessibilityLabel={`${label} ${title}`}
        onPress={() => setSheetStep(collections.length > 0 ? "collections" : "title")}
        className="-my-1.5 flex-row items-center gap-2 px-1"
      >
        <AppText color="muted">{label}</AppText>
        <AppText variant="bodyStrong" numberOfLines={1} className="flex-1 text-right">
          {title}
        </AppText>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      {sheetStep && (
        <Sheet title={sheetStep === "collections" ? label : t("collections.newCollection")} onClose={closeSheet}>
          {sheetStep === "collections" ? (
            <>
              <OptionList
                title={label}
                options={collections.map((collection) => ({ value: collection.id, title: collection.title }))}
                selectedValue={isNew ? undefined : destination.collectionId}
                onSelect={(collectionId) => onChange({ collectionId })}
                onClose={closeSheet}
              />
              <Button
                label={t("collections.newCollection")}
                icon="add"
                variant="tinted"
                onPress={() => setSheetStep("title")}
              />
            </>
          ) : (
            <CollectionTitleForm
              submitLabel={t("common.done")}
              defaultTitle={isNew ? destination.newCollectionTitle : defaultTitle}
              onSubmit={(newCollectionTitle) => onChange({ newCollectionTitle })}
              onClose={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
