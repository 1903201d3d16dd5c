import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Luna } from "@/components/luna/luna";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { SignOutSheet } from "@/components/sign-out-sheet";
import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { ONBOARDING_STEPS, type OnboardingStep } from "@/lib/account/onboarding-progress";

export type StepParams = Record<OnboardingStep, undefined>;

export const useStepNavigation = useNavigation<NativeStackNavigationProp<StepParams>>;

interface StepLayoutProps extends PropsWithChildren {
  step: OnboardingStep;
  title: string;
  footer: ReactNode;
}

export function StepLayout({ step, title, footer, children }: StepLayoutProps) {
  const { t } = useTranslation();
  const navigation = useStepNavigation();
  const isNarrow = useIsNarrowWindow();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const stepCount = ONBOARDING_STEPS.length;
  const previousStep = ONBOARDING_STEPS[stepIndex - 1];

  // popTo also works after resuming, when the previous step is not in the stack.
  const header = (
    <ScreenHeader onExit={() => (previousStep ? navigation.popTo(previousStep) : setIsSigningOut(true))}>
      <ProgressBar
        accessibilityLabel={t("onboarding.progress", { stepNumber: stepIndex + 1, stepCount })}
        percent={(100 * (stepIndex + 1)) / stepCount}
        className="-mr-9 h-2"
      />
    </ScreenHeader>
  );

  return (
    <ScreenContainer header={header} footer={footer}>
      <View className="mb-1 flex-row items-center gap-3">
        <Luna size={isNarrow ? 68 : 84} />
        <AppText role="heading" variant={isNarrow ? "heading" : "title"} className="flex-1">
          {title}
        </AppText>
      </View>
      {children}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScreenContainer>
  );
}
