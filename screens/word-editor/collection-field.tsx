import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/option-sheet";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { useOwnCollections } from "@/hooks/use-own-collections";
import type { TargetLanguage } from "@/lib/api/schema.gen";

import type { WordFormApi } from "./use-word-form";

export function CollectionField({ form, lang }: { form: WordFormApi; lang: TargetLanguage }) {
  const { t } = useTranslation();
  const collections = useOwnCollections(lang);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // `deps` clears a duplicate_term error when the collection changes.
  const { field } = useController({ control: form.control, name: "collectionId", rules: { deps: "term" } });

  return (
    <>
      <ListCard>
        <ListRow
          title={t("wordEditor.collection")}
          value={collections.find(({ id }) => id === field.value)?.title}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <OptionSheet
          title={t("wordEditor.collection")}
          options={collections.map(({ id, title }) => ({ value: id, title }))}
          selectedValue={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
