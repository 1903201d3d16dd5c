import { useFocusEffect } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { purchaseSubscription, restoreSubscription } from "@/lib/entitlement/purchase";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

const DELAY_NOTICE_TIMEOUT_MS = 15_000;

type PurchaseRequest = { type: "purchase"; productId: string } | { type: "restore" };

export type PurchaseControls = ReturnType<typeof usePurchase>;

/** A purchase and a restore share one mutation, so that only the latest outcome is shown. */
export function usePurchase() {
  const { billing, haptics } = useServices();
  const { entitlement, userId } = useAccount();
  const mutation = useMutation({
    mutationFn: (request: PurchaseRequest) =>
      request.type === "purchase"
        ? purchaseSubscription(billing, entitlement, request.productId, userId)
        : restoreSubscription(billing, entitlement),
    onSuccess(outcome) {
      if (outcome === "subscribed") haptics.play("success");
    },
  });
  // An outcome can be obsolete after a visit to another screen.
  useFocusEffect(mutation.reset);
  const pendingRequest = mutation.isPending ? mutation.variables : undefined;
  const isDelayed = useIsDelayed(pendingRequest);

  return {
    outcome: isDelayed ? ("delayed" as const) : mutation.data,
    error: mutation.error,
    isPurchasing: !isDelayed && pendingRequest?.type === "purchase",
    isRestoring: !isDelayed && pendingRequest?.type === "restore",
    purchaseProduct: (productId: string) => mutation.mutate({ type: "purchase", productId }),
    restorePurchases: () => mutation.mutate({ type: "restore" }),
  };
}

/**
 * A delayed request keeps running, so a late success still unlocks. The timer stops while the app is inactive, as it is
 * behind the store's own sheet.
 */
function useIsDelayed(pendingRequest: PurchaseRequest | undefined): boolean {
  const isActive = useStore(useServices().lifecycle.isActive);
  const [delayedRequest, setDelayedRequest] = useState<PurchaseRequest | null>(null);
  useEffect(() => {
    if (!pendingRequest || !isActive) return;
    const timer = setTimeout(() => setDelayedRequest(pendingRequest), DELAY_NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingRequest, isActive]);
  return pendingRequest === delayedRequest;
}
