import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatMissionPosition } from "@/components/missions/format-mission-position";
import { GoalList } from "@/components/missions/goal-list";
import { MissionTile } from "@/components/missions/mission-tile";
import { ScreenContainer } from "@/components/screen-container";
import { StatTiles } from "@/components/stat-tiles";
import { TrialCallCard } from "@/components/trial-call-card";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FadeInView } from "@/components/ui/fade-in-view";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useEntitlement, useUser } from "@/hooks/use-account";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useMissions } from "@/hooks/use-missions";
import type { Call } from "@/lib/api/schema.gen";
import { countLearnerWords } from "@/lib/call/rate-call";
import { findNextMission, isMissionCompleted } from "@/lib/missions/missions";
import type { ScreenProps } from "@/navigation/routes";

import { CallHeadline, CallNote, selectNote } from "./call-outcome";
import { CorrectionsSection } from "./corrections-section";
import { NewWordsSection } from "./new-words-section";
import { StoredCall } from "./stored-call";
import { SuggestedWordSections } from "./suggested-word-sections";

export function CallSummaryScreen({ navigation, route }: ScreenProps<"CallSummary">) {
  const { t } = useTranslation();
  const { callId, unsentText } = route.params;
  const { targetLang } = useUser();
  const { isSubscribed, isTrialCallAvailable } = useEntitlement();

  function repeatCall({ scenario, mission, lang, suggestedWordIds }: Call) {
    const missionId = scenario === "custom" ? undefined : mission?.id;
    navigation.replace("CallSetup", { scenario, missionId, wordIds: lang === targetLang ? suggestedWordIds : [] });
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label={t("call.transcript.title")}
        variant="tinted"
        className="min-w-[48%] grow px-2"
        onPress={() => navigation.navigate("CallTranscript", { callId })}
      />
      <Button label={t("common.done")} className="min-w-[48%] grow px-2" onPress={navigation.goBack} />
    </View>
  );

  return (
    <ScreenContainer footer={footer}>
      <StoredCall callId={callId}>
        {(call) => (
          <FadeInView>
            <View className="gap-3">
              <CallHeadline call={call} />
              <CallNote call={call} unsentText={unsentText} onCallAgain={() => repeatCall(call)} />
              {call.mission && (
                <Card className={isMissionCompleted(call) ? "border-success-outline bg-success-tint" : undefined}>
                  <GoalList goals={call.mission.goals} completedGoalIds={call.completedGoalIds} />
                </Card>
              )}
              {call.turns.some(({ speaker }) => speaker === "user") && <CallStats call={call} />}
              {call.corrections.length > 0 && <CorrectionsSection call={call} />}
              {!isSubscribed && !isTrialCallAvailable && (
                <TrialCallCard>
                  <Button label={t("call.summary.seePlans")} onPress={() => navigation.navigate("Paywall")} />
                </TrialCallCard>
              )}
              <NextMissionSection call={call} onOpen={(missionId) => navigation.replace("CallSetup", { missionId })} />
              <SuggestedWordSections call={call} />
              {call.newWords.length > 0 && <NewWordsSection call={call} />}
            </View>
          </FadeInView>
        )}
      </StoredCall>
    </ScreenContainer>
  );
}

function CallStats({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { usedWordIds, suggestedWordIds, hintCount = 0, spokenWordCount = countLearnerWords(call.turns) } = call;
  const wordCountKey = call.inputMode === "voice" ? "spokenWords" : "typedWords";
  const stats = [
    { hue: "success", value: `${usedWordIds.length} / ${suggestedWordIds.length}`, label: t("call.summary.usedWords") },
    { hue: "primary", value: spokenWordCount, label: t(`call.summary.${wordCountKey}`, { count: spokenWordCount }) },
    { hue: "warning", value: hintCount, label: t("call.summary.hints", { count: hintCount }) },
  ] as const;
  return <StatTiles stats={stats} />;
}

/** Offers the call's own mission while it is open, and otherwise the next one. */
function NextMissionSection({ call, onOpen }: { call: Call; onOpen: (missionId: string) => void }) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const { data: missions = [] } = useMissions();
  const openMission = missions.find(({ id, isCompleted }) => id === call.mission?.id && !isCompleted);
  const mission = openMission ?? findNextMission(missions, call.mission?.scenario);
  // CallNote already offers to repeat the call.
  if (!mission || (openMission && selectNote(call))) return null;
  return (
    <Section title={t(openMission ? "call.summary.retryMission" : "call.summary.nextMission")}>
      <ListCard>
        <ListRow
          title={mission.title[interfaceLang]}
          subtitle={formatMissionPosition(t, missions, mission)}
          leading={<MissionTile mission={mission} />}
          onPress={() => onOpen(mission.id)}
        />
      </ListCard>
    </Section>
  );
}
