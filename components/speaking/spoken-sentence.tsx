import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useAccount } from "@/hooks/use-account";
import type { Speaking } from "@/hooks/use-speaking";
import { SLOW_PLAYBACK_RATE } from "@/lib/call/tutor-player";
import { isAttemptRunning } from "@/lib/speaking/speaking-controller";
import { splitWords } from "@/lib/words/term-notation";

/** From largest to smallest, each with the window width in points that it needs per character of the sentence. */
const SIZES = [
  { variant: "title", widthPerCharacter: 12 },
  { variant: "heading", widthPerCharacter: 6 },
] as const;

interface SpokenSentenceProps {
  speaking: Speaking;
  text: string;
  /** A translation or an explanation. */
  caption: string | null;
}

/** The text to say, whose words turn green as they are recognized, and the buttons that play it. */
export function SpokenSentence({ speaking, text, caption }: SpokenSentenceProps) {
  const { t } = useTranslation();
  const { wordPlayer } = useAccount();
  const { status, wordIndexes, controller, expectation } = speaking;
  const { width } = useWindowDimensions();
  const variant = SIZES.find((size) => text.length * size.widthPerCharacter <= width)?.variant ?? "subheading";

  function getWordProps(index: number) {
    if (status === "accepted" || wordIndexes.includes(index)) return { color: "success" } as const;
    if (status === "missed") return { color: "warning", className: "underline" } as const;
    return { color: status === "listening" || status === "checking" ? "muted" : "foreground" } as const;
  }

  function playText(rate?: number) {
    if (isAttemptRunning(status)) controller.resetAttempt();
    void wordPlayer.play({ text, lang: expectation.lang }, rate);
  }

  return (
    <View className="items-center gap-2">
      <AppText variant={variant} accessibilityLanguage={expectation.lang} className="max-w-full text-center">
        {splitWords(text).map((word, index) => (
          <Fragment key={index}>
            {index > 0 && " "}
            <AppText variant={variant} {...getWordProps(index)}>
              {word}
            </AppText>
          </Fragment>
        ))}
      </AppText>
      {caption ? (
        <AppText color="muted" className="max-w-full text-center">
          {caption}
        </AppText>
      ) : null}
      <View className="flex-row flex-wrap justify-center gap-x-3">
        <Button label={t("speaking.listen")} icon="volume-high" variant="plain" size="compact" onPress={playText} />
        <Button
          label={t("speaking.slowly")}
          icon="volume-low"
          variant="plain"
          size="compact"
          onPress={() => playText(SLOW_PLAYBACK_RATE)}
        />
      </View>
    </View>
  );
}
