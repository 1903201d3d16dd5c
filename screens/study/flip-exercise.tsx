import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SpeakButton } from "@/components/speak-button";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Picture } from "@/components/ui/picture";
import { Touchable } from "@/components/ui/touchable";
import { ExampleText } from "@/components/words/example";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { useServices } from "@/hooks/use-services";
import { getTermUtterance } from "@/lib/audio/word-utterances";
import { getProgressPercent, type Grade } from "@/lib/review/schedule-review";
import type { StudyCard } from "@/lib/study/study-card";
import { mergeClasses } from "@/lib/theme/merge-classes";

import { CollectionBadge } from "./collection-badge";
import { FlipView } from "./flip-view";
import { getGradeOptions, GradeButtons } from "./grade-buttons";
import { PromptText } from "./prompt-text";
import { SessionLayout } from "./session-layout";
import { SwipeView } from "./swipe-view";
import { useStudySession } from "./use-study-session";

const SPEAK_BUTTON_SIZE = 56;

export function FlipExercise({ card }: { card: StudyCard }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { session, state } = useStudySession();
  const { isFlipped } = state;
  const { again, good } = getGradeOptions(card);
  const gradeQuestion = t(card.isPractice ? "study.flip.practiceQuestion" : "study.flip.gradeQuestion");

  function flipCard() {
    haptics.play("light");
    void session.flipCard();
  }

  function submitGrade(grade: Grade) {
    haptics.play("light");
    return session.submitResponse(card, { kind: "grade", grade });
  }

  const footer = (
    <>
      <AppText variant="bodyStrong" color="muted" maxFontSizeMultiplier={1.4} className="text-center">
        {isFlipped ? gradeQuestion : t("study.flip.instruction")}
      </AppText>
      {isFlipped ? (
        <GradeButtons card={card} onGrade={submitGrade} />
      ) : (
        // As high as the grade buttons, so that the card keeps its size during the flip.
        <Button label={t("study.flip.showAnswer")} className="min-h-16 rounded-option" onPress={flipCard} />
      )}
    </>
  );

  return (
    <SessionLayout footer={footer}>
      <SwipeView isFlipped={isFlipped} leftOption={again} rightOption={good} onFlip={flipCard} onSwipe={submitGrade}>
        <FlipView
          isFlipped={isFlipped}
          front={<CardFront card={card} onFlip={flipCard} />}
          back={<CardBack card={card} />}
        />
      </SwipeView>
    </SessionLayout>
  );
}

function CardFront({ card, onFlip }: { card: StudyCard; onFlip: () => void }) {
  const { t } = useTranslation();
  const { word } = card;
  return (
    <CardFace card={card}>
      <PromptText text={word.term} lang={word.collection.lang} />
      <View className="z-10">
        <SpeakButton {...getTermUtterance(word)} size={SPEAK_BUTTON_SIZE} />
      </View>
      <View aria-hidden className="mt-auto flex-row items-center gap-1.5">
        <Icon name="sync" size={15} color="muted" />
        <AppText variant="caption" color="muted">
          {t("study.flip.tapHint")}
        </AppText>
      </View>
      {/* Covers the card, below the audio button. Assistive technology uses the footer's button instead. */}
      <Touchable
        aria-hidden
        focusable={false}
        accessibilityLabel={t("study.flip.tapHint")}
        onPress={onFlip}
        className="absolute inset-0"
      />
    </CardFace>
  );
}

function CardBack({ card }: { card: StudyCard }) {
  const { t } = useTranslation();
  const { word } = card;
  const { again, good } = getGradeOptions(card);
  const isShortWindow = useIsShortWindow();
  return (
    <CardFace card={card}>
      <PromptText text={word.term} lang={word.collection.lang} maxVariant="title" />
      <SpeakButton {...getTermUtterance(word)} size={SPEAK_BUTTON_SIZE} />
      <View className="max-h-7 w-full grow justify-center">
        <View className="h-px bg-border" />
      </View>
      <View className={mergeClasses("max-w-full items-center gap-2.5", isShortWindow && "flex-row")}>
        {word.picture ? <Picture name={word.picture} size={isShortWindow ? 40 : 96} /> : null}
        <PromptText text={word.translation} lang={word.translationLang} maxVariant="heading" color="primary" />
      </View>
      <ExampleText word={word} className="text-center" />
      <View aria-hidden className="mt-auto w-full flex-row items-center gap-1.5">
        <Icon name="arrow-back" size={15} color="muted" />
        <AppText variant="caption" color="muted" className="grow">
          {t(again.labelKey)}
        </AppText>
        <AppText variant="caption" color="muted">
          {t(good.labelKey)}
        </AppText>
        <Icon name="arrow-forward" size={15} color="muted" />
      </View>
    </CardFace>
  );
}

function CardFace({ card, children }: PropsWithChildren<{ card: StudyCard }>) {
  return (
    <Card className="grow items-center gap-3 rounded-sheet border-primary-outline px-5">
      <View className="mb-auto w-full flex-row items-center justify-between gap-3">
        <CollectionBadge collection={card.word.collection} />
        <CardStatus card={card} />
      </View>
      {children}
    </Card>
  );
}

function CardStatus({ card: { word, isPractice } }: { card: StudyCard }) {
  const { t } = useTranslation();
  const isScheduled = word.state.stage !== "new" && !isPractice;
  return (
    <AppText
      variant="captionStrong"
      color={isScheduled ? "muted" : "primary"}
      maxFontSizeMultiplier={1.3}
      className="shrink-0"
    >
      {isScheduled
        ? t("study.flip.learnedPercent", { percent: Math.round(getProgressPercent(word.state)) })
        : t(isPractice ? "study.practice" : "study.teach.new")}
    </AppText>
  );
}
