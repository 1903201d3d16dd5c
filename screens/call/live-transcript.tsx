import { memo, useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { useStore } from "zustand";

import { formatScenarioDescription, getMissionPicture, scenarioStyles } from "@/components/scenario-styles";
import { LearnerLine } from "@/components/transcript/learner-line";
import type { WordSelection } from "@/components/transcript/tutor-text";
import { AppText } from "@/components/ui/app-text";
import { FadeInView } from "@/components/ui/fade-in-view";
import { IconButton } from "@/components/ui/icon-button";
import { Picture } from "@/components/ui/picture";
import { RowText } from "@/components/ui/row-text";
import { TintedView } from "@/components/ui/tinted-view";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsOverdue } from "@/hooks/use-is-overdue";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import type { Call, CallTurn, Hint, TargetLanguage } from "@/lib/api/schema.gen";
import type { CallSession } from "@/lib/call/call-session";
import { canRespond } from "@/lib/call/call-state";
import { mergeClasses } from "@/lib/theme/merge-classes";

import { CurrentTutorLine, EarlierTutorLine } from "./tutor-lines";

const UNSENT_WARNING_DELAY_MS = 2000;
const SCROLL_END_TOLERANCE = 24;

// A partial transcript changes several times a second, and a long call has about 90 turns.
const MemoizedLearnerLine = memo(LearnerLine);
const MemoizedCurrentLine = memo(CurrentTutorLine);
const MemoizedEarlierLine = memo(EarlierTutorLine);

interface LiveTranscriptProps {
  session: CallSession;
  isFromMemory: boolean;
  hasCaptions: boolean;
  hasStage: boolean;
  onSelectWord: (selection: WordSelection) => void;
}

export function LiveTranscript({ session, isFromMemory, hasCaptions, hasStage, onSelectWord }: LiveTranscriptProps) {
  const { t } = useTranslation();
  const { lang, level, suggestedWords = [] } = session.call;
  const state = useStore(session.state);
  const { turns, tutorLine, usedWords, corrections, partialTurnId, unsentText, isHintOpen } = state;
  const autoScrollProps = useAutoScroll(`${turns.length} ${isHintOpen} ${unsentText}`);
  const [isAutoTranslated, setIsAutoTranslated] = useState(level === "A1");
  const stopAutoTranslation = useCallback(() => setIsAutoTranslated(false), []);
  const hasIntroduction = !useIsLargeText() && !hasStage;
  const hasTip = hasCaptions && !isHintOpen && suggestedWords.length > 0 && turns.length <= 1;
  const visibleTurns = turns.filter((turn) => hasCaptions || turn.id === tutorLine?.turnId);
  const hasDivider = !hasStage || visibleTurns.length > 2;
  const promptedWord = suggestedWords.find((word) => word.id === tutorLine?.promptedWordId);

  function renderTurn(turn: CallTurn) {
    const { id, speaker } = turn;
    if (speaker === "user") {
      const lineProps = { turn, lang, usedWords, corrections };
      return <MemoizedLearnerLine key={id} {...lineProps} isPartial={id === partialTurnId} maxCorrectionCount={1} />;
    }
    const lineProps = { turn, lang, onSelectWord };
    if (id !== tutorLine?.turnId) return <MemoizedEarlierLine key={id} {...lineProps} />;
    return (
      <MemoizedCurrentLine
        key={id}
        {...lineProps}
        promptedTerm={isFromMemory ? undefined : promptedWord?.term}
        hasCaptions={hasCaptions}
        isAutoTranslated={isAutoTranslated && hasCaptions}
        onHideTranslation={stopAutoTranslation}
        canReplay={canRespond(state)}
        onReplay={session.replayLineSlowly}
      />
    );
  }

  return (
    <ScrollView
      {...autoScrollProps}
      keyboardShouldPersistTaps="handled"
      className={mergeClasses("mt-1 border-t", hasDivider ? "border-white/10" : "border-transparent")}
      contentContainerClassName="grow justify-end gap-2 px-4 py-2"
    >
      {hasTip && (
        <AppText variant="caption" color="muted" className={mergeClasses("mb-auto", !hasDivider && "-mt-2")}>
          {t(isFromMemory ? "call.memoryTip" : "call.wordsTip")}
        </AppText>
      )}
      {hasIntroduction && <CallIntroduction call={session.call} />}
      {visibleTurns.map(renderTurn)}
      {isHintOpen && <HintCard hint={tutorLine?.hints[0]} lang={lang} onPlay={session.pronounceText} />}
      {unsentText !== null && <UnsentLine text={unsentText} lang={lang} />}
    </ScrollView>
  );
}

/** Shows the situation at the start of a call that has no stage. */
function CallIntroduction({ call: { mission, scenario, customScenario } }: { call: Call }) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const isShortWindow = useIsShortWindow();
  const picture = mission ? getMissionPicture(mission) : scenarioStyles[scenario].picture;
  return (
    <View className={mergeClasses("grow items-center gap-3", isShortWindow ? "flex-row" : "justify-center px-12 py-4")}>
      <Picture name={picture} size={isShortWindow ? 48 : 88} />
      <AppText className={isShortWindow ? "flex-1" : "text-center"}>
        {mission?.situation[interfaceLang] ?? customScenario ?? formatScenarioDescription(t, scenario)}
      </AppText>
    </View>
  );
}

interface HintCardProps {
  hint: Hint | undefined;
  lang: TargetLanguage;
  onPlay: (text: string) => void;
}

function HintCard({ hint, lang, onPlay }: HintCardProps) {
  const { t } = useTranslation();
  return (
    <FadeInView>
      <TintedView hue="warning" className="min-h-11 flex-row items-center gap-2 rounded-option border py-2 pl-3.5 pr-2">
        <RowText
          title={hint?.text ?? t("call.noHint")}
          titleVariant="bodyStrong"
          titleLang={hint && lang}
          subtitle={hint?.translation}
        />
        {hint && (
          <IconButton
            accessibilityLabel={t("common.playAudio", { text: hint.text })}
            icon="volume-high"
            iconSize={20}
            className="bg-neutral-fill"
            onPress={() => onPlay(hint.text)}
          />
        )}
      </TintedView>
    </FadeInView>
  );
}

/** A typed turn before its acknowledgement. */
function UnsentLine({ text, lang }: { text: string; lang: TargetLanguage }) {
  const { t } = useTranslation();
  const isOverdue = useIsOverdue(true, UNSENT_WARNING_DELAY_MS);
  useAnnouncement(isOverdue ? t("call.unsentWarning") : undefined);
  return (
    <View className="items-end gap-1 pl-8">
      <TintedView hue="primary" className="max-w-full rounded-card rounded-br-md border px-[15px] py-[9px]">
        <AppText
          className="text-[16px]"
          accessibilityLanguage={lang}
          accessibilityLabel={t("call.unsentLine", { text })}
        >
          {text}
        </AppText>
      </TintedView>
      {isOverdue && (
        <AppText variant="captionStrong" color="warning" className="text-right">
          {t("call.unsentWarning")}
        </AppText>
      )}
    </View>
  );
}

/** Returns the props that keep a ScrollView at its end. A drag away from the end suspends that until `resetKey` changes. */
function useAutoScroll(resetKey: string) {
  const ref = useRef<ScrollView>(null);
  const isEnabled = useRef(true);
  useEffect(() => {
    isEnabled.current = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [resetKey]);

  function scrollToEnd() {
    if (isEnabled.current) ref.current?.scrollToEnd({ animated: false });
  }

  function handleDragEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    isEnabled.current = contentOffset.y + layoutMeasurement.height >= contentSize.height - SCROLL_END_TOLERANCE;
  }

  return { ref, onLayout: scrollToEnd, onContentSizeChange: scrollToEnd, onScrollEndDrag: handleDragEnd };
}
