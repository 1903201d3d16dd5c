import { useQuery } from "@tanstack/react-query";
import { delay } from "es-toolkit";
import { useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View, type TextInput } from "react-native";

import { ChipList } from "@/components/chip-list";
import { ErrorNotice } from "@/components/error-notice";
import { getMissionPicture, scenarioStyles } from "@/components/scenario-styles";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Picture, type PictureName } from "@/components/ui/picture";
import { RowText } from "@/components/ui/row-text";
import { TextField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useAccount } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-colors";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useIsOnline } from "@/hooks/use-services";
import { getBody } from "@/lib/api/api-client";
import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";
import type { ScenarioMatch } from "@/lib/api/schema.gen";
import { findLengthError } from "@/lib/call/find-length-error";

import { MissionGoals } from "./scenario-card";

const MATCH_DEBOUNCE_MS = 400;

const stylesByMatchKind: Record<ScenarioMatch["kind"], { picture: PictureName }> = {
  scene: { picture: "performing-arts" },
  topic: { picture: "speech-balloon" },
  language_model: { picture: "sparkles" },
  none: { picture: "thinking-face" },
};

const EXAMPLE_SCENARIOS = [
  { name: "bank", picture: "bank" },
  { name: "taxi", picture: "taxi" },
  { name: "pharmacy", picture: "pill" },
  { name: "hairdresser", picture: "scissors" },
  { name: "vet", picture: "dog-face" },
] as const;

/** Holds the text of a custom scenario, and asks the server how the tutor would play it. */
export function useCustomScenario(initialText: string, isSelected: boolean) {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const lengthError = findLengthError(text, MAX_LENGTHS.customScenario);
  const customScenario = text.trim();
  const query = useQuery({
    queryKey: ["scenarioMatch", customScenario],
    async queryFn({ signal }) {
      // The next keystroke changes the key, which aborts the delay.
      await delay(MATCH_DEBOUNCE_MS, { signal });
      return getBody(api.POST("/scenes/match", { body: { customScenario } }));
    },
    enabled: isSelected && isOnline && !lengthError,
    staleTime: "static",
  });

  return {
    text,
    setText,
    visibleError: isSubmitted || lengthError === "tooLong" ? lengthError : null,
    match: isSelected ? query.data : undefined,
    matchError: query.error,
    isMatching: isSelected && query.isLoading,
    validateText() {
      setIsSubmitted(true);
      return !lengthError;
    },
  };
}

interface CustomScenarioFormProps {
  custom: ReturnType<typeof useCustomScenario>;
  fieldRef: Ref<TextInput>;
}

export function CustomScenarioForm({ custom, fieldRef }: CustomScenarioFormProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { visibleError, match } = custom;
  const maxLength = MAX_LENGTHS.customScenario;
  return (
    <>
      <TextField
        ref={fieldRef}
        label={t("call.setup.customLabel")}
        placeholder={t("call.setup.customPlaceholder")}
        error={visibleError ? t(`call.setup.customErrors.${visibleError}`, { maxLength }) : undefined}
        characterLimit={maxLength}
        value={custom.text}
        onChangeText={custom.setText}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        className="max-h-24"
      />
      {custom.isMatching && (
        <View className="min-h-11 flex-row items-center gap-2.5 pl-1.5">
          <ActivityIndicator aria-hidden color={colors.muted} />
          <AppText variant="caption" color="muted">
            {t("call.setup.matching")}
          </AppText>
        </View>
      )}
      {match && <MatchDescription match={match} />}
      {match?.mission && <MissionGoals mission={match.mission} />}
      {(custom.text.trim() === "" || match?.kind === "none") && <ExampleScenarios onSelect={custom.setText} />}
      <ErrorNotice error={custom.matchError} />
    </>
  );
}

function ExampleScenarios({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useTranslation();
  return (
    <ChipList isSingleRow className="-mx-4">
      {EXAMPLE_SCENARIOS.map(({ name, picture }) => {
        const text = t(`call.setup.customExamples.${name}`);
        return (
          <Touchable key={name} accessibilityLabel={text} onPress={() => onSelect(text)} className="justify-center">
            <Badge label={text} picture={picture} hue={scenarioStyles.custom.hue} />
          </Touchable>
        );
      })}
    </ChipList>
  );
}

function MatchDescription({ match: { kind, mission, topic, situation } }: { match: ScenarioMatch }) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const values = {
    scene: mission && t(`scenarios.${mission.scenario}`),
    mission: mission?.title[interfaceLang],
    topic: topic?.[interfaceLang],
  };
  const title = situation && topic ? topic[interfaceLang] : t(`call.setup.matches.${kind}.title`, values);
  const message = situation?.[interfaceLang] ?? t(`call.setup.matches.${kind}.message`);
  const { picture } = stylesByMatchKind[situation ? "scene" : kind];
  useAnnouncement(`${title}. ${message}`);
  return (
    <View accessible className="min-h-11 flex-row items-center gap-2.5">
      <Picture name={mission ? getMissionPicture(mission) : picture} size={32} />
      <RowText title={title} titleVariant="bodyStrong" subtitle={message} />
    </View>
  );
}
