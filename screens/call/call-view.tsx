import { useState } from "react";
import { useStore } from "zustand";

import { ScreenContainer } from "@/components/screen-container";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import type { Call } from "@/lib/api/schema.gen";
import type { CallSession } from "@/lib/call/call-session";
import type { Word } from "@/lib/words/word";
import { getWords } from "@/lib/words/word-queries";

import { CallControls } from "./call-controls";
import { CallFooter } from "./call-footer";
import { CallHeader } from "./call-header";
import { LiveTranscript } from "./live-transcript";
import { getTurnAction } from "./turn-action";
import { TutorStage } from "./tutor-stage";
import { useCallLayout } from "./use-call-layout";
import { useTurnAnnouncements } from "./use-turn-announcements";
import { WordChecklist } from "./word-checklist";

export function CallView({ call, session }: { call: Call; session: CallSession }) {
  const state = useStore(session.state);
  const { data: words = [] } = useDatabaseQuery(["words", call.suggestedWordIds], (database) =>
    getWords(database, call.suggestedWordIds),
  );
  const [hasCaptions, setHasCaptions] = useState(true);
  const [hintTurnId, setHintTurnId] = useState<string>();
  const [wordToType, setWordToType] = useState<Word>();
  useTurnAnnouncements(session.state, words);
  const { stageAvatarSize, isSingleRow } = useCallLayout(hasCaptions);

  const hasHint = state.tutorLine !== null && state.tutorLine.turnId === hintTurnId;
  const usedWordIds = state.usedWords.map((usedWord) => usedWord.wordId);
  const termToType = wordToType && !usedWordIds.includes(wordToType.id) ? wordToType.term : undefined;

  function startTypingWord(word: Word) {
    setWordToType(word);
    session.setControls({ isTyping: true, pauseReason: null });
  }

  return (
    <ScreenContainer
      isAlwaysDark
      isScrollable={false}
      onMagicTap={() => getTurnAction(state, session).run?.()}
      header={<CallHeader call={call} session={session} hasAvatar={stageAvatarSize === null} />}
      footer={
        <CallFooter session={session} lang={call.lang} termToType={termToType}>
          <CallControls
            session={session}
            hasVoice={call.inputMode === "voice"}
            hasCaptions={hasCaptions}
            hasHint={hasHint}
            onToggleCaptions={() => setHasCaptions(!hasCaptions)}
            onToggleHint={() => setHintTurnId(hasHint ? undefined : state.tutorLine?.turnId)}
          />
        </CallFooter>
      }
    >
      {stageAvatarSize !== null && (
        <TutorStage session={session} avatarSize={stageAvatarSize} isExpanded={!hasCaptions} />
      )}
      <WordChecklist
        words={words}
        usedWordIds={usedWordIds}
        promptedWordId={state.tutorLine?.promptedWordId}
        isTyping={state.isTyping}
        isSingleRow={isSingleRow}
        onTypeWord={startTypingWord}
      />
      <LiveTranscript session={session} lang={call.lang} words={words} hasCaptions={hasCaptions} hasHint={hasHint} />
    </ScreenContainer>
  );
}
