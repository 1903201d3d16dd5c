import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SpeakButton } from "@/components/speak-button";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { TintedView } from "@/components/ui/tinted-view";
import { getTermUtterance } from "@/lib/audio/word-utterances";
import type { TextSegment } from "@/lib/call/highlight-terms";
import { diffAnswer } from "@/lib/study/diff-answer";
import type { Feedback } from "@/lib/study/evaluate-response";
import type { Word } from "@/lib/words/word";
import type { Hue } from "@/theme.config";

import { VERDICT_STYLES, VerdictAnimation } from "./verdict";

/** The typed answer above the right one, with the letters that differ marked in both. */
export function AnswerComparison({ word, feedback: { verdict, typedText = "" } }: { word: Word; feedback: Feedback }) {
  const { t } = useTranslation();
  const { hue, icon } = VERDICT_STYLES[verdict];
  const { actual, expected } = diffAnswer(typedText, word);
  const isAlternative = verdict === "synonym" || verdict === "accepted";
  const rowProps = { lang: word.collection.lang, isDiffShown: verdict !== "correct" && !isAlternative };
  return (
    <View className="gap-2.5">
      {verdict !== "skipped" && (
        <VerdictAnimation verdict={verdict}>
          <AnswerRow {...rowProps} label={t("study.type.answer")} segments={actual} hue={hue}>
            <Icon name={icon} size={24} color={hue} />
          </AnswerRow>
        </VerdictAnimation>
      )}
      {verdict !== "correct" && (
        <AnswerRow
          {...rowProps}
          label={t(isAlternative ? "study.type.cardTerm" : "study.type.rightAnswer")}
          segments={expected}
          hue="success"
        >
          <SpeakButton {...getTermUtterance(word)} isTinted={false} />
        </AnswerRow>
      )}
    </View>
  );
}

interface AnswerRowProps extends PropsWithChildren {
  label: string;
  segments: TextSegment[];
  isDiffShown: boolean;
  lang: string;
  hue: Hue;
}

function AnswerRow({ label, segments, isDiffShown, lang, hue, children }: AnswerRowProps) {
  return (
    <TintedView hue={hue} className="flex-row items-center gap-2 rounded-option border py-2.5 pl-4 pr-2">
      <View className="flex-1">
        <AppText variant="captionStrong" color={hue}>
          {label}
        </AppText>
        <AppText variant="subheading" accessibilityLanguage={lang} className="font-inter">
          {segments.map(({ text, isHighlighted }, index) =>
            isHighlighted && isDiffShown ? (
              <AppText key={index} variant="subheading" color={hue} className="font-inter-extrabold underline">
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      </View>
      <View className="w-11 items-center">{children}</View>
    </TintedView>
  );
}
