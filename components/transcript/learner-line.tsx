import { upperFirst } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Gradient } from "@/components/ui/gradient";
import { Icon } from "@/components/ui/icon";
import type { Call, CallTurn } from "@/lib/api/schema.gen";

import { CorrectionText } from "./correction-text";
import { HighlightedText } from "./highlighted-text";

interface LearnerLineProps extends Pick<Call, "lang" | "usedWords" | "corrections"> {
  turn: CallTurn;
  isPartial?: boolean;
  /** The server lists a turn's most important correction first. */
  maxCorrectionCount?: number;
}

/** A learner turn with its used words in bold, and its corrections below. */
export function LearnerLine({ turn, lang, usedWords, corrections, isPartial, maxCorrectionCount }: LearnerLineProps) {
  const { t } = useTranslation();
  const turnCorrections = corrections.filter(({ turnId }) => turnId === turn.id).slice(0, maxCorrectionCount);
  return (
    <View className="items-end gap-1.5 pl-8">
      <View className="max-w-full overflow-hidden rounded-card rounded-br-md px-4 py-2.5">
        <Gradient name="hero" />
        <AppText
          color="on-fill"
          className="text-[16px]"
          accessibilityLanguage={lang}
          accessibilityLabel={t("call.learnerLine", { text: turn.text })}
        >
          <HighlightedText
            text={upperFirst(turn.text) + (isPartial ? "…" : "")}
            terms={usedWords.map((usedWord) => usedWord.matchedText)}
            variant="strong"
            color="on-fill"
          />
        </AppText>
      </View>
      {turnCorrections.map((correction, index) => (
        <View
          key={index}
          className="max-w-full flex-row gap-2 rounded-option rounded-tr-md border border-success-outline bg-surface px-3 py-2"
        >
          <View className="pt-0.5">
            <Icon name="sparkles" size={16} color="success" />
          </View>
          <View className="shrink">
            <CorrectionText correction={correction} lang={lang} />
          </View>
        </View>
      ))}
    </View>
  );
}
