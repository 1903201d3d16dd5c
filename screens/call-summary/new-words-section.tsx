import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OptionSheet } from "@/components/option-sheet";
import { AddWordButton } from "@/components/transcript/add-word-button";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { RowText } from "@/components/ui/row-text";
import { Section } from "@/components/ui/section";
import { useOwnCollections } from "@/hooks/use-own-collections";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { useToast } from "@/hooks/use-toast";
import type { Call } from "@/lib/api/schema.gen";
import { CALLS_THEME } from "@/lib/words/collection";
import { isVocabularyError } from "@/lib/words/vocabulary-error";

export function NewWordsSection({ call: { newWords, lang } }: { call: Call }) {
  const { t } = useTranslation();
  const toast = useToast();
  const requireSubscription = useSubscriptionGate();
  // Null means "From my calls", which may not exist yet.
  const [collectionId, setCollectionId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const collections = useOwnCollections(lang);

  const options = [
    { value: null, title: t("call.summary.callsCollection") },
    ...collections.filter(({ theme }) => theme !== CALLS_THEME).map(({ id, title }) => ({ value: id, title })),
  ];

  function handleAdditionError(error: Error, retryAddition: () => void) {
    if (isVocabularyError(error, "subscription_required")) requireSubscription(retryAddition, "wordLimit");
    else toast.showError(error);
  }

  return (
    <Section title={t("call.summary.newWords")}>
      <ListCard>
        {newWords.map((word) => (
          <View key={word.term} className="flex-row items-center gap-3 py-2">
            <RowText accessible title={word.term} titleLang={lang} subtitle={word.translation} />
            <AddWordButton word={word} lang={lang} collectionId={collectionId} onError={handleAdditionError} />
          </View>
        ))}
        <ListRow
          title={t("call.summary.destination")}
          value={options.find(({ value }) => value === collectionId)?.title}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <OptionSheet
          title={t("call.summary.destination")}
          options={options}
          selectedValue={collectionId}
          onSelect={setCollectionId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
