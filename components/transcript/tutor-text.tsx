import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Text, type TextStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useColors } from "@/hooks/use-colors";
import type { CallTurn, TargetLanguage } from "@/lib/api/schema.gen";
import { splitLine } from "@/lib/call/split-line";

/** A word of a tutor turn. Without `offset` the learner has yet to choose the word. */
export interface WordSelection {
  turn: CallTurn;
  offset?: number;
}

interface TutorTextProps extends Pick<ComponentProps<typeof AppText>, "variant" | "color" | "className"> {
  turn: CallTurn;
  lang: TargetLanguage;
  highlightedTerms?: string[];
  isUnderlined?: boolean;
  onSelectWord: (selection: WordSelection) => void;
}

/** A tutor line in which each word can be pressed. A screen reader activates the whole line instead. */
export function TutorText({ turn, lang, highlightedTerms, isUnderlined, onSelectWord, ...textProps }: TutorTextProps) {
  const { t } = useTranslation();
  const colors = useColors();
  // Android can only draw a solid underline in the color of the text, which hinders reading.
  const underlineStyle = Platform.select<TextStyle>({
    android: {},
    default: {
      textDecorationLine: "underline",
      textDecorationStyle: "dotted",
      textDecorationColor: colors["secondary-outline"],
    },
  });
  return (
    <AppText
      accessibilityLabel={t("call.tutorLine", { text: turn.text })}
      accessibilityLanguage={lang}
      accessibilityActions={[{ name: "activate", label: t("call.meaning.open") }]}
      onAccessibilityAction={() => onSelectWord({ turn })}
      {...textProps}
    >
      {splitLine(turn.text, highlightedTerms).map(({ text, offset, isWord, isHighlighted }) =>
        isWord ? (
          <Text
            key={offset}
            role="none"
            style={[isUnderlined && underlineStyle, isHighlighted && { color: colors.warning }]}
            onPress={() => onSelectWord({ turn, offset })}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
