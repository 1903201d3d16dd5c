import type { View } from "react-native";

import type { ReadableStore } from "@/lib/store/readable-store";

export interface ScreenReaderService {
  isEnabled: ReadableStore<boolean>;
  /** Queues `message` behind the current announcement. */
  announce(message: string): void;
  /** Does nothing while no screen reader runs. */
  moveFocus(view: View): void;
}
