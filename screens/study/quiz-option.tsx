import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Word } from "@/lib/words/word";

import { VerdictAnimation } from "./verdict-animation";
import { VERDICT_STYLES } from "./verdict-styles";

const OPTION_LETTERS = "ABCD";

const classNamesByStatus = {
  selectable: "border-border bg-surface",
  unselected: "border-border bg-surface",
  correct: "border-success bg-success-tint",
  wrong: "border-error bg-error-tint",
};

export type OptionStatus = keyof typeof classNamesByStatus;

interface QuizOptionProps {
  word: Word;
  index: number;
  status: OptionStatus;
  onSelect: () => void;
}

export function QuizOption({ word: { translation, translationLang }, index, status, onSelect }: QuizOptionProps) {
  const { t } = useTranslation();
  const verdict = status === "correct" || status === "wrong" ? status : null;
  return (
    <VerdictAnimation verdict={verdict}>
      <Touchable
        accessibilityLabel={verdict ? t(`study.choice.${verdict}`, { text: translation }) : translation}
        accessibilityLanguage={translationLang ?? undefined}
        disabled={status !== "selectable"}
        onPress={() => onSelect()}
        className={mergeClasses(
          "min-h-[58px] flex-row items-center gap-3 rounded-option border px-4 py-2.5 opacity-100",
          classNamesByStatus[status],
        )}
      >
        <View className="size-7 items-center justify-center rounded-full bg-neutral-fill">
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {OPTION_LETTERS[index]}
          </AppText>
        </View>
        <AppText variant="strong" className="flex-1">
          {translation}
        </AppText>
        <View className="w-6">
          {verdict && <Icon name={VERDICT_STYLES[verdict].icon} size={24} color={VERDICT_STYLES[verdict].hue} />}
        </View>
      </Touchable>
    </VerdictAnimation>
  );
}
