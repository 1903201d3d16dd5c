import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import {
  DEFAULT_DAILY_NEW_WORD_COUNT,
  prepareStudyStep,
  type PlanSettings,
  type PlanStep,
} from "@/lib/plan/daily-plan";
import type { StackParams } from "@/navigation/routes";

import { useAccount, useEntitlement, useStudyScope, useUser } from "./use-account";
import { useToast } from "./use-toast";

export function usePlanSettings(): PlanSettings {
  const { dailyNewWordCount = DEFAULT_DAILY_NEW_WORD_COUNT } = useUser();
  const { isSubscribed, isTrialCallAvailable } = useEntitlement();
  return { dailyNewWordCount, canCall: isSubscribed || isTrialCallAvailable };
}

/** Returns a function that opens the screen of a step, above the current screen or instead of it. */
export function useOpenPlanStep(stackAction: "push" | "replace"): (step: PlanStep) => void {
  const navigation = useNavigation();
  const { database } = useAccount();
  const scope = useStudyScope();
  const toast = useToast();

  function openScreen<Name extends keyof StackParams>(name: Name, params: StackParams[Name]) {
    navigation.dispatch(StackActions[stackAction](name, params));
  }

  async function openStep(step: PlanStep) {
    if (step.kind === "call") {
      openScreen("CallSetup", { scenario: step.scenario, missionId: step.mission?.id, wordIds: step.wordIds });
    } else {
      openScreen("Study", { ...(await prepareStudyStep(database, scope, step)), isPlanStep: true });
    }
  }

  return useMutation({ mutationFn: openStep, onError: toast.showError }).mutate;
}
