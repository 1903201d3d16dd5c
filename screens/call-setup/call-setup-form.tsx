import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { useStore } from "zustand";

import { ScreenContainer } from "@/components/screen-container";
import { TrialCallCard } from "@/components/trial-call-card";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TextField } from "@/components/ui/text-field";
import { useEntitlement } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import type { CallRequest } from "@/lib/api/schema.gen";
import { CALL_LENGTHS_MINUTES, type CallPreferences } from "@/lib/call/call-preferences";
import { findLengthError, MAX_CUSTOM_SCENARIO_LENGTH } from "@/lib/call/text-limits";
import { suggestCallWords } from "@/lib/review/suggest-call-words";

import { ScenarioGrid } from "./scenario-grid";
import { StartCallFooter } from "./start-call-footer";
import { SuggestedWordsSection } from "./suggested-words-section";
import { TurnModePicker } from "./turn-mode-picker";

export function CallSetupForm({ header, preferences }: { header: ReactNode; preferences: CallPreferences }) {
  const { t } = useTranslation();
  const { isSubscribed } = useEntitlement();
  const { choices } = preferences;
  const { scenario, lengthMinutes, turnMode } = useStore(choices);
  const words = useDatabaseQuery(["callWords", scenario], (database, scope) =>
    suggestCallWords(database, scope, scenario),
  );

  const customField = useRef<TextInput>(null);
  const [customScenario, setCustomScenario] = useState(preferences.customScenario);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const maxLength = MAX_CUSTOM_SCENARIO_LENGTH;
  const customError = scenario === "custom" ? findLengthError(customScenario, maxLength) : null;

  function validateRequest(): CallRequest | null {
    if (customError) {
      setIsSubmitted(true);
      customField.current?.focus();
      return null;
    }
    return {
      scenario,
      customScenario: scenario === "custom" ? customScenario.trim() : undefined,
      lengthMinutes,
      inputMode: turnMode === "text" ? "text" : "voice",
      suggestedWordIds: words.data?.map((word) => word.id) ?? [],
    };
  }

  // The field is in the footer so that it stays above the keyboard.
  const footer = (
    <>
      {scenario === "custom" && (
        <View className="-mx-4 -mt-2 border-t border-border px-4 pt-3">
          <TextField
            ref={customField}
            label={t("call.setup.customLabel")}
            placeholder={t("call.setup.customPlaceholder")}
            hint={t("call.setup.customNote")}
            error={isSubmitted && customError ? t(`call.setup.customErrors.${customError}`, { maxLength }) : undefined}
            characterLimit={maxLength}
            value={customScenario}
            onChangeText={setCustomScenario}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            className="max-h-24"
          />
        </View>
      )}
      <StartCallFooter isManual={turnMode === "manual"} isReady={!words.isPending} validateRequest={validateRequest} />
    </>
  );

  return (
    <ScreenContainer header={header} footer={footer}>
      {!isSubscribed && <TrialCallCard />}
      <ScenarioGrid value={scenario} onChange={(value) => choices.setState({ scenario: value })} />
      {isSubscribed && (
        <Section title={t("call.setup.length")}>
          <SegmentedControl
            accessibilityLabel={t("call.setup.length")}
            options={CALL_LENGTHS_MINUTES.map((value) => ({ value, label: t("time.minutes", { count: value }) }))}
            value={lengthMinutes}
            onChange={(value) => choices.setState({ lengthMinutes: value })}
          />
        </Section>
      )}
      <SuggestedWordsSection query={words} />
      <TurnModePicker value={turnMode} onChange={(value) => choices.setState({ turnMode: value })} />
    </ScreenContainer>
  );
}
