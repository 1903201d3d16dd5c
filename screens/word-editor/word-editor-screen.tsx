import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { useAccount } from "@/hooks/use-account";
import { getWord } from "@/lib/words/word-queries";
import type { ScreenProps } from "@/navigation/routes";

import { WordForm } from "./word-form";

export function WordEditorScreen({ route }: ScreenProps<"WordEditor">) {
  const { collectionId, wordId, term } = route.params;
  return wordId ? <StoredWordForm wordId={wordId} /> : <WordForm collectionId={collectionId} initialTerm={term} />;
}

function StoredWordForm({ wordId }: { wordId: string }) {
  const { t } = useTranslation();
  const { database } = useAccount();
  // Unlike useDatabaseQuery this reads once, so that a sync never unmounts the form during an edit.
  const wordQuery = useQuery({
    queryKey: ["editedWord", wordId],
    queryFn: () => getWord(database, wordId),
    staleTime: Infinity,
  });

  if (wordQuery.data) return <WordForm collectionId={wordQuery.data.collection.id} word={wordQuery.data} />;
  return (
    <ScreenContainer header={<ScreenHeader title={t("wordEditor.editTitle")} />}>
      <QueryContent query={wordQuery} skeletonHeights={[76, 44, 76, 100, 100]}>
        {() => <EmptyState title={t("wordEditor.missingTitle")} />}
      </QueryContent>
    </ScreenContainer>
  );
}
