import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Picture } from "@/components/ui/picture";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { getCurrentAnswer } from "@/lib/study/session-state";
import type { ClozeCard } from "@/lib/study/study-card";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { splitWords } from "@/lib/words/term-notation";

import { formatClozeHint, formatClozeSentence } from "./card-text";
import { PromptPanel } from "./prompt-panel";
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
        {/* Above a small phone's keyboard, the hint and two lines fit only without padding. */}
        <PromptPanel className={isShortWindow ? "mt-0 gap-0 px-1 py-0" : undefined}>
          <Hint card={card} />
          <Sentence card={card} isLarge={isLarge} />
        </PromptPanel>
      </TypedAnswerLayout>
    );
  }
  return (
    <SessionLayout footer={null}>
      <QuizInstruction card={card} />
      <PromptPanel maxHeight={isLarge ? 336 : undefined} className={mergeClasses("mb-3", isLarge && "gap-4")}>
        {word.picture ? <Picture name={word.picture} size={isLarge ? 104 : 48} /> : null}
        <Sentence card={card} isLarge={isLarge} />
        <Hint card={card} />
      </PromptPanel>
      <QuizOptions card={card} />
    </SessionLayout>
  );
}

function Hint({ card: { word } }: { card: ClozeCard }) {
  const { t } = useTranslation();
  return (
    <AppText color="muted" className="text-center">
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
      className="max-w-full flex-row flex-wrap items-center justify-center gap-x-1.5"
      style={{ rowGap: isLarge ? 6 : 2 }}
    >
      {renderWords(before.slice(0, before.length - prefix.length))}
      <View className="max-w-full flex-row items-center gap-0.5">
        {renderWords(prefix)}
        <View
          className={mergeClasses(
            "min-w-20 shrink items-center rounded-xl border bg-background px-3 py-1",
            isAnswered ? "border-success" : "border-primary",
          )}
        >
          <AppText variant={variant} color="success">
            {isAnswered ? answer : "\u00A0"}
          </AppText>
        </View>
        {renderWords(suffix)}
      </View>
      {renderWords(after.slice(suffix.length))}
    </View>
  );
}
