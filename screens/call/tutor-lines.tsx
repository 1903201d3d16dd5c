import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TutorText, type WordSelection } from "@/components/transcript/tutor-text";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import { IconButton } from "@/components/ui/icon-button";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import type { CallTurn, TargetLanguage } from "@/lib/api/schema.gen";
import { mergeClasses } from "@/lib/theme/merge-classes";

const MAX_LARGE_TEXT_LENGTH = 70;

interface TutorLineProps {
  turn: CallTurn;
  lang: TargetLanguage;
  onSelectWord: (selection: WordSelection) => void;
}

interface CurrentTutorLineProps extends TutorLineProps {
  promptedTerm: string | undefined;
  hasCaptions: boolean;
  /** Shows the translation, if there is one, before the learner asks for it. */
  isAutoTranslated: boolean;
  onHideTranslation: () => void;
  canReplay: boolean;
  onReplay: () => void;
}

export function CurrentTutorLine({
  promptedTerm,
  hasCaptions,
  isAutoTranslated,
  onHideTranslation,
  canReplay,
  onReplay,
  ...lineProps
}: CurrentTutorLineProps) {
  const { t } = useTranslation();
  const { turn, onSelectWord } = lineProps;
  const [isTranslationRequested, setIsTranslationRequested] = useState(false);
  const isTranslated = isTranslationRequested || (isAutoTranslated && Boolean(turn.translation));
  const isCompact = useIsNarrowWindow() || turn.text.length > MAX_LARGE_TEXT_LENGTH;

  function toggleTranslation() {
    setIsTranslationRequested(!isTranslated);
    if (isTranslated) onHideTranslation();
  }

  return (
    <FadeInView style={{ marginTop: 4 }}>
      {hasCaptions && (
        <TutorText
          {...lineProps}
          highlightedTerms={compact([promptedTerm])}
          isUnderlined
          variant="subheading"
          className={mergeClasses("font-inter-semibold leading-[28px]", isCompact && "text-[17px] leading-[25px]")}
        />
      )}
      {isTranslated && (
        <AppText color="muted" className={mergeClasses("mt-0.5", !hasCaptions && "text-center")}>
          {turn.translation ?? t("call.noTranslation")}
        </AppText>
      )}
      <View className={mergeClasses("-mx-2 -mb-2 flex-row flex-wrap", !hasCaptions && "justify-center")}>
        <Button
          label={t(isTranslated ? "call.hideTranslation" : "call.translate")}
          icon="language"
          variant="plain"
          size="compact"
          onPress={toggleTranslation}
        />
        <Button
          label={t("call.replay")}
          icon="volume-medium"
          variant="plain"
          size="compact"
          isDisabled={!canReplay}
          onPress={onReplay}
        />
        <IconButton
          accessibilityLabel={t("call.meaning.open")}
          icon="search"
          iconSize={17}
          color="primary"
          onPress={() => onSelectWord({ turn })}
        />
      </View>
    </FadeInView>
  );
}

export function EarlierTutorLine(lineProps: TutorLineProps) {
  const { t } = useTranslation();
  const { text, translation } = lineProps.turn;
  const [isTranslated, setIsTranslated] = useState(false);
  return (
    <View className="max-w-[90%] flex-row items-center self-start rounded-card rounded-bl-md bg-neutral-fill px-4">
      <View className="shrink py-2.5">
        <TutorText {...lineProps} />
        {isTranslated && (
          <AppText variant="caption" color="muted">
            {translation}
          </AppText>
        )}
      </View>
      {translation !== null && (
        <IconButton
          accessibilityLabel={t("call.translateLine", { text })}
          aria-expanded={isTranslated}
          icon="language"
          iconSize={17}
          color={isTranslated ? "primary" : "muted"}
          className="-mr-4"
          onPress={() => setIsTranslated(!isTranslated)}
        />
      )}
    </View>
  );
}
