import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SpeakButton } from "@/components/speak-button";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useAccount } from "@/hooks/use-account";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { getTermUtterance } from "@/lib/audio/word-utterances";
import type { StudyCard } from "@/lib/study/study-card";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Word } from "@/lib/words/word";

import { PromptPanel } from "./prompt-panel";
import { PromptText } from "./prompt-text";
import { QuizInstruction } from "./quiz-instruction";
import { QuizOptions } from "./quiz-options";
import { SessionLayout } from "./session-layout";
import { useStudySession } from "./use-study-session";

/** The "choice" and "listen" mechanics, which differ only in their prompt. */
export function OptionExercise({ card }: { card: StudyCard }) {
  const { t } = useTranslation();
  const { session } = useStudySession();
  const isListenCard = card.mechanic === "listen";

  const footer = isListenCard && (
    <Button label={t("study.listen.skip")} variant="plain" onPress={session.muteSession} />
  );

  return (
    <SessionLayout footer={footer}>
      <QuizInstruction card={card} />
      <PromptPanel maxHeight={200} className="mb-3">
        {isListenCard ? <AudioPrompt word={card.word} /> : <TermPrompt word={card.word} />}
      </PromptPanel>
      <QuizOptions card={card} />
    </SessionLayout>
  );
}

function TermPrompt({ word }: { word: Word }) {
  return (
    <View className="max-w-full flex-row items-center gap-3">
      <PromptText text={word.term} lang={word.collection.lang} reservedWidth={112} />
      <SpeakButton {...getTermUtterance(word)} />
    </View>
  );
}

/** Not a SpeakButton, whose label would reveal the term. */
function AudioPrompt({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { wordPlayer } = useAccount();
  const isShortWindow = useIsShortWindow();
  return (
    <View className={mergeClasses("self-center rounded-full bg-primary-tint", !isShortWindow && "p-2")}>
      <IconButton
        accessibilityLabel={t("study.listen.play")}
        icon="volume-high"
        iconSize={34}
        color="on-fill"
        className="size-[68px] bg-primary-fill"
        onPress={() => void wordPlayer.play(getTermUtterance(word))}
      />
    </View>
  );
}
