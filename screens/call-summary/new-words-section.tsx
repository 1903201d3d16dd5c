import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/option-sheet";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import type { Call } from "@/lib/api/schema.gen";
import { CALLS_THEME } from "@/lib/words/collection";
import { listCollections } from "@/lib/words/collection-queries";

import { NewWordRow } from "./new-word-row";

export function NewWordsSection({ call: { newWords, lang } }: { call: Call }) {
  const { t } = useTranslation();
  // Null stands for "From my calls", which may not exist yet.
  const [collectionId, setCollectionId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: collections = [] } = useDatabaseQuery(["callWordCollections", lang], (database, scope) =>
    listCollections(database, { ...scope, targetLang: lang }),
  );

  const callsCollectionTitle = t("call.summary.callsCollection");
  const options = [
    { value: null, title: callsCollectionTitle },
    ...collections
      .filter(({ isBuiltin, theme }) => !isBuiltin && theme !== CALLS_THEME)
      .map(({ id, title }) => ({ value: id, title })),
  ];
  const destination = collectionId ? { collectionId } : { callsCollectionTitle };

  return (
    <Section title={t("call.summary.newWords")}>
      <ListCard>
        {newWords.map((word) => (
          <NewWordRow key={word.term} word={word} lang={lang} destination={destination} />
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
