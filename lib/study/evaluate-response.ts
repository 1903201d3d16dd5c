import type { Database } from "@/lib/database/database";
import { checkTypedCorrection, isMistake } from "@/lib/mistakes/mistake";
import { GRADES, type Grade } from "@/lib/review/schedule-review";

import { checkTypedAnswer, type TypedAnswerResult } from "./check-typed-answer";
import { checkClozeAnswer } from "./cloze";
import type { StudyCard } from "./study-card";
import { listTypedWordCandidates } from "./study-queries";

export type CardResponse =
  | { kind: "grade"; grade: Grade }
  | { kind: "option"; wordId: string }
  | { kind: "text"; text: string }
  // Only an accepted attempt is a response, because a miss can be the recognizer's error.
  | { kind: "speech" }
  | { kind: "skip" };

/** "accepted" is the learner's own verdict on a typed answer. */
export type Verdict = TypedAnswerResult["verdict"] | "accepted" | "skipped";

export interface Feedback extends Pick<TypedAnswerResult, "confusedWord"> {
  verdict: Verdict;
  selectedWordId?: string;
  typedText?: string;
}

export interface Evaluation {
  grade: Grade;
  /** Null when the learner chose the grade. */
  feedback: Feedback | null;
}

const GRADES_BY_VERDICT: Record<Verdict, Grade> = {
  correct: GRADES.good,
  synonym: GRADES.good,
  accepted: GRADES.good,
  form: GRADES.hard,
  accent: GRADES.hard,
  typo: GRADES.hard,
  wrong: GRADES.again,
  skipped: GRADES.again,
};

export async function evaluateResponse(
  database: Database,
  card: StudyCard,
  response: CardResponse,
): Promise<Evaluation> {
  const { word } = card;
  switch (response.kind) {
    case "grade":
      return { grade: response.grade, feedback: null };
    case "speech":
      return gradeQuiz({ verdict: "correct" });
    case "skip":
      return gradeQuiz({ verdict: "skipped" });
    case "option":
      return gradeQuiz({ verdict: response.wordId === word.id ? "correct" : "wrong", selectedWordId: response.wordId });
    case "text": {
      if (isMistake(word)) {
        return gradeQuiz({ verdict: checkTypedCorrection(response.text, word), typedText: response.text });
      }
      const knownWords = await listTypedWordCandidates(database, word.collection.lang, response.text);
      const result =
        card.mechanic === "cloze"
          ? checkClozeAnswer(response.text, word, card.blank, knownWords)
          : checkTypedAnswer(response.text, word, knownWords);
      return gradeQuiz({ ...result, typedText: response.text });
    }
  }
}

/** Whether the learner may overrule the verdict, because a typed answer can be right in a way that is not listed. */
export function canAcceptAnswer({ verdict, typedText }: Feedback): boolean {
  return typedText !== undefined && (verdict === "wrong" || verdict === "form");
}

export function gradeQuiz(feedback: Feedback): Evaluation {
  return { grade: GRADES_BY_VERDICT[feedback.verdict], feedback };
}
