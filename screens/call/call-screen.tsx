import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { createStore, useStore } from "zustand";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { ScreenContainer } from "@/components/screen-container";
import type { WordSelection } from "@/components/transcript/tutor-text";
import { WordMeaningSheet } from "@/components/transcript/word-meaning-sheet";
import { useAccount } from "@/hooks/use-account";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { SuggestedWord } from "@/lib/api/schema.gen";
import { startCallSession, type CallSession } from "@/lib/call/call-session";
import type { ScreenProps } from "@/navigation/routes";

import { CallFooter } from "./call-footer";
import { CallHeader } from "./call-header";
import { GoalBar } from "./goal-bar";
import { LiveTranscript } from "./live-transcript";
import { TutorStage } from "./tutor-stage";
import { WordChecklist } from "./word-checklist";

const MIN_TALL_WINDOW_HEIGHT = 780;
const MIN_STAGE_WINDOW_HEIGHT = 660;

/** Runs the call while it is mounted. */
export function CallScreen(props: ScreenProps<"Call">) {
  const { call, isManual } = props.route.params;
  const account = useAccount();
  const services = useServices();
  const showError = useEffectEvent(useToast().showError);
  const [sessionStore] = useState(() => createStore<CallSession | null>(() => null));
  const session = useStore(sessionStore);

  useEffect(() => {
    const options = { call, isManual, onStorageError: (error: unknown) => showError(error) };
    const newSession = startCallSession(account, services, options);
    sessionStore.setState(newSession);
    return newSession.endCall;
  }, [account, services, call, isManual, sessionStore]);

  return session ? <ActiveCall {...props} session={session} /> : <ScreenContainer isAlwaysDark />;
}

function ActiveCall({ navigation, route, session }: ScreenProps<"Call"> & { session: CallSession }) {
  const { t } = useTranslation();
  const { call, isFromMemory } = route.params;
  const isFinished = useStore(session.isFinished);
  const isTyping = useStore(session.state, (state) => state.isTyping);
  const [hasCaptions, setHasCaptions] = useState(true);
  const [wordToType, setWordToType] = useState<SuggestedWord>();
  const [wordSelection, setWordSelection] = useState<WordSelection | null>(null);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { avatarSize, wordLayout } = useCallLayout(isTyping, hasCaptions);

  usePreventRemove(!isFinished, () => setIsConfirmingEnd(true));
  useEffect(() => {
    if (!isFinished) return;
    navigation.replace("CallSummary", { callId: call.id, unsentText: session.state.getState().unsentText });
  }, [isFinished, navigation, call.id, session]);

  const selectWord = useCallback(
    (selection: WordSelection | null) => {
      Keyboard.dismiss();
      setWordSelection(selection);
      session.setControls({ isLookingUp: selection !== null });
    },
    [session],
  );

  function startTypingWord(word: SuggestedWord) {
    setWordToType(word);
    session.setControls({ isTyping: true, pauseReason: null });
  }

  return (
    <ScreenContainer
      isAlwaysDark
      isScrollable={false}
      header={<CallHeader session={session} hasAvatar={avatarSize === null} />}
      footer={
        <CallFooter
          session={session}
          wordToType={wordToType}
          hasCaptions={hasCaptions}
          onToggleCaptions={() => setHasCaptions(!hasCaptions)}
        />
      }
    >
      {avatarSize !== null && <TutorStage session={session} avatarSize={avatarSize} isExpanded={!hasCaptions} />}
      {wordLayout !== "hidden" && (
        <>
          {call.mission && <GoalBar session={session} mission={call.mission} />}
          <WordChecklist
            session={session}
            isFromMemory={isFromMemory}
            isSingleRow={wordLayout === "row"}
            onTypeWord={startTypingWord}
          />
        </>
      )}
      <LiveTranscript
        session={session}
        isFromMemory={isFromMemory}
        hasCaptions={hasCaptions}
        hasStage={avatarSize !== null}
        onSelectWord={selectWord}
      />
      {wordSelection && (
        <WordMeaningSheet
          call={call}
          selection={wordSelection}
          onPlay={session.pronounceText}
          onClose={() => selectWord(null)}
        />
      )}
      {isConfirmingEnd && (
        <ConfirmSheet
          title={t("call.confirmEnd.title")}
          message={t("call.confirmEnd.message")}
          confirmLabel={t("call.confirmEnd.confirm")}
          cancelLabel={t("call.confirmEnd.cancel")}
          isDestructive
          onConfirm={() => {
            setIsConfirmingEnd(false);
            session.endCall();
          }}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </ScreenContainer>
  );
}

interface CallLayout {
  /** Null when Luna is in the header and there is no stage. */
  avatarSize: number | null;
  /** With `hidden`, the goal is hidden too. */
  wordLayout: "wrapped" | "row" | "hidden";
}

/** When space is short, the transcript keeps it: the words move into one row, and then Luna into the header. */
function useCallLayout(isTyping: boolean, hasCaptions: boolean): CallLayout {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isTall = height >= MIN_TALL_WINDOW_HEIGHT;

  if (isKeyboardVisible && (isLargeText || !isTall)) return { avatarSize: null, wordLayout: "hidden" };
  if (isTyping || isLargeText) return { avatarSize: null, wordLayout: "row" };
  if (isTall) return { avatarSize: hasCaptions ? 148 : 200, wordLayout: "wrapped" };
  const hasStage = height >= MIN_STAGE_WINDOW_HEIGHT || !hasCaptions;
  return { avatarSize: hasStage ? 100 : null, wordLayout: "row" };
}
