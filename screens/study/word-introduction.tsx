import { clamp } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { getCollectionStyle } from "@/components/collection-tile";
import { SpeakButton } from "@/components/speak-button";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { isPictureName, Picture } from "@/components/ui/picture";
import { TintedView } from "@/components/ui/tinted-view";
import { ExampleCard } from "@/components/words/example";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { getTermUtterance } from "@/lib/audio/word-utterances";
import { isTricky } from "@/lib/review/tricky-words";
import type { StudyCard } from "@/lib/study/study-card";
import type { Word } from "@/lib/words/word";
import type { Hue } from "@/theme.config";

import { PromptText } from "./prompt-text";
import { SessionLayout } from "./session-layout";
import { useStudySession } from "./use-study-session";

const CONTROLS_HEIGHT = 250;
const MIN_TEXT_HEIGHT = 120;

const INTRODUCTION_KINDS = {
  new: { icon: "sparkles", skipAction: "known" },
  tricky: { icon: "bulb", skipAction: "pause" },
} as const;

/** Teaches a word before any exercise asks for it. */
export function WordIntroduction({ card }: { card: StudyCard }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { session } = useStudySession();
  const { word } = card;
  const { hue } = getCollectionStyle(word.collection);
  const kind = isTricky(word.state) ? "tricky" : "new";
  const { icon, skipAction } = INTRODUCTION_KINDS[kind];

  function skipWord() {
    haptics.play("light");
    return session.skipWord(card, skipAction);
  }

  const footer = (
    <View className="gap-0.5">
      <Button label={t("study.teach.dismiss")} onPress={() => session.dismissIntroduction(card)} />
      <Button label={t(`study.actions.${skipAction}.label`)} variant="plain" className="min-h-11" onPress={skipWord} />
    </View>
  );

  return (
    <SessionLayout footer={footer}>
      <Card className="-mb-2 grow overflow-hidden rounded-sheet p-0">
        <TintedView hue={hue} className="grow items-center justify-center py-3">
          <Illustration word={word} hue={hue} />
          <View className="absolute left-3 top-3 flex-row items-center gap-1.5 rounded-full bg-background px-3 py-1.5">
            <Icon name={icon} size={15} color={hue} />
            <AppText role="heading" variant="captionStrong" color={hue} maxFontSizeMultiplier={1.3}>
              {t(`study.teach.${kind}`)}
            </AppText>
          </View>
        </TintedView>
        <View className="grow items-center justify-center px-3 py-3">
          <View className="max-w-full flex-row items-center gap-3">
            <PromptText text={word.term} lang={word.collection.lang} reservedWidth={124} />
            {isPictureName(word.picture) && <SpeakButton {...getTermUtterance(word)} />}
          </View>
          <PromptText text={word.translation} lang={word.translationLang} maxVariant="heading" color="primary" />
        </View>
        <ExampleCard word={word} className="mx-3 mb-3 bg-background" />
      </Card>
    </SessionLayout>
  );
}

/** The word's picture on a disc. Without a picture, the disc is the button that plays the term. */
function Illustration({ word, hue }: { word: Word; hue: Hue }) {
  const { t } = useTranslation();
  const { wordPlayer } = useAccount();
  // The disc scales with the height that the controls and the text, at about a point per character, leave free.
  const textLength = [word.term, word.translation, word.example, word.exampleTranslation].join("").length;
  const freeHeight = useWindowDimensions().height - CONTROLS_HEIGHT - Math.max(textLength, MIN_TEXT_HEIGHT);
  const size = clamp(freeHeight * 0.42, 80, 220);
  const discStyle = { width: size, height: size };

  if (isPictureName(word.picture)) {
    return (
      <View className="items-center justify-center" style={discStyle}>
        <View className="absolute inset-0 rounded-full bg-background opacity-60" />
        <Picture name={word.picture} size={Math.round(size * 0.66)} />
      </View>
    );
  }
  return (
    <TintedView hue={hue} className="rounded-full" style={[discStyle, { padding: size * 0.14 }]}>
      <IconButton
        accessibilityLabel={t("common.playAudio", { text: word.term })}
        icon="volume-high"
        iconSize={Math.round(size * 0.34)}
        color={hue}
        className="flex-1 bg-background"
        onPress={() => void wordPlayer.play(getTermUtterance(word))}
      />
    </TintedView>
  );
}
