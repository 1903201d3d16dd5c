import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Expectation } from "@/lib/api/schema.gen";
import { createSpeakingController } from "@/lib/speaking/speaking-controller";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

export type Speaking = ReturnType<typeof useSpeaking>;

/** Holds the attempts at `expectation`. Unmounting closes the microphone. */
export function useSpeaking(expectation: Expectation) {
  const account = useAccount();
  const services = useServices();
  const [controller] = useState(() => createSpeakingController(account, services));
  useEffect(() => controller.resetAttempt, [controller]);
  return { ...useStore(controller.state), controller, expectation };
}
