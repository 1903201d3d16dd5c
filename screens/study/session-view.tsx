import { useNavigation } from "@react-navigation/native";
import { range } from "es-toolkit";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { EmptyState } from "@/components/empty-state";
import { StepBar } from "@/components/missions/step-bar";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useAnnouncement } from "@/hooks/use-announcement";
import { isMistake } from "@/lib/mistakes/mistake";
import { getCardPosition, getCurrentAnswer, getRoundProgress } from "@/lib/study/session-state";
import type { StudyCard } from "@/lib/study/study-card";
import type { ScreenProps } from "@/navigation/routes";

import { ClozeExercise } from "./cloze-exercise";
import { FlipExercise } from "./flip-exercise";
import { MistakeChoiceExercise, MistakeTypeExercise } from "./mistake-exercise";
import { OptionExercise } from "./option-exercise";
import { SessionLayout } from "./session-layout";
import { SessionSummary, type SessionSummaryProps } from "./session-summary";
import { SpeakExercise } from "./speak-exercise";
import { TypeExercise } from "./type-exercise";
import { useCardSpeech } from "./use-card-speech";
import { useStudySession } from "./use-study-session";
import { WordIntroduction } from "./word-introduction";

export function SessionView(summaryProps: SessionSummaryProps) {
  const { card, stepIndex, phase } = useStudySession().state;
  const navigation = useNavigation<ScreenProps<"Study">["navigation"]>();
  const hasCard = phase !== "summary";
  useEffect(() => navigation.setParams({ hasCard }), [navigation, hasCard]);

  return (
    <ScreenContainer header={<SessionHeader />} isScrollable={false}>
      <SaveFailureNotice />
      {card && <Exercise key={`${stepIndex} ${card.word.id}`} card={card} />}
      {phase === "break" && <RoundBreak />}
      {phase === "summary" && <SessionSummary {...summaryProps} />}
    </ScreenContainer>
  );
}

function Exercise({ card }: { card: StudyCard }) {
  useCardSpeech(card);
  const { word } = card;
  switch (card.mechanic) {
    case "teach":
      return <WordIntroduction card={card} />;
    case "flip":
      return <FlipExercise card={card} />;
    case "choice":
      return isMistake(word) ? <MistakeChoiceExercise card={card} /> : <OptionExercise card={card} />;
    case "listen":
      return <OptionExercise card={card} />;
    case "type":
      return isMistake(word) ? <MistakeTypeExercise card={card} mistake={word} /> : <TypeExercise card={card} />;
    case "cloze":
      return <ClozeExercise card={card} />;
    case "speak":
      return <SpeakExercise card={card} />;
  }
}

function SessionHeader() {
  const { t } = useTranslation();
  const { session, state } = useStudySession();
  const { isAudioEnabled } = state;
  const { position, total } = getCardPosition(state);
  const finishedCount = state.card && !getCurrentAnswer(state) ? position - 1 : position;

  const actions = (
    <>
      <IconButton
        accessibilityLabel={t("study.undoLastAnswer")}
        icon="arrow-undo-outline"
        iconSize={22}
        color="muted"
        disabled={state.checkpoint === null}
        onPress={() => void session.undoAnswer()}
      />
      <IconButton
        accessibilityLabel={t(isAudioEnabled ? "study.turnSoundOff" : "study.turnSoundOn")}
        icon={isAudioEnabled ? "volume-medium-outline" : "volume-mute-outline"}
        color="muted"
        onPress={() => void session.setAudioEnabled(!isAudioEnabled)}
      />
    </>
  );

  return (
    <ScreenHeader exitKind="close" trailing={actions}>
      {total > 0 && (
        <View className="flex-row items-center gap-3">
          <ProgressBar
            accessibilityLabel={t("study.position", { position, total })}
            percent={(finishedCount / total) * 100}
            className="h-2 flex-1"
          />
          <AppText aria-hidden variant="captionStrong" color="muted" maxFontSizeMultiplier={1.3}>
            {position} / {total}
          </AppText>
        </View>
      )}
    </ScreenHeader>
  );
}

function RoundBreak() {
  const { t } = useTranslation();
  const { session, state } = useStudySession();
  const { finishedCount, roundCount, remainingWordCount } = getRoundProgress(state);
  const title = t("study.round.title", { finishedCount, roundCount });
  const message = t("study.round.remainingCount", { count: remainingWordCount });
  useAnnouncement(`${title}. ${message}`);

  const footer = (
    <>
      <Button label={t("study.round.next")} onPress={session.startNextRound} />
      <Button label={t("study.round.stop")} variant="plain" className="min-h-11" onPress={session.endSession} />
    </>
  );

  return (
    <SessionLayout footer={footer}>
      <EmptyState expression="happy" title={title} message={message}>
        <StepBar steps={range(roundCount).map((index) => index < finishedCount)} hue="success" className="h-2" />
      </EmptyState>
    </SessionLayout>
  );
}

function SaveFailureNotice() {
  const { t } = useTranslation();
  const failure = useStore(useStudySession().session.saveFailure);
  if (!failure) return null;
  return (
    <View className="px-4 pb-2">
      <Notice message={t("study.saveFailed")}>
        <Button label={t("common.retry")} icon="refresh" size="compact" onPress={failure.retry} />
      </Notice>
    </View>
  );
}
