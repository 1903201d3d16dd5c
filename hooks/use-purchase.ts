import { useFocusEffect } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { purchaseSubscription, restoreSubscription } from "@/lib/entitlement/purchase";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

type PurchaseRequest = { type: "purchase"; productId: string } | { type: "restore" };

export type PurchaseControls = ReturnType<typeof usePurchase>;

/** A purchase and a restore share one mutation, so that only the latest outcome is shown. */
export function usePurchase() {
  const { billing, haptics } = useServices();
  const { entitlement } = useAccount();
  const mutation = useMutation({
    mutationFn: (request: PurchaseRequest) =>
      request.type === "purchase"
        ? purchaseSubscription(billing, entitlement, request.productId)
        : restoreSubscription(billing, entitlement),
    onSuccess(outcome) {
      if (outcome === "subscribed") haptics.play("success");
    },
  });
  // An outcome can be obsolete after a visit to another screen.
  useFocusEffect(mutation.reset);

  return {
    outcome: mutation.data,
    error: mutation.error,
    isPurchasing: mutation.isPending && mutation.variables.type === "purchase",
    isRestoring: mutation.isPending && mutation.variables.type === "restore",
    purchaseProduct: (productId: string) => mutation.mutate({ type: "purchase", productId }),
    restorePurchases: () => mutation.mutate({ type: "restore" }),
  };
}
