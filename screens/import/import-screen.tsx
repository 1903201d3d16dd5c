import { useEffect, useState } from "react";

import { UnsavedChangesGuard } from "@/components/words/unsaved-changes-guard";
import type { ScreenProps } from "@/navigation/routes";

import { ImportPreview } from "./import-preview";
import { SourceForm, type ImportSource } from "./source-form";

export function ImportScreen({ navigation, route }: ScreenProps<"Import">) {
  const [text, setText] = useState("");
  const [source, setSource] = useState<ImportSource | null>(null);
  const [importedCollectionId, setImportedCollectionId] = useState<string | null>(null);

  // The guard must render as inactive before the screen can be removed.
  useEffect(() => {
    if (importedCollectionId) navigation.popTo("CollectionDetail", { collectionId: importedCollectionId });
  }, [importedCollectionId, navigation]);

  return (
    <>
      {source ? (
        <ImportPreview
          source={source}
          defaultCollectionId={route.params?.collectionId}
          onChangeSource={() => setSource(null)}
          onImported={setImportedCollectionId}
        />
      ) : (
        <SourceForm text={text} onChangeText={setText} onSubmit={setSource} />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={text.trim() !== "" && !importedCollectionId} />
    </>
  );
}
