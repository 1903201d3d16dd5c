import { useEffect, useEffectEvent, useState } from "react";
import { createStore, useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { startCallSession, type CallSession } from "@/lib/call/call-session";
import type { StackParams } from "@/navigation/routes";

/** Runs the call while the component is mounted. Returns null in the first render. */
export function useCallSession({ call, isManual }: StackParams["Call"]): CallSession | null {
  const account = useAccount();
  const services = useServices();
  const showError = useEffectEvent(useToast().showError);
  const [sessionStore] = useState(() => createStore<CallSession | null>(() => null));

  useEffect(() => {
    // Word audio from the previous screen would reach the microphone.
    account.wordPlayer.stop();
    const session = startCallSession(account, services, {
      call,
      isManual,
      onStorageError: (error) => showError(error),
    });
    sessionStore.setState(session);
    return session.endCall;
  }, [account, services, call, isManual, sessionStore]);

  return useStore(sessionStore);
}
