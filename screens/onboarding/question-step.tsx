import { union } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { OptionCard } from "@/components/ui/option-card";
import { useAccount, useUser } from "@/hooks/use-account";
import type { OnboardingProgress, OnboardingStep } from "@/lib/account/onboarding-progress";
import type { User } from "@/lib/api/schema.gen";

import { StepLayout, useStepNavigation } from "./step-layout";

interface QuestionStepProps<Field extends OnboardingStep & keyof User> {
  field: Field;
  nextStep: OnboardingStep;
  progress: OnboardingProgress;
  title: string;
  message?: string;
  options: { value: User[Field]; title: string; subtitle?: string; leading: ReactNode }[];
  /** Selected until the question has an answer. */
  defaultValue: User[Field];
  renderPreview?: (value: User[Field]) => ReactNode;
}

/** A step that sets one user field from a list of options. */
export function QuestionStep<Field extends OnboardingStep & keyof User>(props: QuestionStepProps<Field>) {
  const { field, nextStep, progress, title, message, options, defaultValue, renderPreview } = props;
  const { t } = useTranslation();
  const navigation = useStepNavigation();
  const { profile } = useAccount();
  const user = useUser();
  const [selectedValue, setSelectedValue] = useState(() =>
    progress.getState().answeredSteps.includes(field) ? user[field] : defaultValue,
  );

  function submitAnswer() {
    profile.update({ [field]: selectedValue });
    progress.setState(({ answeredSteps }) => ({ answeredSteps: union(answeredSteps, [field]) }));
    navigation.navigate(nextStep);
  }

  return (
    <StepLayout step={field} title={title} footer={<Button label={t("common.continue")} onPress={submitAnswer} />}>
      {message ? <AppText color="muted">{message}</AppText> : null}
      <View role="radiogroup" accessibilityLabel={title} className="gap-2.5">
        {options.map(({ value, ...option }) => (
          <OptionCard
            key={value}
            {...option}
            isSelected={value === selectedValue}
            onSelect={() => setSelectedValue(value)}
          />
        ))}
      </View>
      {renderPreview?.(selectedValue)}
    </StepLayout>
  );
}
