import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Confirmation } from "@/components/confirm-sheet";
import { ErrorNotice } from "@/components/error-notice";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { CollectionTitleForm } from "@/components/words/collection-title-sheet";
import { useAccount, useStudyScope } from "@/hooks/use-account";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useServices } from "@/hooks/use-services";
import { createExportFile } from "@/lib/import/export-format";
import { getCollectionTitle, type Collection } from "@/lib/words/collection";
import { deleteCollection, renameCollection, setEnrollment } from "@/lib/words/collection-mutations";
import type { CollectionSummary } from "@/lib/words/collection-queries";
import { listWords } from "@/lib/words/word-queries";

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

function BuiltinCollectionSheet({ collection, onClose }: { collection: Collection; onClose: () => void }) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const scope = useStudyScope();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const unenrollment = useMutation({
    mutationFn: () => setEnrollment(database, scope, collection.id, false),
    onSuccess: onClose,
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <ErrorNotice error={unenrollment.error} />
      <ListCard>
        <ListRow
          title={t("collections.unenroll")}
          subtitle={t("collections.unenrollHint")}
          leading={<IconTile icon="pause" hue="warning" size={36} />}
          trailing={null}
          onPress={() => unenrollment.mutate()}
        />
      </ListCard>
    </Sheet>
  );
}

/** Lists the actions of an own collection. The form of the selected action replaces the list. */
function OwnCollectionSheet({ collection, onClose }: { collection: CollectionSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const { sharing } = useServices();
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");
  const deletion = useMutation({
    mutationFn: () => deleteCollection(database, collection.id),
    onSuccess() {
      onClose();
      navigation.goBack();
    },
  });
  const fileExport = useMutation({
    async mutationFn() {
      // With the oldest word first, an import restores the order.
      const words = (await listWords(database, collection.id)).reverse();
      await sharing.shareCsvFile(createExportFile(collection.title, words));
    },
    // iOS presents the share sheet from this sheet, which must therefore stay open until then.
    onSuccess: onClose,
  });
  const titles = {
    menu: collection.title,
    rename: t("collections.renameTitle"),
    delete: t("collections.deleteTitle", { title: collection.title }),
  };

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === "menu" && <ErrorNotice error={fileExport.error} />}
      {step === "menu" && (
        <ListCard>
          <ListRow
            title={t("collections.rename")}
            leading={<IconTile icon="pencil" size={36} />}
            onPress={() => setStep("rename")}
          />
          {collection.wordCount > 0 && (
            <ListRow
              title={t("collections.export")}
              subtitle={t("collections.exportHint")}
              leading={<IconTile icon="share-outline" hue="cyan" size={36} />}
              onPress={fileExport.mutate}
            />
          )}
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
