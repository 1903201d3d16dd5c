import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { findWidgetCollection } from "@/lib/widget/widget-collections";

import { useAccount, useEntitlement, useStudyScope, useUser } from "./use-account";
import { useServices } from "./use-services";

/** Opens Study after a tap on a reminder or the widget. Call it in the first screen of the stack. */
export function useExternalTaps() {
  const navigation = useNavigation();
  const { notifications, widget } = useServices();
  const { database } = useAccount();
  const { widgetCollectionId } = useUser();
  const { isSubscribed } = useEntitlement();
  const scope = useStudyScope();

  // A tap during a call or a study session only returns to it.
  const isSessionOpen = () => navigation.getState()?.routes.some(({ name }) => name === "Call" || name === "Study");

  const handleReminderTap = useEffectEvent(() => {
    if (!isSessionOpen()) navigation.navigate("Study");
  });

  const handleWidgetTap = useEffectEvent(async () => {
    const collection = await findWidgetCollection(database, scope, widgetCollectionId);
    if (isSessionOpen()) return;
    if (isSubscribed) navigation.navigate("Study", collection ? { collectionId: collection.id } : undefined);
    else navigation.navigate("Paywall");
  });

  useEffect(() => notifications.subscribeToTaps(() => handleReminderTap()), [notifications]);
  useEffect(() => widget.subscribeToTaps(() => void handleWidgetTap()), [widget]);
}
