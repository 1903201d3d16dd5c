import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CelebrationCard } from "@/components/celebration-card";
import { planStepIcons } from "@/components/plan-step-text";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { useUser } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-services";
import type { PlanStep } from "@/lib/plan/daily-plan";

interface CompletedPlanCardProps {
  steps: PlanStep[];
  /** Undefined until the whole history has synced. */
  streakDays: number | undefined;
  /** The learner has just completed the plan, and did not open the app on a completed one. */
  isJustCompleted: boolean;
}

export function CompletedPlanCard({ steps, streakDays, isJustCompleted }: CompletedPlanCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { targetLang } = useUser();
  const message = streakDays ? t("home.completed.streak", { count: streakDays }) : t("home.completed.message");

  useAnnouncement(isJustCompleted ? t("home.completed.message") : undefined);
  useEffect(() => {
    if (isJustCompleted) haptics.play("success");
  }, [isJustCompleted, haptics]);

  return (
    <CelebrationCard
      title={t("home.completed.title", { lng: targetLang })}
      titleLang={targetLang}
      message={message}
      isAnimated={isJustCompleted}
    >
      <View className="flex-row">
        {steps.map((step) => (
          <StepResult key={step.kind} step={step} />
        ))}
      </View>
      <Button
        label={t("home.startCall")}
        icon="call"
        variant="translucent"
        onPress={() => navigation.navigate("CallSetup")}
      />
    </CelebrationCard>
  );
}

function StepResult({ step }: { step: PlanStep }) {
  const { t } = useTranslation();
  const count = countStepItems(step);
  const label = t(`home.completed.${step.kind}`, { count });
  return (
    <View accessible accessibilityLabel={`${count} ${label}`} className="flex-1 items-center">
      <View className="flex-row items-center gap-1.5">
        <Icon name={planStepIcons[step.kind]} size={18} color="on-fill" />
        <AppText variant="heading" color="on-fill" maxFontSizeMultiplier={1.3}>
          {count}
        </AppText>
      </View>
      <AppText variant="captionStrong" color="on-fill" maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </AppText>
    </View>
  );
}

function countStepItems(step: PlanStep): number {
  if (step.kind === "call") return 1;
  return step.kind === "learn" ? step.words.length : step.reviewedCount;
}
