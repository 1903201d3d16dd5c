import type { Word } from "@/lib/words/word";

import { buildQuizOptions } from "./quiz-options";

const ROTATION = ["flip", "choice", "type", "listen"] as const;

type StudyMechanic = (typeof ROTATION)[number];

/** A word, and how the session asks for it. */
export interface StudyCard {
  word: Word;
  mechanic: StudyMechanic;
  /** Empty unless `mechanic` is "choice" or "listen". */
  options: Word[];
  /** A practice card repeats a missed word and records no review. */
  isPractice: boolean;
}

interface CardRequest extends Pick<StudyCard, "word" | "isPractice"> {
  previousMechanic: StudyMechanic | undefined;
  optionCandidates: Word[];
  canListen: boolean;
}

/** Uses the first mechanic after `previousMechanic` that works for the word. A new word starts as a flip card. */
export function createStudyCard(request: CardRequest): StudyCard {
  const { word, isPractice, previousMechanic } = request;
  const isFirstExposure = word.state.stage === "new" && !isPractice;
  const mechanic = isFirstExposure || !previousMechanic ? "flip" : getNextMechanic(previousMechanic);
  const options = buildOptions(mechanic, request);
  // The recursion ends at "flip", which always works.
  return options
    ? { word, mechanic, options, isPractice }
    : createStudyCard({ ...request, previousMechanic: mechanic });
}

function getNextMechanic(mechanic: StudyMechanic): StudyMechanic {
  return ROTATION[ROTATION.indexOf(mechanic) + 1] ?? ROTATION[0];
}

/** Returns null when `mechanic` cannot work for the request. */
function buildOptions(mechanic: StudyMechanic, { word, optionCandidates, canListen }: CardRequest): Word[] | null {
  switch (mechanic) {
    case "flip":
      return [];
    case "choice":
      return buildQuizOptions(word, optionCandidates, mechanic);
    case "type":
      return /[\p{L}\p{N}]/u.test(word.term) ? [] : null;
    case "listen":
      return canListen ? buildQuizOptions(word, optionCandidates, mechanic) : null;
  }
}
