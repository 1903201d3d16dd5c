import type { Database } from "@/lib/database/database";
import { GRADES, type Grade } from "@/lib/review/schedule-review";

import { checkTypedAnswer, type TypedAnswerResult } from "./check-typed-answer";
import { isFormOfTerm } from "./cloze";
import { getExpectedWord, type StudyCard } from "./study-card";
import { listTypedWordCandidates } from "./study-queries";

export type CardResponse =
  | { kind: "grade"; grade: Grade }
  | { kind: "option"; wordId: string }
  | { kind: "text"; text: string }
  | { kind: "skip" };

/** "form" is the right word in a form that its sentence does not have. "accepted" is the learner's own verdict. */
export type Verdict = TypedAnswerResult["verdict"] | "form" | "accepted" | "skipped";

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
    case "skip":
      return gradeQuiz({ verdict: "skipped" });
    case "option":
      return gradeQuiz({ verdict: response.wordId === word.id ? "correct" : "wrong", selectedWordId: response.wordId });
    case "text": {
      const knownWords = await listTypedWordCandidates(database, word.collection.lang, response.text);
      const result = checkTypedAnswer(response.text, getExpectedWord(card), knownWords);
      const isSameSpelling = result.verdict === "correct" || result.verdict === "accent";
      const isOtherForm = card.mechanic === "cloze" && !isSameSpelling && isFormOfTerm(response.text, word);
      return gradeQuiz({ ...(isOtherForm ? { verdict: "form" } : result), typedText: response.text });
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
