import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Touchable } from "@/components/ui/touchable";
import { useAccount, useStudyScope } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { useToast } from "@/hooks/use-toast";
import type { NewWord, TargetLanguage } from "@/lib/api/schema.gen";
import { addWords, type WordDestination } from "@/lib/words/add-words";
import { isVocabularyError } from "@/lib/words/vocabulary-error";
import { findWordsByTerms } from "@/lib/words/word-queries";

interface NewWordRowProps {
  word: NewWord;
  lang: TargetLanguage;
  destination: WordDestination;
}

export function NewWordRow(props: NewWordRowProps) {
  const { t } = useTranslation();
  const { lang } = props;
  const { term, translation } = props.word;
  const addition = useWordAddition(props);
  const { data: isAdded = false } = useDatabaseQuery(["hasOwnWord", lang, term], async (database) =>
    (await findWordsByTerms(database, lang, [term])).some((word) => word.source !== "builtin"),
  );
  return (
    <View className="flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <AppText variant="strong" accessibilityLanguage={lang}>
          {term}
        </AppText>
        <AppText variant="caption" color="muted">
          {translation}
        </AppText>
      </View>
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
    </View>
  );
}

/** Past the free word limit, the word is added after a purchase. */
function useWordAddition({ word, lang, destination }: NewWordRowProps) {
  const { database } = useAccount();
  const { haptics } = useServices();
  const scope = useStudyScope();
  const toast = useToast();
  const requireSubscription = useSubscriptionGate();
  const addition = useMutation({
    mutationFn: () =>
      addWords(database, { ...scope, targetLang: lang }, { destination, source: "call", words: [word] }),
    onSuccess: () => haptics.play("success"),
    onError(error) {
      if (isVocabularyError(error, "subscription_required")) requireSubscription(() => addition.mutate());
      else toast.showError(error);
    },
  });
  return addition;
}
