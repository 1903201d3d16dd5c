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

/** The window width, in points, that each character needs for a sentence to fit on three lines of the larger size. */
const WIDTH_PER_CHARACTER = 6;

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
  const variant = text.length * WIDTH_PER_CHARACTER <= useWindowDimensions().width ? "heading" : "subheading";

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
