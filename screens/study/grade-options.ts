import { GRADES } from "@/lib/review/schedule-review";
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
