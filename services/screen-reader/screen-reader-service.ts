import type { ReadableStore } from "@/lib/store/readable-store";

export interface ScreenReaderService {
  isEnabled: ReadableStore<boolean>;
  /** Queues `message` behind the current announcement. */
  announce(message: string): void;
}
