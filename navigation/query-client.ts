import { focusManager, QueryClient } from "@tanstack/react-query";

import type { LifecycleService } from "@/services/lifecycle/lifecycle-service";

export function createQueryClient(lifecycle: LifecycleService): QueryClient {
  // Queries reload on return to the foreground, when more words can be due.
  focusManager.setEventListener((setFocused) =>
    lifecycle.isForeground.subscribe((isForeground) => setFocused(isForeground)),
  );
  // Most queries and mutations use the local database, so none of them waits for the network.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: 0 },
      // The cache polls a pending mutation of a closed screen every gcTime, so 0 would be a busy loop.
      mutations: { networkMode: "always", gcTime: 250 },
    },
  });
}
