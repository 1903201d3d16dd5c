import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Confirmation } from "@/components/confirm-sheet";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { CollectionTitleForm } from "@/components/words/collection-title-sheet";
import { useAccount } from "@/hooks/use-account";
import { deleteCollection, renameCollection } from "@/lib/words/collection-mutations";
import type { CollectionSummary } from "@/lib/words/collection-queries";

/** Lists the actions of an own collection. The form of the selected action replaces the list. */
export function OwnCollectionSheet({ collection, onClose }: { collection: CollectionSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
  const deletion = useMutation({
    mutationFn: () => deleteCollection(database, collection.id),
    onSuccess() {
      onClose();
      navigation.goBack();
    },
  });
  const titles = {
    menu: collection.title,
    rename: t("collections.renameTitle"),
    delete: t("collections.deleteTitle", { title: collection.title }),
  };

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === "menu" && (
        <ListCard>
          <ListRow
            title={t("collections.rename")}
            leading={<IconTile icon="pencil" size={36} />}
            onPress={() => setStep("rename")}
          />
          <ListRow
            title={t("collections.delete")}
            titleColor="error"
            leading={<IconTile icon="trash" hue="error" size={36} />}
            onPress={() => setStep("delete")}
          />
        </ListCard>
      )}
      {step === "rename" && (
        <CollectionTitleForm
          submitLabel={t("common.save")}
          defaultTitle={collection.title}
          onSubmit={(title) => renameCollection(database, collection.id, title)}
          onClose={onClose}
        />
      )}
      {step === "delete" && (
        <Confirmation
          message={t("collections.deleteMessage", { count: collection.wordCount })}
          confirmLabel={t("collections.delete")}
          isDestructive
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
