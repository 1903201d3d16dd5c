import { compact, uniq } from "es-toolkit";
import type { TFunction } from "i18next";

import { isMistake } from "@/lib/mistakes/mistake";
import { isTricky } from "@/lib/review/tricky-words";
import { getBaseTerm } from "@/lib/study/answer-text";
import { diffAnswer } from "@/lib/study/diff-answer";
import type { Feedback } from "@/lib/study/evaluate-response";
import { getCardPosition, getCurrentAnswer, type SessionState } from "@/lib/study/session-state";
import { getExpectedWord, type ClozeCard, type SpeakCard, type StudyCard } from "@/lib/study/study-card";
import type { Word } from "@/lib/words/word";

export function formatInstruction(t: TFunction, card: StudyCard): string {
  const { mechanic, word } = card;
  if (isMistake(word) && (mechanic === "choice" || mechanic === "type" || mechanic === "speak")) {
    return t(`mistakes.instructions.${mechanic}`);
  }
  if (mechanic === "speak" && card.isRecall) return t(`study.speak.recallInstruction.${word.collection.lang}`);
  if (mechanic === "choice" && word.translationLang === word.collection.lang)
    return t("study.choice.definitionInstruction");
  if (mechanic === "teach") return t(isTricky(word.state) ? "study.teach.tricky" : "study.teach.new");
  return mechanic === "type" ? t(`study.type.instruction.${word.collection.lang}`) : t(`study.${mechanic}.instruction`);
}

/** Returns the text that decides which word fills the blank. */
export function formatClozeHint(t: TFunction, { exampleTranslation, translation }: Word): string {
  return exampleTranslation ?? t("study.cloze.hint", { translation });
}

/** Names the blank in the language of the sentence, so that one voice reads both. */
export function formatClozeSentence(t: TFunction, { blank, word }: ClozeCard): string {
  return `${blank.before}(${t("study.cloze.blank", { lng: word.collection.lang })})${blank.after}`;
}

/** Returns the meaning of the card's text, or at least that of its term. */
export function formatSpeakCaption(t: TFunction, { text, word }: SpeakCard): string {
  return text === word.term ? word.translation : (word.exampleTranslation ?? formatMeaning(t, word));
}

/** Explains the mistake in a typed answer. Returns an empty string if there is nothing to add to the verdict. */
export function formatMistake(t: TFunction, card: StudyCard, feedback: Feedback): string {
  const { verdict, typedText = "", confusedWord } = feedback;
  const word = getExpectedWord(card);
  return joinSentences([
    verdict === "accent" && t("study.feedback.accent", { letters: listMissedLetters(typedText, word).join(", ") }),
    verdict === "typo" && t("study.feedback.typo"),
    verdict === "form" && t("study.feedback.form", { form: word.term }),
    confusedWord &&
      t("study.feedback.confusedWord", { term: confusedWord.term, translation: confusedWord.translation }),
  ]);
}

/** Returns the screen reader's text for the current step of `card`: its prompt, its back or its feedback. */
export function formatAnnouncement(t: TFunction, card: StudyCard, state: SessionState): string {
  const { word } = card;
  const feedback = getCurrentAnswer(state)?.feedback;
  if (feedback) {
    const letters = [...getBaseTerm(getExpectedWord(card).term, word.collection.lang)].join(", ");
    return joinSentences([
      `${t(`study.verdicts.${feedback.verdict}`)}.`,
      card.mechanic === "cloze" && word.example,
      formatMeaning(t, word),
      formatMistake(t, card, feedback),
      feedback.verdict === "typo" && t("study.feedback.spelling", { letters }),
    ]);
  }
  if (state.isFlipped) return formatExplanation(t, word);

  const position = t("study.position", getCardPosition(state));
  const [instruction, prompt] = [formatInstruction(t, card), formatPrompt(t, card)];
  // The instruction of a flip card is a question about its term.
  const question = card.mechanic === "flip" ? [prompt, instruction] : [instruction, prompt];
  return compact([position, card.isPractice && t("study.practice"), ...question]).join(". ");
}

function formatPrompt(t: TFunction, card: StudyCard): string {
  switch (card.mechanic) {
    case "teach":
      return formatExplanation(t, card.word);
    case "flip":
    case "choice":
      return isMistake(card.word) ? t("mistakes.origin") : card.word.term;
    case "type":
      return isMistake(card.word) ? card.word.incorrectText : card.word.translation;
    case "speak":
      return card.isRecall ? card.word.translation : card.text;
    case "listen":
      return t("study.listen.play");
    case "cloze":
      return joinSentences([formatClozeSentence(t, card), formatClozeHint(t, card.word)]);
  }
}

function formatMeaning(t: TFunction, word: Word): string {
  const { term, translation } = word;
  if (isMistake(word)) return `${term}. ${translation}`;
  return `${term} ${t("study.means", { translation })}`;
}

function formatExplanation(t: TFunction, word: Word): string {
  return joinSentences([formatMeaning(t, word), word.example, word.exampleTranslation]);
}

function listMissedLetters(typedText: string, word: Word): string[] {
  const segments = diffAnswer(typedText, word).expected.filter((segment) => segment.isHighlighted);
  return uniq(segments.flatMap((segment) => [...segment.text.trim()]));
}

function joinSentences(sentences: (string | false | null | undefined)[]): string {
  return compact(sentences).join(" ");
}
