import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { getCurrentAnswer } from "@/lib/study/session-state";
import { getExpectedWord, type StudyCard } from "@/lib/study/study-card";

import { AnswerComparison } from "./answer-comparison";
import { AnswerInput } from "./answer-input";
import { TranslationPrompt } from "./prompt-panel";
import { QuizInstruction } from "./quiz-instruction";
import { SessionLayout } from "./session-layout";
import { useStudySession } from "./use-study-session";

export function TypeExercise({ card }: { card: StudyCard }) {
  return (
    <TypedAnswerLayout card={card}>
      <TranslationPrompt word={card.word} />
    </TypedAnswerLayout>
  );
}

/** Takes and checks a typed answer. Children are the prompt. */
export function TypedAnswerLayout({ card, children }: PropsWithChildren<{ card: StudyCard }>) {
  const { t } = useTranslation();
  const { session, state } = useStudySession();
  // The text outlives the input, so that Undo restores it.
  const [text, setText] = useState("");
  const feedback = getCurrentAnswer(state)?.feedback;
  const word = getExpectedWord(card);

  const input = (
    <AnswerInput
      text={text}
      lang={word.collection.lang}
      onChangeText={setText}
      onSubmit={() => session.submitResponse(card, { kind: "text", text })}
    />
  );

  return (
    <SessionLayout footer={input}>
      <QuizInstruction card={card}>
        {!feedback && (
          <Button
            label={t("study.type.skip")}
            variant="plain"
            size="compact"
            className="-my-2 -mr-2"
            onPress={() => session.submitResponse(card, { kind: "skip" })}
          />
        )}
      </QuizInstruction>
      {children}
      {feedback && (
        <View className="mt-2.5">
          <AnswerComparison word={word} feedback={feedback} />
        </View>
      )}
    </SessionLayout>
  );
}
