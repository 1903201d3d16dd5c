import { without } from "es-toolkit";

import { createApiClient } from "@/lib/api/api-client";
import { hasErrorCode } from "@/lib/api/api-error";
import type { AppServices } from "@/services/app-services";

import type { SessionStore } from "./session-store";

/** Ends the session on the phone at once, and queues its token for revocation on the server. */
export function signOut(sessionStore: SessionStore) {
  const { session, unrevokedTokens } = sessionStore.getState();
  if (session) sessionStore.setState({ session: null, unrevokedTokens: [...unrevokedTokens, session.token] });
}

/** Revokes the queued tokens now, on each change of the session and on reconnection. Returns the function that stops it. */
export function startTokenRevocation({ network }: AppServices, sessionStore: SessionStore) {
  async function revokeToken(token: string) {
    const api = createApiClient({ baseUrl: network.apiUrl, sendRequest: network.sendRequest, getToken: () => token });
    try {
      await api.POST("/auth/sign-out");
    } catch (error) {
      const isAlreadyInvalid = hasErrorCode(error, "unauthorized");
      if (!isAlreadyInvalid) return;
    }
    sessionStore.setState(({ unrevokedTokens }) => ({ unrevokedTokens: without(unrevokedTokens, token) }));
  }

  function revokeQueuedTokens() {
    void Promise.all(sessionStore.getState().unrevokedTokens.map(revokeToken));
  }

  const unsubscribeFunctions = [
    network.isOnline.subscribe((isOnline) => isOnline && revokeQueuedTokens()),
    sessionStore.subscribe(({ session }, previous) => session !== previous.session && revokeQueuedTokens()),
  ];
  revokeQueuedTokens();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
