import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useAccount, useUser } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsScreenReaderEnabled } from "@/hooks/use-services";
import { hasErrorCode } from "@/lib/api/api-error";
import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";
import type { LookupResult, TargetLanguage } from "@/lib/api/schema.gen";
import { findSense, getTypedTranslation, listLookupChanges, lookUpTerm, type LookupFields } from "@/lib/words/lookup";
import { wordSchema } from "@/lib/words/word-schemas";

import type { WordFormApi } from "./use-word-form";

/** Returns the cleaned term, or an empty string for an invalid one. */
function cleanTerm(input: string): string {
  return wordSchema.shape.term.safeParse(input).data ?? "";
}

/** Fills `form` from the dictionary. A result or an error applies only while the form has the requested term. */
export function useLookup(form: WordFormApi, lang: TargetLanguage) {
  const { t } = useTranslation();
  const { api, wordPlayer } = useAccount();
  const { nativeLang } = useUser();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const resultsByTerm = useRef(new Map<string, LookupResult>());
  const chosenTranslation = useRef<string>(undefined);
  const [termInput, translation] = useWatch({ control: form.control, name: ["term", "translation"] });
  const term = cleanTerm(termInput);

  const request = useMutation({
    async mutationFn(text: string) {
      const [newResult] = await Promise.all([fetchResult(text), fetchStoredResult(text)]);
      return newResult;
    },
  });
  const currentRequest = request.variables === term ? request : undefined;
  const result = currentRequest?.data;
  useAnnouncement(result && t("wordEditor.lookupFound", { text: result.translation ?? result.definition ?? term }));

  async function fetchResult(text: string) {
    const newResult = await lookUpTerm(api, { term: text, lang, to: nativeLang });
    resultsByTerm.current.set(text, newResult);
    return newResult;
  }

  /** The result for a stored word's term shows which of its fields an earlier look-up filled. */
  async function fetchStoredResult(requestedTerm: string) {
    const storedTerm = form.formState.defaultValues?.term;
    if (!storedTerm || storedTerm === requestedTerm || resultsByTerm.current.has(storedTerm)) return;
    await fetchResult(storedTerm).catch((error: unknown) => {
      if (!hasErrorCode(error, "term_not_found")) throw error;
    });
  }

  function autofillFields(sense: LookupFields) {
    for (const { name, value } of listLookupChanges(sense, form.getValues(), [...resultsByTerm.current.values()])) {
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  function selectSense(newResult: LookupResult): LookupFields {
    const typedTranslation = getTypedTranslation(form.getValues(), [...resultsByTerm.current.values()]);
    const sense = findSense(newResult, form.getValues("translation").trim() || chosenTranslation.current);
    // A translation that the dictionary lacks can belong to any of several senses.
    return sense ?? (typedTranslation && newResult.senses.length > 1 ? {} : newResult);
  }

  function applyResult(newResult: LookupResult, requestedTerm: string) {
    if (cleanTerm(form.getValues("term")) !== requestedTerm) return;
    autofillFields(selectSense(newResult));
    if (!isScreenReaderEnabled) void wordPlayer.play({ text: requestedTerm, lang });
  }

  const definition = result?.definition ?? "";
  const canUseDefinition =
    definition !== "" && definition !== translation && definition.length <= MAX_LENGTHS.translation;
  return {
    term,
    result,
    isPending: currentRequest?.isPending,
    error: currentRequest?.error,
    otherTranslations: result?.senses.map((sense) => sense.translation).filter((text) => text !== translation) ?? [],
    /** The definition, if it can replace a missing translation. */
    offeredDefinition: canUseDefinition ? definition : undefined,
    selectTranslation(value: string) {
      chosenTranslation.current = value;
      form.setValue("translation", value, { shouldDirty: true });
      form.clearErrors("translation");
      const sense = result && findSense(result, value);
      if (sense) autofillFields(sense);
    },
    startLookup() {
      Keyboard.dismiss();
      // The values of the previous term must not remain if this request fails.
      if (!currentRequest) autofillFields({});
      request.mutate(term, { onSuccess: applyResult });
    },
  };
}
