import { compact, uniq } from "es-toolkit";
import type { TFunction } from "i18next";

import { getBaseTerm } from "@/lib/study/answer-text";
import { diffAnswer } from "@/lib/study/diff-answer";
import type { Feedback } from "@/lib/study/evaluate-response";
import { getCardPosition, getCurrentAnswer, type SessionState } from "@/lib/study/session-state";
import type { StudyCard } from "@/lib/study/study-card";
import type { Word } from "@/lib/words/word";

export function formatInstruction(t: TFunction, { mechanic, word }: StudyCard): string {
  return mechanic === "type" ? t(`study.type.instruction.${word.collection.lang}`) : t(`study.${mechanic}.instruction`);
}

/** Explains the mistake in a typed answer. Returns an empty string if there is nothing to add to the verdict. */
export function formatMistake(t: TFunction, word: Word, { verdict, typedText = "", confusedWord }: Feedback): string {
  return joinSentences([
    verdict === "accent" && t("study.feedback.accent", { letters: listMissedLetters(typedText, word).join(", ") }),
    verdict === "typo" && t("study.feedback.typo"),
    confusedWord &&
      t("study.feedback.confusedWord", { term: confusedWord.term, translation: confusedWord.translation }),
  ]);
}

/** Returns the screen reader's text for the current step of `card`: its prompt, its back or its feedback. */
export function formatAnnouncement(t: TFunction, card: StudyCard, state: SessionState): string {
  const { word, mechanic } = card;
  const meaning = `${word.term} ${t("study.means", { translation: word.translation })}`;
  const feedback = getCurrentAnswer(state)?.feedback;

  if (feedback) {
    const letters = [...getBaseTerm(word.term, word.collection.lang)].join(", ");
    return joinSentences([
      `${t(`study.verdicts.${feedback.verdict}`)}.`,
      meaning,
      formatMistake(t, word, feedback),
      feedback.verdict === "typo" && t("study.feedback.spelling", { letters }),
    ]);
  }
  if (state.isFlipped) return joinSentences([meaning, word.example]);

  const instruction = formatInstruction(t, card);
  const prompts = {
    flip: [word.term, instruction],
    choice: [instruction, word.term],
    type: [instruction, word.translation],
    listen: [instruction, t("study.listen.play")],
  };
  const position = t("study.position", getCardPosition(state));
  return compact([position, card.isPractice && t("study.practice"), ...prompts[mechanic]]).join(". ");
}

function listMissedLetters(typedText: string, word: Word): string[] {
  const segments = diffAnswer(typedText, word).expected.filter((segment) => segment.isHighlighted);
  return uniq(segments.flatMap((segment) => [...segment.text.trim()]));
}

function joinSentences(sentences: (string | false | null | undefined)[]): string {
  return compact(sentences).join(" ");
}
