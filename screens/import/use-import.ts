import { useMutation, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount, useStudyScope, useUser } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { ColumnMapping } from "@/lib/import/columns";
import { parseImport, type ImportOptions } from "@/lib/import/parse-import";
import type { Separator } from "@/lib/import/separators";
import { flagStoredTerms, mergeMeanings } from "@/lib/import/validation";
import { addWords } from "@/lib/words/add-words";
import { listNormalizedTerms } from "@/lib/words/word-queries";

export type ImportDestination = { collectionId: string } | { newCollectionTitle: string };

/** Parses `text` in the selected format, and stores its valid rows in `destination` on request. */
export function useImport(text: string, destination: ImportDestination, onImported: (collectionId: string) => void) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { targetLang, nativeLang } = useUser();
  const { haptics } = useServices();
  const scope = useStudyScope();
  const toast = useToast();
  const [format, setFormat] = useState<Omit<ImportOptions, "targetLang" | "nativeLang">>({});
  const [isMerged, setIsMerged] = useState(false);
  // useDatabaseQuery would reload after the import, and flag every row while the screen closes.
  const { data: storedTerms } = useQuery({
    queryKey: ["storedTerms", destination],
    queryFn: async () => ("collectionId" in destination ? listNormalizedTerms(database, destination.collectionId) : []),
  });

  const parsedImport = useMemo(
    () => parseImport(text, { targetLang, nativeLang, ...format }),
    [text, targetLang, nativeLang, format],
  );
  const unmergedRows = useMemo(
    () => flagStoredTerms(parsedImport.rows, storedTerms ?? []),
    [parsedImport, storedTerms],
  );
  const rows = useMemo(() => (isMerged ? mergeMeanings(unmergedRows) : unmergedRows), [unmergedRows, isMerged]);
  const validRows = rows.filter((row) => !row.error);

  const submission = useMutation({
    mutationFn: () => addWords(database, scope, { destination, source: "import", words: validRows }),
    onSuccess({ collectionId, wordIds }) {
      haptics.play("success");
      toast.showSuccess(t("importWords.imported", { count: wordIds.length }));
      onImported(collectionId);
    },
    onError: toast.showError,
  });

  return {
    preview: { ...parsedImport, rows },
    validCount: validRows.length,
    merge: {
      rowCount: unmergedRows.filter((row) => row.error === "other_meaning").length,
      isMerged,
      onChange: setIsMerged,
    },
    selectSeparator: (separator: Separator) => setFormat({ separator }),
    selectColumns: (columns: ColumnMapping) => setFormat({ ...format, columns }),
    confirmLine: (lineNumber: number) =>
      setFormat({ ...format, confirmedLineNumbers: [...(format.confirmedLineNumbers ?? []), lineNumber] }),
    submission,
  };
}
