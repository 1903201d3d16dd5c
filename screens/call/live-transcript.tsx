import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { LearnerLine } from "@/components/transcript/learner-line";
import { AppText } from "@/components/ui/app-text";
import type { CallTurn, TargetLanguage } from "@/lib/api/schema.gen";
import type { CallSession } from "@/lib/call/call-session";
import { canRespond } from "@/lib/call/call-state";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Word } from "@/lib/words/word";

import { CurrentTutorLine } from "./current-tutor-line";
import { EarlierTutorLine } from "./earlier-tutor-line";
import { HintCard } from "./hint-card";
import { useAutoScroll } from "./use-auto-scroll";

// A partial transcript changes several times a second, and a long call has about 90 turns.
const MemoizedLearnerLine = memo(LearnerLine);
const MemoizedTutorLine = memo(EarlierTutorLine);

interface LiveTranscriptProps {
  session: CallSession;
  lang: TargetLanguage;
  words: Word[];
  hasCaptions: boolean;
  hasHint: boolean;
}

export function LiveTranscript({ session, lang, words, hasCaptions, hasHint }: LiveTranscriptProps) {
  const { t } = useTranslation();
  const state = useStore(session.state);
  const { turns, tutorLine, usedWords, corrections, partialTurnId } = state;
  const autoScrollProps = useAutoScroll(`${turns.length} ${hasHint}`);
  const hasWordsTip = hasCaptions && !hasHint && words.length > 0 && turns.length <= 1;
  const visibleTurns = turns.filter((turn) => hasCaptions || turn.id === tutorLine?.turnId);

  function renderTurn(turn: CallTurn) {
    const { id, speaker } = turn;
    if (speaker === "user") {
      const lineProps = { turn, lang, usedWords, corrections };
      return <MemoizedLearnerLine key={id} {...lineProps} isPartial={id === partialTurnId} />;
    }
    if (id === tutorLine?.turnId) {
      return (
        <CurrentTutorLine
          key={id}
          line={tutorLine}
          lang={lang}
          promptedTerm={words.find((word) => word.id === tutorLine.promptedWordId)?.term}
          hasCaptions={hasCaptions}
          canReplay={canRespond(state)}
          onReplay={session.replayLineSlowly}
        />
      );
    }
    return <MemoizedTutorLine key={id} turn={turn} lang={lang} />;
  }

  return (
    <ScrollView
      {...autoScrollProps}
      keyboardShouldPersistTaps="handled"
      className={mergeClasses("mt-1 border-t", visibleTurns.length > 2 ? "border-white/10" : "border-transparent")}
      contentContainerClassName="grow justify-end gap-2 px-4 pb-1.5 pt-2"
    >
      {hasWordsTip && (
        <AppText variant="caption" color="muted" className="-mt-2 mb-auto">
          {t("call.wordsTip")}
        </AppText>
      )}
      {visibleTurns.map(renderTurn)}
      {hasHint && <HintCard hint={tutorLine?.hints[0]} lang={lang} />}
    </ScrollView>
  );
}
