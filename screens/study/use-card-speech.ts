import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/use-account";
import { useIsScreenReaderEnabled, useServices } from "@/hooks/use-services";
import { getTermUtterance } from "@/lib/study/audio-preloader";
import { getCurrentAnswer } from "@/lib/study/session-state";
import type { StudyCard } from "@/lib/study/study-card";

import { formatAnnouncement } from "./card-text";
import { useStudySession } from "./use-study-session";

/**
 * Plays the term of a listen card at once, and any other term when its answer is revealed. With a screen reader it
 * announces each step instead, and audio plays only on request, so that the two never overlap.
 */
export function useCardSpeech(card: StudyCard) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { wordPlayer } = useAccount();
  const { state } = useStudySession();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  const isRevealed = state.isFlipped || getCurrentAnswer(state) !== undefined;
  const shouldPlay = state.isAudioEnabled && !isScreenReaderEnabled && (card.mechanic === "listen" || isRevealed);
  useEffect(() => {
    if (shouldPlay) void wordPlayer.play(getTermUtterance(card.word));
    return () => wordPlayer.stop();
  }, [shouldPlay, card, wordPlayer]);

  const announcement = isScreenReaderEnabled ? formatAnnouncement(t, card, state) : null;
  useEffect(() => {
    if (!announcement) return;
    wordPlayer.stop();
    screenReader.announce(announcement);
  }, [announcement, screenReader, wordPlayer]);
}
