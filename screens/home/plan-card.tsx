import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { compact, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Luna } from "@/components/luna/luna";
import { formatStepDetails, formatStepTitle, planStepIcons } from "@/components/plan-step-text";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Gradient } from "@/components/ui/gradient";
import { Icon } from "@/components/ui/icon";
import { PopView } from "@/components/ui/pop-view";
import { Touchable } from "@/components/ui/touchable";
import { useEntitlement } from "@/hooks/use-account";
import { useOpenPlanStep } from "@/hooks/use-daily-plan";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useIsOnline } from "@/hooks/use-services";
import { formatDuration } from "@/lib/i18n/format-duration";
import { joinDetails } from "@/lib/i18n/join-details";
import type { DailyPlan, PlanStep } from "@/lib/plan/daily-plan";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { getCollectionTitle } from "@/lib/words/collection";

const MAX_AVATAR_SIZE = 116;
const AVATAR_WIDTH_FRACTION = 0.29;

const ESTIMATED_MS_PER_WORD = { review: 10_000, learn: 36_000 };
const ESTIMATED_CALL_MS = 4 * millisecondsInMinute;

const markerStyles = {
  done: { className: "bg-success-vivid", color: "on-fill" },
  next: { className: "bg-white", color: "on-white" },
  later: { className: "bg-white/15", color: "on-fill" },
} as const;

/** Today's plan while it has an open step, or no step at all. */
export function PlanCard({ plan }: { plan: DailyPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isSubscribed } = useEntitlement();
  const { openStep, isOpening } = useOpenPlanStep("push");
  const { steps } = plan;
  const nextStep = plan.nextStep?.kind === "call" && !isOnline ? undefined : plan.nextStep;
  const picksFreeTheme = !isSubscribed && steps.some((step) => step.kind === "learn" && step.newTheme);

  return (
    <View className="gap-1 overflow-hidden rounded-card p-5">
      <Gradient name="hero" />
      <PlanHeading steps={steps} />
      {steps.map((step) => (
        <StepRow
          key={step.kind}
          step={step}
          isNext={step.kind === nextStep?.kind}
          onPress={() => !isOpening && openStep(step)}
        />
      ))}
      {picksFreeTheme && (
        <AppText variant="caption" color="on-fill" className="mt-1">
          {t("home.plan.freeThemeNote")}
        </AppText>
      )}
      <View className="mt-2.5 flex-row flex-wrap gap-2">
        {nextStep && (
          <Button
            label={t(
              nextStep.kind === steps[0]?.kind && nextStep.kind !== "call"
                ? `home.${nextStep.kind}`
                : "common.continue",
            )}
            variant="white"
            className="grow-[3]"
            isLoading={isOpening}
            onPress={() => openStep(nextStep)}
          />
        )}
        <Button
          label={t("home.startCall")}
          icon="call"
          variant="translucent"
          className="grow"
          onPress={() => navigation.navigate("CallSetup")}
        />
      </View>
    </View>
  );
}

function PlanHeading({ steps }: { steps: PlanStep[] }) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const { width } = useWindowDimensions();
  const duration = formatDuration(t, sumBy(steps, estimateRemainingMs));

  function formatTitle() {
    if (steps.some((step) => step.kind === "review" && step.pausesNewWords)) return t("home.plan.backlogTitle");
    const [word] = steps.find((step) => step.kind === "learn")?.words ?? [];
    if (word) return getCollectionTitle(word.collection, interfaceLang);
    return t(steps.length > 0 ? "home.plan.practiceTitle" : "home.plan.emptyTitle");
  }

  return (
    <View className="flex-row items-start">
      <View className="mb-2 flex-1 gap-0.5">
        <AppText variant="label" color="on-fill">
          {joinDetails(compact([t("time.today"), steps.length > 0 && t("home.estimatedDuration", { duration })]))}
        </AppText>
        <AppText role="heading" variant="heading" color="on-fill" numberOfLines={3}>
          {formatTitle()}
        </AppText>
      </View>
      <View className="-mb-9 -mr-5 -mt-5">
        <Luna size={Math.min(width * AVATAR_WIDTH_FRACTION, MAX_AVATAR_SIZE)} />
      </View>
    </View>
  );
}

/** An open step can be pressed, so that the learner can change the order. */
function StepRow({ step, isNext, onPress }: { step: PlanStep; isNext: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  const needsConnection = !useIsOnline() && step.kind === "call" && !step.isDone;
  const title = formatStepTitle(t, step);
  const details = needsConnection ? t("home.plan.offlineCall") : formatStepDetails(t, step, interfaceLang);
  const openMarker = markerStyles[isNext ? "next" : "later"];
  const marker = step.isDone ? markerStyles.done : openMarker;
  const openIcon = needsConnection ? "cloud-offline" : planStepIcons[step.kind];

  const content = (
    <View className="flex-row items-center gap-3 py-[3px]">
      <PopView isActive={step.isDone}>
        <View className={mergeClasses("h-[38px] w-[38px] items-center justify-center rounded-full", marker.className)}>
          <Icon name={step.isDone ? "checkmark" : openIcon} color={marker.color} />
        </View>
      </PopView>
      <View className="flex-1">
        <AppText variant="strong" color="on-fill">
          {title}
        </AppText>
        <AppText variant="caption" color="on-fill" numberOfLines={step.kind === "learn" ? 1 : undefined}>
          {details}
        </AppText>
      </View>
    </View>
  );
  return step.isDone ? (
    <View accessible accessibilityLabel={t("home.plan.doneStep", { title, details })}>
      {content}
    </View>
  ) : (
    <Touchable accessibilityLabel={`${title}, ${details}`} onPress={onPress}>
      {content}
    </Touchable>
  );
}

function estimateRemainingMs(step: PlanStep): number {
  if (step.isDone) return 0;
  return step.kind === "call" ? ESTIMATED_CALL_MS : step.remainingCount * ESTIMATED_MS_PER_WORD[step.kind];
}
