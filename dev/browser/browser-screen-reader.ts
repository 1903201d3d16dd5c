import { createStore } from "zustand/vanilla";

import type { ScreenReaderService } from "@/services/screen-reader/screen-reader-service";

/** A page cannot detect a screen reader, so the query parameter `?screenReader` declares one. */
export function createBrowserScreenReader(): ScreenReaderService {
  const isEnabled = new URLSearchParams(location.search).has("screenReader");
  const liveRegion = document.body.appendChild(document.createElement("div"));
  liveRegion.role = "log";
  liveRegion.style.cssText = "position: fixed; width: 1px; height: 1px; overflow: hidden; opacity: 0";

  return {
    isEnabled: createStore(() => isEnabled),
    announce(message) {
      if (isEnabled) liveRegion.appendChild(document.createElement("p")).textContent = message;
    },
    moveFocus(view) {
      if (isEnabled) view.focus();
    },
  };
}
