import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/use-account";
import { useIsScreenReaderEnabled, useServices } from "@/hooks/use-services";
import { getCurrentAnswer } from "@/lib/study/session-state";
import type { StudyCard } from "@/lib/study/study-card";

import { formatAnnouncement } from "./card-text";
import { useStudySession } from "./use-study-session";

/**
 * Plays an introduction, a listen card or a text to repeat at once. Any other card plays its term or its completed
 * sentence when the answer is revealed. With a screen reader it announces each step instead, and audio plays only on
 * request, so that the two never overlap.
 */
export function useCardSpeech(card: StudyCard) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { wordPlayer } = useAccount();
  const { state } = useStudySession();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  const isRevealed = state.isFlipped || getCurrentAnswer(state) !== undefined;
  const isRepetition = card.mechanic === "speak" && !card.isRecall;
  const isAudioPrompt = card.mechanic === "teach" || card.mechanic === "listen" || isRepetition;
  const shouldPlay = state.isAudioEnabled && !isScreenReaderEnabled && (isAudioPrompt || isRevealed);
  useEffect(() => {
    if (shouldPlay) void wordPlayer.play({ text: getAudioText(card), lang: card.word.collection.lang });
    return () => wordPlayer.stop();
  }, [shouldPlay, card, wordPlayer]);

  const announcement = isScreenReaderEnabled ? formatAnnouncement(t, card, state) : null;
  useEffect(() => {
    if (!announcement) return;
    wordPlayer.stop();
    screenReader.announce(announcement);
  }, [announcement, screenReader, wordPlayer]);
}

function getAudioText(card: StudyCard): string {
  const { term, example } = card.word;
  if (card.mechanic === "speak") return card.text;
  return card.mechanic === "cloze" && example ? example : term;
}
