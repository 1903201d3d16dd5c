import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { useServices } from "@/hooks/use-services";
import { MAX_LENGTHS } from "@/lib/api/max-lengths.gen";
import type { SuggestedWord } from "@/lib/api/schema.gen";
import type { CallSession } from "@/lib/call/call-session";
import { canRespond, getCallStatus, type CallState } from "@/lib/call/call-state";
import { findLengthError } from "@/lib/call/find-length-error";
import type { en } from "@/locales/en";

import { CallControls, type CallControlsProps } from "./call-controls";
import { useTurnAnnouncements } from "./use-turn-announcements";

interface CallFooterProps extends CallControlsProps {
  wordToType: SuggestedWord | undefined;
}

/** The main button or the text field of the learner's turn, with the help button and the controls. */
export function CallFooter({ wordToType, ...controlProps }: CallFooterProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { session } = controlProps;
  const state = useStore(session.state);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLargeText = useIsLargeText();
  const isCompact = useIsNarrowWindow() || isLargeText;
  // The draft outlives the field, which a pause or a return to speech unmounts.
  const [draft, setDraft] = useState("");
  const mainButton = useRef<View>(null);
  useTurnAnnouncements(session, mainButton);

  const { isTyping, pauseReason } = state;
  const action = getTurnAction(state, session);
  const helpButton = (
    <Button
      label={t("call.lost")}
      icon={isCompact ? undefined : "help-circle"}
      variant="neutral"
      size={isCompact || isTyping ? "compact" : "regular"}
      isDisabled={!canRespond(state)}
      className={isTyping ? "flex-1 rounded-full px-1" : "max-w-[45%] px-3.5"}
      onPress={session.simplifyLine}
    />
  );

  return (
    <>
      {pauseReason && <Notice hue="warning" icon="pause-circle" message={t(`call.pauseReasons.${pauseReason}`)} />}
      {state.isSpeechUnavailable && <Notice hue="warning" icon="mic-off" message={t("call.speechUnavailable")} />}
      {isTyping && !pauseReason && !state.outcome ? (
        <TurnComposer session={session} draft={draft} wordToType={wordToType} onChange={setDraft} />
      ) : (
        <View className="flex-row gap-2">
          {!isTyping && helpButton}
          <Button
            ref={mainButton}
            label={t(`call.actions.${action.name}`)}
            icon={isLargeText ? undefined : action.icon}
            variant={action.name === "interrupt" ? "neutral" : "primary"}
            isDisabled={!action.run}
            className="flex-1 px-2"
            onPress={() => {
              // iOS may silence a screen reader while the microphone is open, so the press is also felt.
              haptics.play("light");
              action.run?.();
            }}
          />
        </View>
      )}
      {!isTyping && <CallControls {...controlProps} />}
      {isTyping && !isKeyboardVisible && (
        <View className="flex-row items-center gap-1.5">
          {helpButton}
          <CallControls {...controlProps} />
        </View>
      )}
    </>
  );
}

interface TurnAction {
  name: keyof typeof en.call.actions;
  icon: IconName;
  /** Undefined while the action is unavailable. */
  run?: () => void;
}

function getTurnAction(state: CallState, session: CallSession): TurnAction {
  if (state.outcome) return { name: "showSummary", icon: "list", run: session.endCall };
  switch (getCallStatus(state)) {
    case "paused":
      return { name: "resume", icon: "play", run: () => session.setControls({ pauseReason: null }) };
    case "muted":
      return { name: "unmute", icon: "mic", run: session.openTurn };
    case "waiting":
      return { name: "openTurn", icon: "mic", run: session.openTurn };
    case "listening":
      return { name: "submitTurn", icon: "arrow-up", run: session.submitSpokenTurn };
    case "speaking":
    case "pronouncing":
      return { name: "interrupt", icon: "mic", run: session.openTurn };
    default:
      return { name: "interrupt", icon: "mic" };
  }
}

interface TurnComposerProps extends Pick<CallFooterProps, "session" | "wordToType"> {
  draft: string;
  onChange: (draft: string) => void;
}

function TurnComposer({ session, draft, wordToType, onChange }: TurnComposerProps) {
  const { t } = useTranslation();
  const state = useStore(session.state);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const maxLength = MAX_LENGTHS.typedTurn;
  const lengthError = findLengthError(draft, maxLength);
  const canSubmit = canRespond(state) && !lengthError;
  const term = state.usedWords.some(({ wordId }) => wordId === wordToType?.id) ? undefined : wordToType?.term;

  function submitDraft() {
    session.submitTypedTurn(draft.trim());
    onChange("");
  }

  return (
    <View className="flex-row items-start gap-2">
      {isKeyboardVisible && (
        <IconButton
          accessibilityLabel={t("call.composer.hideKeyboard")}
          icon="chevron-down"
          className="-mx-2 h-[52px]"
          onPress={Keyboard.dismiss}
        />
      )}
      <View className="flex-1">
        <TextField
          label={t("call.composer.label")}
          isLabelHidden
          placeholder={term ? t("call.composer.wordPlaceholder", { term }) : t("call.composer.placeholder")}
          error={lengthError === "tooLong" ? t("call.composer.tooLong", { maxLength }) : undefined}
          accessibilityLanguage={session.call.lang}
          value={draft}
          onChangeText={onChange}
          autoFocus
          // The keyboard would correct towards the learner's native language.
          autoCorrect={false}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={canSubmit ? submitDraft : undefined}
        />
      </View>
      <IconButton
        accessibilityLabel={t("call.composer.send")}
        icon="arrow-up"
        color="on-fill"
        className="h-[52px] w-[52px] rounded-control bg-primary-fill"
        disabled={!canSubmit}
        onPress={submitDraft}
      />
    </View>
  );
}
