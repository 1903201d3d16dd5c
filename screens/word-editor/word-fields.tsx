import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SpeakButton } from "@/components/speak-button";
import { Button } from "@/components/ui/button";
import { VocabularyField } from "@/components/words/vocabulary-field";
import type { TargetLanguage } from "@/lib/api/schema.gen";

import { LookupErrorNotice, NoTranslationNotice } from "./lookup-notices";
import { TranslationChips } from "./translation-chips";
import { useLookup } from "./use-lookup";
import type { WordFormApi } from "./use-word-form";

interface WordFieldsProps {
  form: WordFormApi;
  lang: TargetLanguage;
  isNewWord: boolean;
}

export function WordFields({ form, lang, isNewWord }: WordFieldsProps) {
  const { t } = useTranslation();
  const lookup = useLookup(form, lang);
  const fieldProps = { control: form.control, returnKeyType: "next", submitBehavior: "submit" } as const;

  return (
    <>
      <View className="gap-2.5">
        <VocabularyField
          {...fieldProps}
          name="term"
          label={t(`wordEditor.term.${lang}`)}
          placeholder={t("wordEditor.termPlaceholder")}
          autoFocus={isNewWord}
          autoCapitalize="none"
          autoCorrect={false}
          trailing={lookup.term ? <SpeakButton text={lookup.term} lang={lang} isTinted={false} /> : null}
          onSubmitEditing={() => form.setFocus("translation")}
        />
        <Button
          label={t("wordEditor.lookUp")}
          icon="sparkles"
          variant="tinted"
          size="compact"
          isDisabled={!lookup.term}
          isLoading={lookup.isPending}
          onPress={lookup.startLookup}
        />
        {lookup.error && <LookupErrorNotice error={lookup.error} />}
        {lookup.result?.translation === null && (
          <NoTranslationNotice
            hasDictionary={lookup.result.hasDictionary}
            definition={lookup.offeredDefinition}
            onUseDefinition={lookup.selectTranslation}
          />
        )}
      </View>
      <View className="gap-1">
        <VocabularyField
          {...fieldProps}
          name="translation"
          label={t("wordEditor.translation")}
          autoCapitalize="none"
          onSubmitEditing={() => form.setFocus("example")}
        />
        <TranslationChips translations={lookup.otherTranslations} onSelect={lookup.selectTranslation} />
      </View>
      <VocabularyField
        {...fieldProps}
        name="example"
        label={t("wordEditor.optionalExample")}
        multiline
        className="min-h-[72px]"
        onSubmitEditing={() => form.setFocus("definition")}
      />
      <VocabularyField
        control={form.control}
        name="definition"
        label={t("wordEditor.optionalDefinition")}
        multiline
        className="min-h-[72px]"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </>
  );
}
