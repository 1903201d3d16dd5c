import { useNavigation } from "@react-navigation/native";
import { range } from "es-toolkit";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { Luna } from "@/components/luna/luna";
import { planStepIcons } from "@/components/plan-step-text";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Gradient } from "@/components/ui/gradient";
import { Icon } from "@/components/ui/icon";
import { PopView } from "@/components/ui/pop-view";
import { useUser } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-services";
import type { PlanStep } from "@/lib/plan/daily-plan";
import { palettes, TRANSITION_DURATION_MS } from "@/theme.config";

const CONFETTI_COUNT = 26;
const CONFETTI_DURATION_MS = 1100;
const CONFETTI_COLORS = [palettes.dark.warning, palettes.dark.cyan, palettes.dark.pink, palettes.dark.success];
/** The golden angle in radians, which spreads any number of pieces evenly. */
const CONFETTI_ANGLE_STEP = 2.4;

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
  const progress = useSharedValue(isJustCompleted ? 0 : 1);
  const message = streakDays ? t("home.completed.streak", { count: streakDays }) : t("home.completed.message");

  useAnnouncement(isJustCompleted ? t("home.completed.message") : undefined);
  useEffect(() => {
    if (!isJustCompleted) return;
    haptics.play("success");
    // The delay lets the screen of the last step close first.
    const burst = withTiming(1, { duration: CONFETTI_DURATION_MS, easing: Easing.out(Easing.exp) });
    progress.set(withDelay(TRANSITION_DURATION_MS, burst));
  }, [isJustCompleted, haptics, progress]);

  return (
    <View className="gap-3.5 overflow-hidden rounded-card p-5 pt-3">
      <Gradient name="hero" />
      <View>
        <View className="items-center justify-center">
          {range(CONFETTI_COUNT).map((index) => (
            <ConfettiPiece key={index} index={index} progress={progress} />
          ))}
          <PopView isActive={isJustCompleted}>
            <Luna size={116} expression="happy" />
          </PopView>
        </View>
        <AppText
          role="heading"
          variant="title"
          color="on-fill"
          accessibilityLanguage={targetLang}
          className="text-center"
        >
          {t("home.completed.title", { lng: targetLang })}
        </AppText>
        <AppText color="on-fill" className="text-center">
          {message}
        </AppText>
      </View>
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
    </View>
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

/** Moves from behind Luna to its position on an ellipse around her as `progress` runs from 0 to 1. */
function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = index * CONFETTI_ANGLE_STEP;
  const radius = 0.5 + (0.5 * index) / CONFETTI_COUNT;
  const [x, y] = [Math.cos(angle) * radius * 150, Math.sin(angle) * radius * 52 - 4];
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${index * progress.get()}rad` },
    ],
  }));
  const backgroundColor = CONFETTI_COLORS[index % CONFETTI_COLORS.length];
  const shapeStyle = { width: 6, height: index % 3 === 0 ? 6 : 12, borderRadius: 3, backgroundColor };
  return <Animated.View style={[{ position: "absolute" }, shapeStyle, positionStyle]} />;
}
