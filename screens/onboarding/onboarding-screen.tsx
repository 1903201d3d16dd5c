import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useQuery } from "@tanstack/react-query";

import { QueryContent } from "@/components/query-content";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { loadOnboardingProgress, ONBOARDING_STEPS, type OnboardingProgress } from "@/lib/account/onboarding-progress";

import { LevelStep, NativeLanguageStep, TargetLanguageStep } from "./profile-steps";
import { ReminderStep } from "./reminder-step";
import type { StepParams } from "./step-layout";

// Each step is a screen of its own, so that swiping back and Android's back button return to the previous one.
const Steps = createNativeStackNavigator<StepParams>();

export function OnboardingScreen() {
  const { settingsStorage } = useServices();
  const { userId } = useAccount();
  const progressQuery = useQuery({
    queryKey: ["onboardingProgress", userId],
    queryFn: () => loadOnboardingProgress(settingsStorage, userId),
    staleTime: "static",
  });

  return (
    <QueryContent query={progressQuery} skeletonHeights={[]}>
      {(progress) => <StepStack progress={progress} />}
    </QueryContent>
  );
}

function StepStack({ progress }: { progress: OnboardingProgress }) {
  const initialStep = ONBOARDING_STEPS.find((step) => !progress.getState().answeredSteps.includes(step));
  return (
    <Steps.Navigator
      initialRouteName={initialStep}
      screenOptions={{ headerShown: false, animationTypeForReplace: "pop" }}
    >
      <Steps.Screen name="targetLang">{() => <TargetLanguageStep progress={progress} />}</Steps.Screen>
      <Steps.Screen name="nativeLang">{() => <NativeLanguageStep progress={progress} />}</Steps.Screen>
      <Steps.Screen name="level">{() => <LevelStep progress={progress} />}</Steps.Screen>
      <Steps.Screen name="reminder" component={ReminderStep} />
    </Steps.Navigator>
  );
}
