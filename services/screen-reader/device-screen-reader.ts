import { AccessibilityInfo } from "react-native";
import { createStore } from "zustand/vanilla";

import type { ScreenReaderService } from "./screen-reader-service";

export function createDeviceScreenReader(): ScreenReaderService {
  const isEnabled = createStore(() => false);
  AccessibilityInfo.addEventListener("screenReaderChanged", (value) => isEnabled.setState(value));
  void AccessibilityInfo.isScreenReaderEnabled().then((value) => isEnabled.setState(value));
  return {
    isEnabled,
    announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
  };
}
