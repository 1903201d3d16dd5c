import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { useAccount } from "@/hooks/use-account";
import type { Word } from "@/lib/words/word";
import { deleteWord } from "@/lib/words/word-mutations";

export function DeleteWordButton({ word, onDeleted }: { word: Word; onDeleted: () => void }) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteWord(database, word.id),
    onSuccess() {
      setIsConfirming(false);
      onDeleted();
    },
  });

  return (
    <>
      <IconButton
        accessibilityLabel={t("wordEditor.delete")}
        icon="trash-outline"
        iconSize={22}
        color="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("wordEditor.deleteTitle", { term: word.term })}
          message={t("wordEditor.deleteMessage")}
          confirmLabel={t("wordEditor.deleteConfirm")}
          isDestructive
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
