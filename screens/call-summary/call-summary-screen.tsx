import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScreenContainer } from "@/components/screen-container";
import { TrialCallCard } from "@/components/trial-call-card";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import { useEntitlement } from "@/hooks/use-account";
import type { ScreenProps } from "@/navigation/routes";

import { CallOutcome } from "./call-outcome";
import { CallStats } from "./call-stats";
import { CorrectionsSection } from "./corrections-section";
import { NewWordsSection } from "./new-words-section";
import { StoredCall } from "./stored-call";
import { SuggestedWordSections } from "./suggested-word-sections";

export function CallSummaryScreen({ navigation, route }: ScreenProps<"CallSummary">) {
  const { t } = useTranslation();
  const { callId } = route.params;
  const { isSubscribed, isTrialCallAvailable } = useEntitlement();

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label={t("call.transcript.title")}
        variant="tinted"
        className="min-w-[45%] grow"
        onPress={() => navigation.navigate("CallTranscript", { callId })}
      />
      <Button label={t("common.done")} className="min-w-[45%] grow" onPress={navigation.goBack} />
    </View>
  );

  return (
    <ScreenContainer footer={footer}>
      <StoredCall callId={callId}>
        {(call) => (
          <FadeInView>
            <View className="gap-3">
              <CallOutcome call={call} onCallAgain={() => navigation.replace("CallSetup")} />
              <CallStats call={call} />
              {!isSubscribed && !isTrialCallAvailable && (
                <TrialCallCard>
                  <Button label={t("call.summary.seePlans")} onPress={() => navigation.navigate("Paywall")} />
                </TrialCallCard>
              )}
              <SuggestedWordSections call={call} />
              {call.corrections.length > 0 && <CorrectionsSection call={call} />}
              {call.newWords.length > 0 && <NewWordsSection call={call} />}
            </View>
          </FadeInView>
        )}
      </StoredCall>
    </ScreenContainer>
  );
}
