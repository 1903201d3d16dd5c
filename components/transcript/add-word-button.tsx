import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Touchable } from "@/components/ui/touchable";
import { useAccount, useStudyScope } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";
import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";
import type { NewWord, TargetLanguage } from "@/lib/api/schema.gen";
import { addWords } from "@/lib/words/add-words";
import { findWordsByTerms } from "@/lib/words/word-queries";

interface AddWordButtonProps {
  word: NewWord;
  lang: TargetLanguage;
  /** The default is "From my calls", which is created with its first word. */
  collectionId?: string | null;
  onError: (error: Error, retryAddition: () => void) => void;
}

/** Adds a word of the tutor's to the learner's own words. */
export function AddWordButton({ word, lang, collectionId, onError }: AddWordButtonProps) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { haptics } = useServices();
  const scope = useStudyScope();
  const { term, translation } = word;
  // The example is a sentence of the tutor's, which can be longer than a card allows.
  const example = (word.example?.length ?? 0) <= MAX_LENGTHS.example ? word.example : null;
  const destination = collectionId ? { collectionId } : { callsCollectionTitle: t("call.summary.callsCollection") };
  const { data: isAdded = false } = useDatabaseQuery(["hasOwnWord", lang, term], async () =>
    (await findWordsByTerms(database, lang, [term])).some(({ source }) => source !== "builtin"),
  );
  const addition = useMutation({
    mutationFn: () =>
      addWords(
        database,
        { ...scope, targetLang: lang },
        { destination, source: "call", words: [{ term, translation, example }] },
      ),
    onSuccess: () => haptics.play("success"),
    onError(error) {
      onError(error, () => addition.mutate());
    },
  });

  return (
    <Touchable
      accessibilityLabel={t(isAdded ? "call.summary.addedWord" : "call.summary.addWord", { term })}
      disabled={isAdded}
      onPress={() => addition.mutate()}
      className="justify-center opacity-100"
    >
      {isAdded ? (
        <Badge label={t("call.summary.added")} hue="success" icon="checkmark" />
      ) : (
        <Badge label={t("call.summary.add")} icon="add" />
      )}
    </Touchable>
  );
}
