import { compact } from "es-toolkit";
import type { TFunction } from "i18next";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import { joinDetails } from "@/lib/i18n/join-details";
import type { PlanStep } from "@/lib/plan/daily-plan";
import { formatForm, parseTerm } from "@/lib/words/parse-term";

import type { IconName } from "./ui/icon";

export const planStepIcons: Record<PlanStep["kind"], IconName> = { review: "layers", learn: "sparkles", call: "call" };

export function formatStepTitle(t: TFunction, step: PlanStep): string {
  switch (step.kind) {
    case "review":
      return t("home.plan.review");
    case "learn":
      return t("home.plan.learn", { count: step.words.length });
    case "call":
      return step.wordIds.length > 0 ? t("home.plan.sayWords", { count: step.wordIds.length }) : t("home.plan.talk");
  }
}

export function formatStepDetails(t: TFunction, step: PlanStep, interfaceLang: TargetLanguage): string {
  switch (step.kind) {
    case "review":
      if (step.isDone) return t("home.plan.reviewedCount", { count: step.reviewedCount });
      if (step.remainingCount > 0 && step.deferredCount > 0) {
        return t("home.plan.backlogShare", { count: step.remainingCount, deferredCount: step.deferredCount });
      }
      return joinDetails(
        compact([
          step.remainingCount > 0 && t("home.dueCount", { count: step.remainingCount }),
          step.dueMistakeCount > 0 && t("home.plan.mistakeCount", { count: step.dueMistakeCount }),
        ]),
      );
    case "learn":
      if (!step.isDone && step.remainingCount < step.words.length) {
        return t("home.plan.remainingCount", { count: step.remainingCount });
      }
      return step.words
        .map((word) => formatForm(parseTerm(word.term, word.collection.lang).alternatives[0]))
        .join(", ");
    case "call":
      if (step.mission) return step.mission.title[interfaceLang];
      return step.scenario === "my_words" ? t("home.plan.wordCall") : t(`scenarios.${step.scenario}`);
  }
}
