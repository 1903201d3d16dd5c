import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { TargetLanguage } from "@/lib/api/schema.gen";
import type { CallSession } from "@/lib/call/call-session";
import { canRespond } from "@/lib/call/call-state";

import { getTurnAction } from "./turn-action";
import { TurnComposer } from "./turn-composer";

interface CallFooterProps extends PropsWithChildren {
  session: CallSession;
  lang: TargetLanguage;
  termToType: string | undefined;
}

/** The main button or the text field of the learner's turn. Children follow it, unless the keyboard is open. */
export function CallFooter({ session, lang, termToType, children }: CallFooterProps) {
  const { t } = useTranslation();
  const state = useStore(session.state);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // The draft outlives the field, which a pause or a return to speech unmounts.
  const [draft, setDraft] = useState("");
  const action = getTurnAction(state, session);
  const hasComposer = state.isTyping && !state.pauseReason && !state.outcome;

  function submitDraft() {
    session.submitTypedTurn(draft.trim());
    setDraft("");
  }

  return (
    <>
      {state.pauseReason && (
        <Notice hue="warning" icon="pause-circle" message={t(`call.pauseReasons.${state.pauseReason}`)} />
      )}
      {hasComposer ? (
        <TurnComposer
          draft={draft}
          lang={lang}
          termToType={termToType}
          canSubmit={canRespond(state)}
          isKeyboardVisible={isKeyboardVisible}
          onChange={setDraft}
          onSubmit={submitDraft}
        />
      ) : (
        <Button
          label={t(`call.actions.${action.name}`)}
          icon={action.icon}
          variant={action.name === "interrupt" ? "neutral" : "primary"}
          isDisabled={!action.run}
          onPress={() => action.run?.()}
        />
      )}
      {!isKeyboardVisible && children}
    </>
  );
}
