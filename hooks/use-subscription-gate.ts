import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { useAccount } from "./use-account";

type PaywallReason = NonNullable<ReactNavigation.RootParamList["Paywall"]>["reason"];

/** Returns a function that runs an action for a subscriber. Otherwise it opens the Paywall and runs it after a purchase. */
export function useSubscriptionGate() {
  const navigation = useNavigation();
  const entitlementState = useAccount().entitlement.state;
  const interruptedAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = interruptedAction.current;
      interruptedAction.current = null;
      if (entitlementState.getState().isSubscribed) action?.();
    }, [entitlementState]),
  );

  return function requireSubscription(action: () => void, reason?: PaywallReason) {
    if (entitlementState.getState().isSubscribed) return action();
    interruptedAction.current = action;
    navigation.navigate("Paywall", { reason });
  };
}
