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
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
