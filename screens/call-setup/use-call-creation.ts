import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { hasErrorCode } from "@/lib/api/api-error";
import type { CallRequest } from "@/lib/api/schema.gen";
import { createCall } from "@/lib/call/create-call";

/** Creates a call and opens it. Without a subscription or the trial call, the Paywall comes first. */
export function useCallCreation(isManual: boolean) {
  const navigation = useNavigation();
  const account = useAccount();
  const { microphone } = useServices();
  const requireSubscription = useSubscriptionGate();
  const mutation = useMutation({
    mutationFn: (request: CallRequest) => createCall(account, microphone, request),
    async onError(error) {
      if (hasErrorCode(error, "subscription_required")) await Promise.allSettled([account.entitlement.refresh()]);
    },
  });

  function canCall() {
    const { isSubscribed, entitlement } = account.entitlement.state.getState();
    return isSubscribed || entitlement.isTrialCallAvailable;
  }

  function startCall(request: CallRequest) {
    if (!canCall()) return requireSubscription(() => startCall(request));
    mutation.mutate(request, {
      onSuccess: (call) => navigation.dispatch(StackActions.replace("Call", { call, isManual })),
      onError() {
        // The refreshed entitlement can show that the cached one was out of date.
        if (!canCall()) startCall(request);
      },
    });
  }

  return { mutation, startCall };
}
