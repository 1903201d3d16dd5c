import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "@/components/error-notice";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { collectionSchema } from "@/lib/words/word-schemas";

import { VocabularyField } from "./vocabulary-field";

interface CollectionTitleFormProps {
  submitLabel: string;
  defaultTitle?: string;
  /** The sheet closes when this succeeds, and shows the error otherwise. */
  onSubmit: (title: string) => Promise<void> | void;
  onClose: () => void;
}

export function CollectionTitleSheet({ heading, ...formProps }: CollectionTitleFormProps & { heading: string }) {
  return (
    <Sheet title={heading} onClose={formProps.onClose}>
      <CollectionTitleForm {...formProps} />
    </Sheet>
  );
}

/** The content of CollectionTitleSheet, for a sheet with several steps. */
export function CollectionTitleForm(props: CollectionTitleFormProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(collectionSchema), defaultValues: { title: props.defaultTitle ?? "" } });
  const submission = useMutation({
    mutationFn: async (title: string) => props.onSubmit(title),
    onSuccess: props.onClose,
  });
  const submitForm = form.handleSubmit(({ title }) => {
    if (!submission.isPending) submission.mutate(title);
  });

  return (
    <>
      <VocabularyField
        control={form.control}
        name="title"
        label={t("collections.titleLabel")}
        placeholder={t("collections.titlePlaceholder")}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={submission.error} />
      <Button label={props.submitLabel} isLoading={submission.isPending} onPress={submitForm} />
    </>
  );
}
