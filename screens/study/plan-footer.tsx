import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatStepDetails, formatStepTitle, planStepIcons } from "@/components/plan-step-text";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { RowText } from "@/components/ui/row-text";
import { useEntitlement } from "@/hooks/use-account";
import { useOpenPlanStep, usePlanSettings } from "@/hooks/use-daily-plan";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useIsOnline } from "@/hooks/use-services";
import { getDailyPlan } from "@/lib/plan/daily-plan";

/** Continues with the next step of the daily plan, or returns to Home if none can start. */
export function PlanFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interfaceLang = useInterfaceLang();
  const isOnline = useIsOnline();
  const { isSubscribed } = useEntitlement();
  const { openStep, isOpening } = useOpenPlanStep("replace");
  const settings = usePlanSettings();
  const planQuery = useDatabaseQuery(["dailyPlan", settings], (database, scope) =>
    getDailyPlan(database, scope, settings),
  );

  if (planQuery.isPending) return null;
  const step = planQuery.data?.nextStep;
  // Only Home explains that the first theme of a non-subscriber is a permanent choice.
  const picksFreeTheme = step?.kind === "learn" && step.newTheme !== undefined && !isSubscribed;
  if (!step || picksFreeTheme || (step.kind === "call" && !isOnline)) {
    return <Button label={t("common.done")} onPress={navigation.goBack} />;
  }

  return (
    <>
      <View accessible className="flex-row items-center gap-3 pt-0.5">
        <IconTile icon={planStepIcons[step.kind]} size={40} />
        <RowText
          title={t("home.plan.nextStep", { title: formatStepTitle(t, step) })}
          titleVariant="bodyStrong"
          subtitle={formatStepDetails(t, step, interfaceLang)}
          maxSubtitleLines={1}
        />
      </View>
      <Button label={t("common.continue")} isLoading={isOpening} onPress={() => openStep(step)} />
    </>
  );
}
