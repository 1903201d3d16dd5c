import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { callStore } from "@/lib/entitlement/purchase";

/** Returns a function that opens the store's page for changing or cancelling the subscription. */
export function useSubscriptionManagement() {
  const { billing } = useServices();
  const toast = useToast();
  return () => void callStore(() => billing.openSubscriptionManagement()).catch(toast.showError);
}
