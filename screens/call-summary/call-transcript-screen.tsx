import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { SpeakButton } from "@/components/speak-button";
import { LearnerLine } from "@/components/transcript/learner-line";
import { TutorText, type WordSelection } from "@/components/transcript/tutor-text";
import { WordMeaningSheet } from "@/components/transcript/word-meaning-sheet";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { useAccount } from "@/hooks/use-account";
import { useCallTitle } from "@/hooks/use-missions";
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
  const { wordPlayer } = useAccount();
  const title = useCallTitle(call);
  const [wordSelection, setWordSelection] = useState<WordSelection | null>(null);
  return (
    <>
      <FlashList
        data={call.turns}
        keyExtractor={(turn) => turn.id}
        getItemType={(turn) => turn.speaker}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <AppText variant="caption" color="muted" className="mb-4 text-center">
            {title} · {t("call.summary.date", { date: new Date(call.startedAt) })}
          </AppText>
        }
        renderItem={({ item: turn }) => (
          <View className="pb-3">
            {turn.speaker === "tutor" ? (
              <TutorLine turn={turn} lang={lang} onSelectWord={setWordSelection} />
            ) : (
              <LearnerLine turn={turn} lang={lang} usedWords={usedWords} corrections={corrections} />
            )}
          </View>
        )}
      />
      {wordSelection && (
        <WordMeaningSheet
          call={call}
          selection={wordSelection}
          onPlay={(text) => void wordPlayer.play({ text, lang })}
          onClose={() => setWordSelection(null)}
        />
      )}
    </>
  );
}

interface TutorLineProps {
  turn: CallTurn;
  lang: TargetLanguage;
  onSelectWord: (selection: WordSelection) => void;
}

function TutorLine({ turn, lang, onSelectWord }: TutorLineProps) {
  const { text, translation } = turn;
  return (
    <View className="flex-row items-center gap-1">
      <Card className="shrink rounded-bl-md py-2.5">
        <TutorText turn={turn} lang={lang} variant="bodyStrong" onSelectWord={onSelectWord} />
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
