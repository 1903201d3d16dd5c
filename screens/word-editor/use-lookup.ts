import { useMutation } from "@tanstack/react-query";
import { compact, uniq, without } from "es-toolkit";
import { useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useAccount, useUser } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsScreenReaderEnabled } from "@/hooks/use-services";
import type { LookupResult, TargetLanguage } from "@/lib/api/schema.gen";
import { listLookupChanges, lookUpTerm, type LookupFieldName, type LookupFields } from "@/lib/words/lookup";
import { wordSchema } from "@/lib/words/word-schemas";

import type { WordFormApi } from "./use-word-form";

/** Returns the cleaned term, or an empty string for an invalid one. */
function parseTerm(input: string): string {
  return wordSchema.shape.term.safeParse(input).data ?? "";
}

/** Fills `form` from the dictionary. A result or an error applies only while the form has the requested term. */
export function useLookup(form: WordFormApi, lang: TargetLanguage) {
  const { t } = useTranslation();
  const { api, wordPlayer } = useAccount();
  const { nativeLang } = useUser();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const autofilledValues = useRef<LookupFields>({});
  const [termInput, translation] = useWatch({ control: form.control, name: ["term", "translation"] });
  const term = parseTerm(termInput);

  const request = useMutation({ mutationFn: (text: string) => lookUpTerm(api, { term: text, lang, to: nativeLang }) });
  const currentRequest = request.variables === term ? request : undefined;
  const result = currentRequest?.data;
  useAnnouncement(result && t("wordEditor.lookupFound", { text: result.translation ?? result.definition ?? term }));

  function autofillField(name: LookupFieldName, value: string) {
    autofilledValues.current[name] = value;
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }

  function autofillFields(fields: LookupFields) {
    for (const { name, value } of listLookupChanges(fields, form.getValues(), autofilledValues.current)) {
      autofillField(name, value);
    }
  }

  function applyResult(newResult: LookupResult, requestedTerm: string) {
    if (parseTerm(form.getValues("term")) !== requestedTerm) return;
    autofillFields(newResult);
    if (!isScreenReaderEnabled) void wordPlayer.play({ text: requestedTerm, lang });
  }

  return {
    term,
    isPending: currentRequest?.isPending,
    error: currentRequest?.error,
    otherTranslations: result
      ? without(uniq(compact([result.translation, ...result.otherTranslations])), translation)
      : [],
    selectTranslation: (value: string) => autofillField("translation", value),
    startLookup() {
      Keyboard.dismiss();
      // The values of the previous term must not remain if this request fails.
      if (!currentRequest) autofillFields({});
      request.mutate(term, { onSuccess: applyResult });
    },
  };
}
