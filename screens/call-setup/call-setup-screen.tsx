import { useQuery } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView, TextInput } from "react-native";
import { useStore } from "zustand";

import { InitialSyncGate } from "@/components/initial-sync-gate";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { TrialCallCard } from "@/components/trial-call-card";
import { useAccount, useEntitlement } from "@/hooks/use-account";
import { useHasInitialData } from "@/hooks/use-initial-sync-state";
import { useMissions } from "@/hooks/use-missions";
import { useServices } from "@/hooks/use-services";
import type { CallRequest, Scenario } from "@/lib/api/schema.gen";
import { loadCallPreferences, type CallPreferences } from "@/lib/call/call-preferences";
import { findNextMission, listSceneMissions, type MissionProgress } from "@/lib/missions/missions";
import type { ScreenProps, StackParams } from "@/navigation/routes";

import { CallOptionsButton } from "./call-options";
import { CustomScenarioForm, useCustomScenario } from "./custom-scenario";
import { ScenarioCard } from "./scenario-card";
import { ScenarioGrid } from "./scenario-grid";
import { StartCallFooter } from "./start-call-footer";
import { SuggestedWords, useSuggestedWords } from "./suggested-words";

const SKELETON_HEIGHTS = [250, 88, 88, 88, 44];

export function CallSetupScreen({ route }: ScreenProps<"CallSetup">) {
  const { t } = useTranslation();
  const { settingsStorage } = useServices();
  const { database, userId } = useAccount();
  const hasInitialData = useHasInitialData();
  const missions = useMissions();
  const preferences = useQuery({
    queryKey: ["callPreferences", userId],
    queryFn: () => loadCallPreferences(settingsStorage, database),
    enabled: hasInitialData,
    staleTime: "static",
  });

  const header = <ScreenHeader title={t("common.newCall")} exitKind="close" />;
  if (preferences.data && !missions.isPending) {
    return (
      <CallSetupForm
        header={header}
        preferences={preferences.data}
        missions={missions.data ?? []}
        params={route.params}
      />
    );
  }
  return (
    <ScreenContainer header={header}>
      <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS}>
        <QueryContent query={preferences} skeletonHeights={SKELETON_HEIGHTS}>
          {() => null}
        </QueryContent>
      </InitialSyncGate>
    </ScreenContainer>
  );
}

interface CallSetupFormProps {
  header: ReactNode;
  preferences: CallPreferences;
  missions: MissionProgress[];
  params: StackParams["CallSetup"];
}

function CallSetupForm({ header, preferences, missions, params }: CallSetupFormProps) {
  const { isSubscribed } = useEntitlement();
  const { choices } = preferences;
  const { scenario: lastScenario, lengthMinutes, turnMode, isFromMemory } = useStore(choices);
  const scrollView = useRef<ScrollView>(null);
  const customField = useRef<TextInput>(null);

  const [missionId, setMissionId] = useState(params?.missionId);
  const [scenario, setScenario] = useState(
    missions.find(({ id }) => id === missionId)?.scenario ?? params?.scenario ?? lastScenario,
  );
  const sceneMissions = listSceneMissions(missions, scenario);
  const mission =
    sceneMissions.find(({ id }) => id === missionId) ?? findNextMission(sceneMissions) ?? sceneMissions[0];

  const isCustom = scenario === "custom";
  const custom = useCustomScenario(preferences.customScenario, isCustom);
  const hasNoMatch = custom.match?.kind === "none";
  const suggestion = useSuggestedWords(
    custom.match?.mission?.scenario ?? scenario,
    turnMode !== "text",
    params?.wordIds,
  );

  function selectScenario(value: Scenario) {
    setScenario(value);
    choices.setState({ scenario: value });
    scrollView.current?.scrollTo({ y: 0 });
  }

  function validateRequest(): CallRequest | null {
    if (isCustom && !custom.validateText()) {
      customField.current?.focus();
      return null;
    }
    choices.setState({ scenario });
    return {
      scenario: hasNoMatch ? "free_talk" : scenario,
      missionId: mission?.id,
      customScenario: isCustom && !hasNoMatch ? custom.text.trim() : undefined,
      lengthMinutes,
      inputMode: turnMode === "text" ? "text" : "voice",
      isFromMemory,
      suggestedWordIds: suggestion.words.map((word) => word.id),
    };
  }

  const footer = (
    <StartCallFooter
      isManual={turnMode === "manual"}
      isReady={!suggestion.isPending && !custom.isMatching}
      isFreeTalkOffer={hasNoMatch}
      validateRequest={validateRequest}
    >
      <CallOptionsButton choices={choices} />
    </StartCallFooter>
  );

  return (
    <ScreenContainer header={header} footer={footer} scrollViewRef={scrollView} contentClassName="gap-2.5 pb-3 pt-0">
      {!isSubscribed && <TrialCallCard />}
      <ScenarioCard scenario={scenario} mission={mission} missions={missions} onSelectMission={setMissionId}>
        {isCustom && <CustomScenarioForm custom={custom} fieldRef={customField} />}
        <SuggestedWords suggestion={suggestion} isFromMemory={isFromMemory} />
      </ScenarioCard>
      <ScenarioGrid value={scenario} missions={missions} onChange={selectScenario} />
    </ScreenContainer>
  );
}
