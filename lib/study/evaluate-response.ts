import type { Database } from "@/lib/database/database";
import { GRADES, type Grade } from "@/lib/review/schedule-review";
import type { Word } from "@/lib/words/word";

import { checkTypedAnswer, type TypedAnswerResult } from "./check-typed-answer";
import { listTypedWordCandidates } from "./study-queries";

export type CardResponse =
  | { kind: "grade"; grade: Grade }
  | { kind: "option"; wordId: string }
  | { kind: "text"; text: string }
  | { kind: "skip" };

export type Verdict = TypedAnswerResult["verdict"] | "skipped";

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
  accent: GRADES.hard,
  typo: GRADES.hard,
  wrong: GRADES.again,
  skipped: GRADES.again,
};

export async function evaluateResponse(database: Database, word: Word, response: CardResponse): Promise<Evaluation> {
  switch (response.kind) {
    case "grade":
      return { grade: response.grade, feedback: null };
    case "skip":
      return gradeQuiz({ verdict: "skipped" });
    case "option":
      return gradeQuiz({ verdict: response.wordId === word.id ? "correct" : "wrong", selectedWordId: response.wordId });
    case "text": {
      const knownWords = await listTypedWordCandidates(database, word.collection.lang, response.text);
      return gradeQuiz({ ...checkTypedAnswer(response.text, word, knownWords), typedText: response.text });
    }
  }
}

function gradeQuiz(feedback: Feedback): Evaluation {
  return { grade: GRADES_BY_VERDICT[feedback.verdict], feedback };
}
