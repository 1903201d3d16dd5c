import { compact } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/use-services";
import { getCallStatus, type CallState } from "@/lib/call/call-state";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { Word } from "@/lib/words/word";

/**
 * Announces the learner's turn, with the words used and the corrections made since the last announcement.
 * That is the only time at which neither the tutor's audio nor the microphone is active.
 */
export function useTurnAnnouncements(store: ReadableStore<CallState>, words: Word[]) {
  const { t } = useTranslation();
  const { screenReader } = useServices();

  const announceTurn = useEffectEvent((state: CallState, announcedState: CallState) => {
    const newWordIds = state.usedWords.slice(announcedState.usedWords.length).map(({ wordId }) => wordId);
    const terms = words.filter(({ id }) => newWordIds.includes(id)).map(({ term }) => term);
    const corrections = state.corrections.slice(announcedState.corrections.length);
    const messages = [
      terms.length > 0 && t("call.usedAnnouncement", { terms: terms.join(", ") }),
      ...corrections.map(({ correctedText }) => t("call.correctionAnnouncement", { text: correctedText })),
      t(state.isRetry ? "call.statuses.retry" : "call.statuses.waiting"),
    ];
    screenReader.announce(compact(messages).join("\n"));
  });

  useEffect(() => {
    let announcedState = store.getState();
    return store.subscribe((state, previous) => {
      const isAudioIdle = ["waiting", "typing", "muted"].includes(getCallStatus(state));
      if (!isAudioIdle || state.phase === previous.phase) return;
      announceTurn(state, announcedState);
      announcedState = state;
    });
  }, [store]);
}
