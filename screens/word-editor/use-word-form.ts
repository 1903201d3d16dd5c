import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { useAccount, useStudyScope } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { useToast } from "@/hooks/use-toast";
import { addWord } from "@/lib/words/add-words";
import { isVocabularyError } from "@/lib/words/vocabulary-error";
import type { Word } from "@/lib/words/word";
import { updateWord } from "@/lib/words/word-mutations";
import { wordSchema } from "@/lib/words/word-schemas";

const formSchema = wordSchema.extend({ collectionId: z.string() });

type WordFormValues = z.infer<typeof formSchema>;
export type WordFormApi = UseFormReturn<WordFormValues>;

/** Edits `word`, or creates a word when it is undefined. */
export function useWordForm(collectionId: string, word: Word | undefined, initialTerm = "") {
  const { database } = useAccount();
  const { haptics } = useServices();
  const scope = useStudyScope();
  const toast = useToast();
  const requireSubscription = useSubscriptionGate();
  const form = useForm<WordFormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      collectionId,
      term: word?.term ?? initialTerm,
      translation: word?.translation ?? "",
      example: word?.example ?? "",
      definition: word?.definition ?? "",
    },
  });

  const submission = useMutation({
    async mutationFn(values: WordFormValues) {
      await (word ? updateWord(database, word.id, values) : addWord(database, scope, values));
    },
    onSuccess: () => haptics.play("success"),
    onError(error, values) {
      if (isVocabularyError(error, "duplicate_term")) {
        form.setError("term", { message: "duplicate_term" }, { shouldFocus: true });
      } else if (isVocabularyError(error, "subscription_required")) {
        requireSubscription(() => submission.mutate(values), "wordLimit");
      } else {
        toast.showError(error);
      }
    },
  });
  const submitForm = form.handleSubmit((values) => submission.mutate(values));

  return { form, submission, submitForm };
}
