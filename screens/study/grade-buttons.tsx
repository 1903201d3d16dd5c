import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { TintedView } from "@/components/ui/tinted-view";
import { Touchable } from "@/components/ui/touchable";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatTimeUntilDue } from "@/lib/i18n/format-duration";
import { GRADES, scheduleReview, type Grade } from "@/lib/review/schedule-review";
import type { StudyCard } from "@/lib/study/study-card";

const REVIEW_OPTIONS = {
  again: { grade: GRADES.again, labelKey: "study.grades.again", hue: "error" },
  hard: { grade: GRADES.hard, labelKey: "study.grades.hard", hue: "warning" },
  good: { grade: GRADES.good, labelKey: "study.grades.good", hue: "success" },
  easy: { grade: GRADES.easy, labelKey: "study.grades.easy", hue: "primary" },
} as const;

const PRACTICE_OPTIONS = {
  again: { ...REVIEW_OPTIONS.again, labelKey: "study.grades.notYet" },
  good: { ...REVIEW_OPTIONS.good, labelKey: "study.grades.gotIt" },
} as const;

type ValueOf<Type> = Type[keyof Type];

export type GradeOption = ValueOf<typeof REVIEW_OPTIONS> | ValueOf<typeof PRACTICE_OPTIONS>;

/** Practice schedules nothing, so it has no Hard or Easy. */
export function getGradeOptions({ isPractice }: StudyCard): Record<"again" | "good", GradeOption> {
  return isPractice ? PRACTICE_OPTIONS : REVIEW_OPTIONS;
}

/** With larger text, four labels do not fit on one row, so the buttons form two rows. */
export function GradeButtons({ card, onGrade }: { card: StudyCard; onGrade: (grade: Grade) => void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const now = useCurrentTime();
  const { state } = card.word;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {Object.values(getGradeOptions(card)).map(({ grade, labelKey, hue }) => {
        const interval = card.isPractice ? null : formatTimeUntilDue(t, scheduleReview(state, grade, now), now);
        return (
          <Touchable
            key={grade}
            accessibilityLabel={compact([t(labelKey), interval]).join(", ")}
            onPress={() => onGrade(grade)}
            className={isLargeText ? "grow basis-2/5" : "flex-1"}
          >
            <TintedView hue={hue} className="min-h-16 grow items-center justify-center rounded-option border py-1.5">
              <AppText variant="bodyStrong" color={hue} className="text-center font-inter-bold">
                {t(labelKey)}
              </AppText>
              {interval ? (
                <AppText variant="caption" color={hue}>
                  {interval}
                </AppText>
              ) : null}
            </TintedView>
          </Touchable>
        );
      })}
    </View>
  );
}
