import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { useToast } from "@/hooks/use-toast";

/** `download` is undefined until the learner starts it. `startDownload` opens the Paywall for a non-subscriber. */
export function useDownload(collectionId: string) {
  const { downloads } = useAccount();
  const requireSubscription = useSubscriptionGate();
  return {
    download: useStore(downloads.state, (state) => state[collectionId]),
    startDownload: () => requireSubscription(() => void downloads.startDownload(collectionId), "download"),
  };
}

export function useDownloadRemoval() {
  const { downloads } = useAccount();
  const toast = useToast();
  return useMutation({ mutationFn: downloads.removeDownloads, onError: toast.showError });
}
