import { useTranslation } from "react-i18next";

import { Luna } from "@/components/luna/luna";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { markCorrection } from "@/lib/call/mark-correction";
import type { Mistake } from "@/lib/mistakes/mistake";
import type { StudyCard } from "@/lib/study/study-card";

import { PromptPanel } from "./prompt-panel";
import { QuizInstruction } from "./quiz-instruction";
import { QuizOptions } from "./quiz-options";
import { SessionLayout } from "./session-layout";
import { TypedAnswerLayout } from "./type-exercise";
import { useStudySession } from "./use-study-session";

/** The learner picks their own sentence or its correction. */
export function MistakeChoiceExercise({ card }: { card: StudyCard }) {
  const { t } = useTranslation();
  const { session } = useStudySession();
  const footer = (
    <Button label={t("mistakes.remove")} variant="plain" onPress={() => session.skipWord(card, "pause")} />
  );
  return (
    <SessionLayout footer={footer}>
      <QuizInstruction card={card} />
      <PromptPanel maxHeight={300} className="mb-3">
        <Luna size={112} />
        <AppText color="muted" className="text-center">
          {t("mistakes.origin")}
        </AppText>
      </PromptPanel>
      <QuizOptions card={card} />
    </SessionLayout>
  );
}

/** The learner types the correction of their own sentence, whose wrong words are struck through. */
export function MistakeTypeExercise({ card, mistake }: { card: StudyCard; mistake: Mistake }) {
  const segments = markCorrection({ originalText: mistake.incorrectText, correctedText: mistake.term });
  return (
    <TypedAnswerLayout card={card}>
      <PromptPanel>
        <AppText variant="heading" accessibilityLanguage={mistake.collection.lang} className="text-center">
          {segments.map(({ text, change }, index) => [
            change === "none" && text,
            change === "removed" && (
              <AppText key={index} variant="heading" color="error" className="line-through">
                {text}
              </AppText>
            ),
            change !== "added" && " ",
          ])}
        </AppText>
      </PromptPanel>
    </TypedAnswerLayout>
  );
}
