import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useServices } from "@/hooks/use-services";
import type { Grade } from "@/lib/review/schedule-review";
import type { StudyCard } from "@/lib/study/study-card";

import { CardBack, CardFront } from "./card-faces";
import { FlipView } from "./flip-view";
import { GradeButtons } from "./grade-buttons";
import { getGradeOptions } from "./grade-options";
import { SessionLayout } from "./session-layout";
import { SwipeView } from "./swipe-view";
import { useStudySession } from "./use-study-session";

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
