import { sortBy } from "es-toolkit";

import type { Expectation } from "@/lib/api/schema.gen";
import { buildMistakeOptions, isMistake } from "@/lib/mistakes/mistake";
import type { Word } from "@/lib/words/word";

import { findBlank, type Blank } from "./cloze";
import { buildQuizOptions } from "./quiz-options";
import type { SessionStep } from "./session-steps";

/** A word is young until its interval reaches this, which takes three Good reviews. */
const MATURE_INTERVAL_DAYS = 6;

interface SpeakExercise {
  mechanic: "speak";
  /** The example, the term or the corrected sentence. */
  text: string;
  /** Whether the learner gets only the translation, instead of repeating `text`. */
  isRecall: boolean;
  expectation: Expectation;
}

type Exercise = {
  /** Empty unless the learner picks the answer. */
  options: Word[];
} & (
  { mechanic: "teach" | "flip" | "choice" | "type" | "listen" } | { mechanic: "cloze"; blank: Blank } | SpeakExercise
);

/** A word, and how the session presents it. */
export type StudyCard = Pick<SessionStep, "word" | "isPractice"> & Exercise;

export type ClozeCard = Extract<StudyCard, { mechanic: "cloze" }>;

export type SpeakCard = Extract<StudyCard, { mechanic: "speak" }>;

const MECHANICS_BY_PURPOSE: Record<SessionStep["purpose"], Exercise["mechanic"][]> = {
  teach: ["teach"],
  recognize: ["choice", "cloze", "listen"],
  produce: ["speak", "type", "cloze"],
  review: ["flip", "choice", "type", "listen", "cloze", "speak"],
};

interface CardRequest {
  step: SessionStep;
  /** The answered cards of the session, in order. */
  previousCards: StudyCard[];
  /** The words of the earlier steps. */
  shownWords: Word[];
  optionCandidates: Word[];
  canListen: boolean;
  canSpeak: boolean;
}

/** Uses the least recently used mechanic that works, preferring one that the word has not had. Flip always works. */
export function createStudyCard(request: CardRequest): StudyCard {
  const { step, previousCards } = request;
  const { word, isPractice } = step;
  const previousMechanics = previousCards.map((card) => card.mechanic);
  const candidates = MECHANICS_BY_PURPOSE[step.purpose].map((mechanic) => ({
    mechanic,
    isRepeated: previousCards.some((card) => card.word === word && card.mechanic === mechanic),
    lastIndex: previousMechanics.lastIndexOf(mechanic),
  }));

  for (const { mechanic } of sortBy(candidates, ["isRepeated", "lastIndex"])) {
    const exercise = buildExercise(mechanic, request);
    if (exercise) return { ...exercise, word, isPractice };
  }
  return { mechanic: "flip", options: [], word, isPractice };
}

/** Returns the word that a typed answer is compared with. For a cloze card, its term is the form in the sentence. */
export function getExpectedWord(card: StudyCard): Word {
  return card.mechanic === "cloze" ? { ...card.word, term: card.blank.answer } : card.word;
}

function isYoung({ state }: Word): boolean {
  return state.intervalDays < MATURE_INTERVAL_DAYS;
}

/** Returns null when `mechanic` cannot work for the request. */
function buildExercise(mechanic: Exercise["mechanic"], request: CardRequest): Exercise | null {
  const { optionCandidates, shownWords, canListen, canSpeak } = request;
  const { word } = request.step;
  switch (mechanic) {
    case "teach":
    case "flip":
      return { mechanic, options: [] };
    case "type":
      return /[\p{L}\p{N}]/u.test(word.term) ? { mechanic, options: [] } : null;
    case "choice":
    case "listen": {
      if (isMistake(word)) return mechanic === "choice" ? { mechanic, options: buildMistakeOptions(word) } : null;
      if (mechanic === "listen" && !canListen) return null;
      const options = buildQuizOptions(word, optionCandidates, mechanic, shownWords);
      return options && { mechanic, options };
    }
    case "cloze": {
      const blank = findBlank(word);
      if (!blank) return null;
      const options = isYoung(word) ? buildQuizOptions(word, optionCandidates, mechanic, shownWords) : [];
      return options && { mechanic, options, blank };
    }
    case "speak":
      return canSpeak ? { ...buildSpeakExercise(word), options: [] } : null;
  }
}

function buildSpeakExercise(word: Word): SpeakExercise {
  const { term, example } = word;
  const { lang } = word.collection;
  const repetition = { mechanic: "speak", text: term, isRecall: false } as const;
  if (isMistake(word)) {
    return { ...repetition, expectation: { lang, sentence: term, incorrectSentence: word.incorrectText } };
  }
  if (isYoung(word) && example && findBlank(word)) {
    return { ...repetition, text: example, expectation: { lang, sentence: example, term } };
  }
  return { ...repetition, isRecall: !isYoung(word), expectation: { lang, term } };
}
