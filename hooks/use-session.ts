import { useMutation } from "@tanstack/react-query";
import { invariant } from "es-toolkit";
import { createContext, useContext, useMemo } from "react";

import type { SessionStore } from "@/lib/account/session-store";
import { createApiClient } from "@/lib/api/api-client";
import type { Session } from "@/lib/api/schema.gen";

import { useServices } from "./use-services";

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const sessionStore = useContext(SessionStoreContext);
  invariant(sessionStore, "useSessionStore requires a SessionStoreContext provider");
  return sessionStore;
}

/** Returns a client for the routes that need no token. */
export function usePublicApi() {
  const { apiUrl, sendRequest } = useServices().network;
  return useMemo(
    () => createApiClient({ baseUrl: apiUrl, sendRequest, getToken: () => undefined }),
    [apiUrl, sendRequest],
  );
}

/** Returns a mutation that signs in with the session from `requestSession`. */
export function useSessionMutation<Values>(requestSession: (values: Values) => Promise<Session>) {
  const sessionStore = useSessionStore();
  return useMutation({
    mutationFn: requestSession,
    onSuccess: (session) => sessionStore.setState({ session, endReason: null, appearance: session.user.appearance }),
  });
}
