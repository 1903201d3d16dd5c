import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { CollectionTitleSheet } from "@/components/words/collection-title-sheet";
import { useAccount } from "@/hooks/use-account";
import { deleteCollection, renameCollection } from "@/lib/words/collection-mutations";
import type { CollectionSummary } from "@/lib/words/collection-queries";

/** Lists the actions of an own collection. The sheet of the selected action replaces the list. */
export function OwnCollectionSheet({ collection, onClose }: { collection: CollectionSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const [action, setAction] = useState<"rename" | "delete" | null>(null);
  const deletion = useMutation({
    mutationFn: () => deleteCollection(database, collection.id),
    onSuccess() {
      onClose();
      navigation.goBack();
    },
  });

  if (action === "rename") {
    return (
      <CollectionTitleSheet
        heading={t("collections.renameTitle")}
        submitLabel={t("common.save")}
        defaultTitle={collection.title}
        onSubmit={(title) => renameCollection(database, collection.id, title)}
        onClose={onClose}
      />
    );
  }
  if (action === "delete") {
    return (
      <ConfirmSheet
        title={t("collections.deleteTitle", { title: collection.title })}
        message={t("collections.deleteMessage", { count: collection.wordCount })}
        confirmLabel={t("collections.delete")}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={collection.title} onClose={onClose}>
      <ListCard>
        <ListRow
          title={t("collections.rename")}
          leading={<IconTile icon="pencil" size={36} />}
          onPress={() => setAction("rename")}
        />
        <ListRow
          title={t("collections.delete")}
          titleColor="error"
          leading={<IconTile icon="trash" hue="error" size={36} />}
          onPress={() => setAction("delete")}
        />
      </ListCard>
    </Sheet>
  );
}
