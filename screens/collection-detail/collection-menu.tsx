import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import type { CollectionSummary } from "@/lib/words/collection-queries";

import { BuiltinCollectionSheet } from "./builtin-collection-sheet";
import { OwnCollectionSheet } from "./own-collection-sheet";

export function CollectionMenu({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const MenuSheet = collection.isBuiltin ? BuiltinCollectionSheet : OwnCollectionSheet;

  if (collection.isBuiltin && !collection.isEnrolled) return null;
  return (
    <>
      <IconButton
        accessibilityLabel={t("collections.options")}
        icon="ellipsis-horizontal"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet collection={collection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
