import { compact } from "es-toolkit";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { useStore } from "zustand";

import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useServices } from "@/hooks/use-services";
import type { CallSession } from "@/lib/call/call-session";
import { getCallStatus } from "@/lib/call/call-state";

/**
 * At the start of the learner's turn, moves the screen reader's focus to `mainButton` and announces the new goals, used
 * words and correction. That is the only time at which neither the tutor's audio nor the microphone is active.
 */
export function useTurnAnnouncements(session: CallSession, mainButton: RefObject<View | null>) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const { screenReader } = useServices();
  const { mission, suggestedWords = [] } = session.call;
  const state = useStore(session.state);
  const announcedState = useRef(state);

  const announceTurn = useEffectEvent(() => {
    if (!["waiting", "typing", "muted"].includes(getCallStatus(state))) return;
    const previous = announcedState.current;
    announcedState.current = state;

    const goalIds = state.completedGoalIds.slice(previous.completedGoalIds.length);
    const goals = mission?.goals.filter(({ id }) => goalIds.includes(id)) ?? [];
    const wordIds = state.usedWords.slice(previous.usedWords.length).map(({ wordId }) => wordId);
    const terms = suggestedWords.filter(({ id }) => wordIds.includes(id)).map(({ term }) => term);
    const correction = state.corrections[previous.corrections.length];
    const messages = [
      ...goals.map((goal) => t("call.goals.completed", { title: goal.title[interfaceLang] })),
      terms.length > 0 && t("call.usedAnnouncement", { terms: terms.join(", ") }),
      correction && t("call.correctionLabel", correction),
      t(state.isRetry ? "call.statuses.retry" : "call.statuses.waiting"),
    ];

    // A change of focus interrupts speech, so it precedes the queued announcement.
    if (mainButton.current) screenReader.moveFocus(mainButton.current);
    screenReader.announce(compact(messages).join("\n"));
  });

  useEffect(() => announceTurn(), [state.phase]);
}
