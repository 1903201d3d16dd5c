import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { Button } from "@/components/ui/button";
import { UnsavedChangesGuard } from "@/components/words/unsaved-changes-guard";
import { useUser } from "@/hooks/use-account";
import type { Word } from "@/lib/words/word";

import { CollectionField } from "./collection-field";
import { DeleteWordButton } from "./delete-word-button";
import { useWordForm } from "./use-word-form";
import { WordFields } from "./word-fields";

interface WordFormProps {
  collectionId: string;
  word?: Word;
  initialTerm?: string;
}

export function WordForm({ collectionId, word, initialTerm }: WordFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetLang } = useUser();
  const lang = word?.collection.lang ?? targetLang;
  const { form, submission, submitForm } = useWordForm(collectionId, word, initialTerm);
  const [isDeleted, setIsDeleted] = useState(false);
  const isFinished = submission.isSuccess || isDeleted;

  // The guard must render as inactive before the screen can be removed.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={t(word ? "wordEditor.editTitle" : "wordEditor.addTitle")}
          trailing={word && <DeleteWordButton word={word} onDeleted={() => setIsDeleted(true)} />}
        />
      }
      footer={<Button label={t("common.save")} isLoading={submission.isPending} onPress={submitForm} />}
      contentClassName="gap-4"
    >
      <WordFields form={form} lang={lang} isNewWord={!word} />
      <CollectionField form={form} lang={lang} />
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !isFinished} />
    </ScreenContainer>
  );
}
