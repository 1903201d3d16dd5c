import { upperFirst } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Gradient } from "@/components/ui/gradient";
import { Icon } from "@/components/ui/icon";
import { TintedView } from "@/components/ui/tinted-view";
import type { Call, CallTurn, Correction, TargetLanguage } from "@/lib/api/schema.gen";

import { HighlightedText } from "./highlighted-text";

interface LearnerLineProps extends Pick<Call, "lang" | "usedWords" | "corrections"> {
  turn: CallTurn;
  isPartial?: boolean;
}

/** A learner turn with its used words underlined, and its correction below. */
export function LearnerLine({ turn, lang, usedWords, corrections, isPartial = false }: LearnerLineProps) {
  const { t } = useTranslation();
  const correction = corrections.find(({ turnId }) => turnId === turn.id);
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
            className="underline"
          />
        </AppText>
      </View>
      {correction && <CorrectionNote correction={correction} lang={lang} />}
    </View>
  );
}

function CorrectionNote({ correction, lang }: { correction: Correction; lang: TargetLanguage }) {
  const { t } = useTranslation();
  const { correctedText, explanation } = correction;
  return (
    <TintedView hue="success" className="max-w-full flex-row gap-2 rounded-option rounded-tr-md border px-3 py-2">
      <View className="pt-0.5">
        <Icon name="sparkles" size={16} color="success" />
      </View>
      <View className="shrink">
        <AppText
          variant="bodyStrong"
          color="success"
          accessibilityLanguage={lang}
          accessibilityLabel={t("call.correctionAnnouncement", { text: correctedText })}
        >
          {upperFirst(correctedText)}
        </AppText>
        {explanation ? <AppText variant="caption">{explanation}</AppText> : null}
      </View>
    </TintedView>
  );
}
