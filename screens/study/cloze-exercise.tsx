import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getCollectionStyle } from "@/components/collection-tile";
import { AppText } from "@/components/ui/app-text";
import { isPictureName, PictureTile } from "@/components/ui/picture";
import { TintedView } from "@/components/ui/tinted-view";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { getCurrentAnswer } from "@/lib/study/session-state";
import type { ClozeCard } from "@/lib/study/study-card";
import { splitWords } from "@/lib/words/term-notation";

import { formatClozeHint, formatClozeSentence } from "./card-text";
import { QuizInstruction } from "./quiz-instruction";
import { QuizOptions } from "./quiz-options";
import { SessionLayout } from "./session-layout";
import { TypedAnswerLayout } from "./type-exercise";
import { useStudySession } from "./use-study-session";

const MAX_LARGE_SENTENCE_LENGTH = 70;

/** The example with a blank for its word, which the learner picks or, without options, types. */
export function ClozeExercise({ card }: { card: ClozeCard }) {
  const isShortWindow = useIsShortWindow();
  const { word } = card;
  const isLarge = !isShortWindow && (word.example ?? "").length <= MAX_LARGE_SENTENCE_LENGTH;

  if (card.options.length === 0) {
    // A picture can spell its word, as that of "ATM" does, so a typed answer gets none.
    return (
      <TypedAnswerLayout card={card}>
        <View className="grow justify-center" style={{ gap: isLarge ? 12 : 2 }}>
          <Hint card={card} />
          <Sentence card={card} isLarge={isLarge} />
        </View>
      </TypedAnswerLayout>
    );
  }
  return (
    <SessionLayout footer={null}>
      <QuizInstruction card={card} />
      <View className="max-h-6 min-h-2 grow" />
      <View className="flex-row items-center gap-4">
        {isPictureName(word.picture) && (
          <PictureTile
            name={word.picture}
            hue={getCollectionStyle(word.collection).hue}
            size={isShortWindow ? 56 : 100}
          />
        )}
        <Hint card={card} />
      </View>
      <View className="max-h-7 min-h-2 grow" />
      <Sentence card={card} isLarge={isLarge} />
      <View className="min-h-3 grow" />
      <QuizOptions card={card} />
    </SessionLayout>
  );
}

function Hint({ card: { word } }: { card: ClozeCard }) {
  const { t } = useTranslation();
  return (
    <AppText color="muted" className="shrink text-[17px] leading-[24px]">
      {formatClozeHint(t, word)}
    </AppText>
  );
}

/** Each word is its own element, because a view inside a text does not align with its baseline on Android. */
function Sentence({ card, isLarge }: { card: ClozeCard; isLarge: boolean }) {
  const { t } = useTranslation();
  const isAnswered = getCurrentAnswer(useStudySession().state) !== undefined;
  const { before, answer, after } = card.blank;
  // Punctuation that touches the blank must wrap with it.
  const prefix = /\S*$/.exec(before)?.[0] ?? "";
  const suffix = /^\S*/.exec(after)?.[0] ?? "";
  const variant = isLarge ? "heading" : "subheading";
  const hue = isAnswered ? "success" : "primary";
  const renderWords = (text: string) =>
    splitWords(text).map((token, index) => (
      <AppText key={index} variant={variant} className="max-w-full">
        {token}
      </AppText>
    ));

  return (
    <View
      accessible
      accessibilityLabel={isAnswered ? before + answer + after : formatClozeSentence(t, card)}
      accessibilityLanguage={card.word.collection.lang}
      className="flex-row flex-wrap items-center gap-x-1.5"
      style={{ rowGap: isLarge ? 10 : 2 }}
    >
      {renderWords(before.slice(0, before.length - prefix.length))}
      <View className="max-w-full flex-row items-center gap-0.5">
        {renderWords(prefix)}
        <TintedView hue={hue} className="min-w-20 shrink items-center rounded-xl border px-3 py-1">
          <AppText variant={variant} color={hue}>
            {isAnswered ? answer : "\u00A0"}
          </AppText>
        </TintedView>
        {renderWords(suffix)}
      </View>
      {renderWords(after.slice(suffix.length))}
    </View>
  );
}
