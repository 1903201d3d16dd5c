import { memo, useRef } from "react";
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
import { HintCard } from "./hint-card";

// A partial transcript changes several times a second, and a long call has about 45 learner turns.
const MemoizedLearnerLine = memo(LearnerLine);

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
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollView.current?.scrollToEnd({ animated: false });
  const visibleTurns = turns.filter((turn) => hasCaptions || turn.id === tutorLine?.turnId);

  function renderTurn(turn: CallTurn) {
    const { id, speaker, text } = turn;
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
    return (
      <AppText key={id} color="muted" accessibilityLanguage={lang} accessibilityLabel={t("call.tutorLine", { text })}>
        {text}
      </AppText>
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      keyboardShouldPersistTaps="handled"
      className={mergeClasses("mt-1 border-t", visibleTurns.length > 2 ? "border-white/10" : "border-transparent")}
      contentContainerClassName="grow justify-end gap-2 px-4 pb-1.5 pt-2"
    >
      {visibleTurns.map(renderTurn)}
      {hasHint && <HintCard hint={tutorLine?.hints[0]} lang={lang} />}
    </ScrollView>
  );
}
