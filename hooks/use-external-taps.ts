import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { getDailyPlan, prepareStudyStep } from "@/lib/plan/daily-plan";
import { findWidgetCollection } from "@/lib/widget/widget-collections";

import { useAccount, useEntitlement, useStudyScope, useUser } from "./use-account";
import { usePlanSettings } from "./use-daily-plan";
import { useServices } from "./use-services";

/** Opens Study after a tap on a reminder or the widget. Call it in the first screen of the stack. */
export function useExternalTaps() {
  const navigation = useNavigation();
  const { notifications, widget } = useServices();
  const { database } = useAccount();
  const { widgetCollectionId } = useUser();
  const { isSubscribed } = useEntitlement();
  const scope = useStudyScope();
  const planSettings = usePlanSettings();
  const newLimit = planSettings.dailyNewWordCount;

  // A tap during a call or an unfinished study session only returns to it.
  function openScreen<Name extends "Study" | "Paywall">(name: Name, params: ReactNavigation.RootParamList[Name]) {
    const routes = navigation.getState()?.routes ?? [];
    if (routes.some(isSessionInProgress)) return;
    const isStudyOpen = routes.at(-1)?.name === "Study";
    navigation.dispatch(isStudyOpen ? StackActions.replace(name, params) : CommonActions.navigate(name, params));
  }

  const handleReminderTap = useEffectEvent(async () => {
    const { nextStep } = await getDailyPlan(database, scope, planSettings);
    if (nextStep?.kind !== "review") return openScreen("Study", { newLimit });
    openScreen("Study", { ...(await prepareStudyStep(database, scope, nextStep)), isPlanStep: true });
  });

  const handleWidgetTap = useEffectEvent(async () => {
    const collection = await findWidgetCollection(database, scope, widgetCollectionId);
    if (isSubscribed) openScreen("Study", { collectionId: collection?.id, newLimit });
    else openScreen("Paywall", { reason: "widget" });
  });

  useEffect(() => notifications.subscribeToTaps(() => void handleReminderTap()), [notifications]);
  useEffect(() => widget.subscribeToTaps(() => void handleWidgetTap()), [widget]);
}

function isSessionInProgress({ name, params = {} }: { name: string; params?: object }): boolean {
  return name === "Call" || ("hasCard" in params && params.hasCard === true);
}
