import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { isMistake } from "@/lib/mistakes/mistake";
import { formatClozeOption } from "@/lib/study/cloze";
import { getCurrentAnswer } from "@/lib/study/session-state";
import type { StudyCard } from "@/lib/study/study-card";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Word } from "@/lib/words/word";

import { useStudySession } from "./use-study-session";
import { VERDICT_STYLES, VerdictAnimation } from "./verdict";

const OPTION_LETTERS = "ABCD";
/** The window width, in points, that two columns need for each character of their longest option. */
const GRID_WIDTH_PER_CHARACTER = 28;

const classNamesByVerdict = { correct: "border-success bg-success-tint", wrong: "border-error bg-error-tint" };

/** The options of `card` as lettered rows. The short terms of a cloze card form two columns instead. */
export function QuizOptions({ card }: { card: StudyCard }) {
  const { session, state } = useStudySession();
  const { width, fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const feedback = getCurrentAnswer(state)?.feedback;
  const isCloze = card.mechanic === "cloze";
  const fitsColumn = (word: Word) => formatClozeOption(word).length * fontScale * GRID_WIDTH_PER_CHARACTER <= width;
  const isGrid = isCloze && card.options.every(fitsColumn);

  function getText(word: Word) {
    if (isMistake(word)) return word.term;
    return isCloze ? formatClozeOption(word) : word.translation;
  }

  function getVerdict({ id }: Word) {
    if (!feedback) return null;
    if (id === card.word.id) return "correct";
    return id === feedback.selectedWordId ? "wrong" : null;
  }

  return (
    <View className={mergeClasses("flex-row flex-wrap", isShortWindow ? "gap-2" : "gap-2.5")}>
      {card.options.map((word, index) => (
        <View key={word.id} className={isGrid ? "grow basis-2/5" : "w-full"}>
          <QuizOption
            text={getText(word)}
            lang={isCloze || isMistake(word) ? word.collection.lang : word.translationLang}
            letter={isGrid ? undefined : OPTION_LETTERS[index]}
            verdict={getVerdict(word)}
            isDisabled={Boolean(feedback)}
            onSelect={() => session.submitResponse(card, { kind: "option", wordId: word.id })}
          />
        </View>
      ))}
    </View>
  );
}

interface QuizOptionProps {
  text: string;
  lang: string | null;
  /** Without it the text is centered. */
  letter: string | undefined;
  verdict: "correct" | "wrong" | null;
  isDisabled: boolean;
  onSelect: () => void;
}

function QuizOption({ text, lang, letter, verdict, isDisabled, onSelect }: QuizOptionProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const style = verdict && VERDICT_STYLES[verdict];
  return (
    <VerdictAnimation verdict={verdict}>
      <Touchable
        accessibilityLabel={verdict ? t(`study.choice.${verdict}`, { text }) : text}
        accessibilityLanguage={lang ?? undefined}
        disabled={isDisabled}
        onPress={() => onSelect()}
        className={mergeClasses(
          "flex-row items-center gap-3 rounded-option border border-border bg-surface opacity-100",
          isShortWindow ? "min-h-12 py-2" : "min-h-[58px] py-2.5",
          letter ? "px-4" : "px-2",
          verdict && classNamesByVerdict[verdict],
        )}
      >
        {letter ? (
          <View className="size-7 items-center justify-center rounded-full bg-neutral-fill">
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
              {letter}
            </AppText>
          </View>
        ) : null}
        <AppText variant="strong" className={mergeClasses("flex-1", !letter && "text-center")}>
          {text}
        </AppText>
        <View className={letter ? "w-6" : "absolute right-1.5 top-1.5"}>
          {style && <Icon name={style.icon} size={letter ? 24 : 16} color={style.hue} />}
        </View>
      </Touchable>
    </VerdictAnimation>
  );
}
