import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MicrophoneControl } from "@/components/speaking/microphone-control";
import { SpokenSentence } from "@/components/speaking/spoken-sentence";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Picture } from "@/components/ui/picture";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { useSpeaking, type Speaking } from "@/hooks/use-speaking";
import { useToast } from "@/hooks/use-toast";
import { getCurrentAnswer } from "@/lib/study/session-state";
import type { SpeakCard } from "@/lib/study/study-card";

import { formatSpeakCaption } from "./card-text";
import { GradeButtons } from "./grade-buttons";
import { PromptPanel, TranslationPrompt } from "./prompt-panel";
import { QuizInstruction } from "./quiz-instruction";
import { SessionLayout } from "./session-layout";
import { useStudySession } from "./use-study-session";

/** The learner says the card's text. Only an accepted attempt or their own grade answers it. */
export function SpeakExercise({ card }: { card: SpeakCard }) {
  const { t } = useTranslation();
  const { state } = useStudySession();
  const speaking = useSpeakCard(card);
  const { word, text, isRecall } = card;
  const isTextShown = !isRecall || state.isFlipped || getCurrentAnswer(state) !== undefined;
  const isShortWindow = useIsShortWindow();

  return (
    <SessionLayout
      footer={state.isFlipped ? <SelfGrading card={card} /> : <AttemptControls card={card} speaking={speaking} />}
    >
      <QuizInstruction card={card} />
      {isTextShown ? (
        <PromptPanel className="gap-5">
          {!isShortWindow && word.picture ? <Picture name={word.picture} size={112} /> : null}
          <SpokenSentence speaking={speaking} text={text} caption={formatSpeakCaption(t, card)} />
        </PromptPanel>
      ) : (
        <TranslationPrompt word={word} />
      )}
    </SessionLayout>
  );
}

/** Answers `card` when an attempt is accepted, and replaces it when speaking turns out to be impossible. */
function useSpeakCard(card: SpeakCard): Speaking {
  const { t } = useTranslation();
  const toast = useToast();
  const { session, state } = useStudySession();
  const speaking = useSpeaking(card.expectation);
  const { controller } = speaking;
  const isAnswered = getCurrentAnswer(state) !== undefined;
  // Undo removes the answer without replacing the card.
  useEffect(() => {
    if (!isAnswered) controller.resetAttempt();
  }, [isAnswered, controller]);
  useEffect(
    () =>
      controller.state.subscribe(({ status }) => {
        if (status === "accepted") void session.submitResponse(card, { kind: "speech" });
        if (status !== "denied" && status !== "unavailable") return;
        toast.showInfo(t(`speaking.skipReasons.${status}`));
        void session.disableSpeaking();
      }),
    [card, controller, session, t, toast],
  );
  return speaking;
}

function AttemptControls({ card: { isRecall }, speaking }: { card: SpeakCard; speaking: Speaking }) {
  const { t } = useTranslation();
  const { session } = useStudySession();
  const hasMissed = speaking.status === "missed" || speaking.status === "no_speech";

  function startSelfGrading() {
    speaking.controller.resetAttempt();
    void session.flipCard();
  }

  return (
    <>
      <MicrophoneControl speaking={speaking} />
      <View className="-mx-3 flex-row flex-wrap justify-center gap-x-2">
        {(isRecall || hasMissed) && (
          <Button
            label={t(isRecall ? "study.flip.showAnswer" : "speaking.selfGrade")}
            variant={hasMissed ? "tinted" : "plain"}
            size="compact"
            onPress={startSelfGrading}
          />
        )}
        <Button label={t("speaking.skip")} variant="plain" size="compact" onPress={session.disableSpeaking} />
      </View>
    </>
  );
}

function SelfGrading({ card }: { card: SpeakCard }) {
  const { t } = useTranslation();
  const { session } = useStudySession();
  return (
    <>
      <AppText variant="bodyStrong" color="muted" maxFontSizeMultiplier={1.4} className="text-center">
        {t(card.isPractice ? "speaking.practiceQuestion" : "study.flip.gradeQuestion")}
      </AppText>
      <GradeButtons card={card} onGrade={(grade) => void session.submitResponse(card, { kind: "grade", grade })} />
    </>
  );
}
