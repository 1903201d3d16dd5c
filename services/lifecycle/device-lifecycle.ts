import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import type { LifecycleService } from "./lifecycle-service";

export function createDeviceLifecycle(): LifecycleService {
  const isForeground = createStore(() => AppState.currentState !== "background");
  const isActive = createStore(() => AppState.currentState === "active");
  AppState.addEventListener("change", (state) => {
    isForeground.setState(state !== "background");
    isActive.setState(state === "active");
  });
  return { isForeground, isActive };
}
