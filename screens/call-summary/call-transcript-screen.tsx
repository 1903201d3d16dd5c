import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { SpeakButton } from "@/components/speak-button";
import { LearnerLine } from "@/components/transcript/learner-line";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { Call, CallTurn, TargetLanguage } from "@/lib/api/schema.gen";
import type { ScreenProps } from "@/navigation/routes";

import { StoredCall } from "./stored-call";

export function CallTranscriptScreen({ route }: ScreenProps<"CallTranscript">) {
  const { t } = useTranslation();
  return (
    <ScreenContainer
      header={<ScreenHeader title={t("call.transcript.title")} />}
      isScrollable={false}
      contentClassName="px-4"
    >
      <StoredCall callId={route.params.callId}>
        {(call) =>
          call.turns.length > 0 ? <TurnList call={call} /> : <EmptyState title={t("call.transcript.empty")} />
        }
      </StoredCall>
    </ScreenContainer>
  );
}

function TurnList({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { lang, usedWords, corrections } = call;
  return (
    <FlashList
      data={call.turns}
      keyExtractor={(turn) => turn.id}
      getItemType={(turn) => turn.speaker}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <AppText variant="caption" color="muted" className="mb-4 text-center">
          {t(`scenarios.${call.scenario}`)} · {t("call.summary.date", { date: new Date(call.startedAt) })}
        </AppText>
      }
      renderItem={({ item: turn }) => (
        <View className="pb-3">
          {turn.speaker === "tutor" ? (
            <TutorLine turn={turn} lang={lang} />
          ) : (
            <LearnerLine turn={turn} lang={lang} usedWords={usedWords} corrections={corrections} />
          )}
        </View>
      )}
    />
  );
}

function TutorLine({ turn: { text, translation }, lang }: { turn: CallTurn; lang: TargetLanguage }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Card className="shrink rounded-bl-md py-2.5">
        <AppText variant="bodyStrong" accessibilityLabel={t("call.tutorLine", { text })} accessibilityLanguage={lang}>
          {text}
        </AppText>
        {translation ? (
          <AppText variant="caption" color="muted" className="mt-0.5">
            {translation}
          </AppText>
        ) : null}
      </Card>
      <SpeakButton text={text} lang={lang} isTinted={false} />
    </View>
  );
}
