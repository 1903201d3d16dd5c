import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getCollectionStyle } from "@/components/collection-tile";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { isPictureName, PictureTile } from "@/components/ui/picture";
import { ProgressBar } from "@/components/ui/progress-bar";
import { RowText } from "@/components/ui/row-text";
import { Touchable } from "@/components/ui/touchable";
import { useAccount } from "@/hooks/use-account";
import type { Stage } from "@/lib/api/schema.gen";
import { getProgressPercent } from "@/lib/review/schedule-review";
import type { Word } from "@/lib/words/word";
import type { Hue } from "@/theme.config";

import { WordSheet } from "./word-sheet";

const STAGE_HUES: Record<Stage, Hue> = { new: "warning", learning: "warning", review: "primary", mastered: "success" };

/** A word with its progress. A press opens its sheet. */
export function WordRow({ word, collectionTitle }: { word: Word; collectionTitle?: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { term, collection, state } = word;
  const percent = Math.round(getProgressPercent(state));
  const details = compact([word.translation, collectionTitle]);
  const pausedLabel = state.isPaused ? t("study.status.paused") : null;

  return (
    <View className="-ml-1 flex-row items-center gap-3">
      <AudioTile word={word} />
      <Touchable
        accessibilityLabel={[term, ...details, pausedLabel ?? t("collections.wordProgress", { percent })].join(", ")}
        onPress={() => setIsSheetOpen(true)}
        className="flex-1 flex-row items-center gap-3 py-3"
      >
        <RowText title={term} titleLang={collection.lang} subtitle={details.join(" · ")} maxSubtitleLines={2} />
        <View aria-hidden className="min-w-12 gap-0.5">
          <AppText variant="captionStrong" color="muted" className="text-right">
            {pausedLabel ?? t("collections.percent", { percent })}
          </AppText>
          {/* The key stops a recycled row from animating from the percent of another word. */}
          <ProgressBar key={word.id} accessibilityLabel={term} percent={percent} hue={STAGE_HUES[state.stage]} />
        </View>
      </Touchable>
      {isSheetOpen && <WordSheet word={word} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

/** Plays the word. It shows the word's picture with a small speaker icon, or the icon alone. */
export function AudioTile({ word: { term, picture, collection } }: { word: Word }) {
  const { t } = useTranslation();
  const { wordPlayer } = useAccount();
  const { hue } = getCollectionStyle(collection);
  return (
    <Touchable
      accessibilityLabel={t("common.playAudio", { text: term })}
      onPress={() => void wordPlayer.play({ text: term, lang: collection.lang })}
    >
      {isPictureName(picture) ? (
        <>
          <PictureTile name={picture} hue={hue} size={44} />
          <View className="absolute -bottom-1 -right-1 h-5 w-5 items-center justify-center rounded-full bg-surface">
            <Icon name="volume-medium" size={13} color={hue} />
          </View>
        </>
      ) : (
        <IconTile icon="volume-medium" hue={hue} size={44} />
      )}
    </Touchable>
  );
}
