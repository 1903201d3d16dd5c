import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import {
  DEFAULT_DAILY_NEW_WORD_COUNT,
  prepareStudyStep,
  type PlanSettings,
  type PlanStep,
} from "@/lib/plan/daily-plan";

import { useAccount, useEntitlement, useStudyScope, useUser } from "./use-account";
import { useToast } from "./use-toast";

export function usePlanSettings(): PlanSettings {
  const { dailyNewWordCount = DEFAULT_DAILY_NEW_WORD_COUNT } = useUser();
  const { isSubscribed, isTrialCallAvailable } = useEntitlement();
  return { dailyNewWordCount, canCall: isSubscribed || isTrialCallAvailable };
}

/** `openStep` opens the screen of a step, above the current screen or instead of it. */
export function useOpenPlanStep(stackAction: "push" | "replace") {
  const navigation = useNavigation();
  const { database } = useAccount();
  const scope = useStudyScope();
  const toast = useToast();

  function openScreen<Name extends keyof ReactNavigation.RootParamList>(
    name: Name,
    params: ReactNavigation.RootParamList[Name],
  ) {
    navigation.dispatch(StackActions[stackAction](name, params));
  }

  async function openStep(step: PlanStep) {
    if (step.kind === "call") {
      openScreen("CallSetup", { scenario: step.scenario, missionId: step.mission?.id, wordIds: step.wordIds });
    } else {
      openScreen("Study", { ...(await prepareStudyStep(database, scope, step)), isPlanStep: true });
    }
  }

  const { mutate, isPending } = useMutation({ mutationFn: openStep, onError: toast.showError });
  return { openStep: mutate, isOpening: isPending };
}
