import type { ReadableStore } from "@/lib/store/readable-store";

export interface LifecycleService {
  /** Stays true while a system dialog, such as a permission prompt, covers the app on iOS. */
  isForeground: ReadableStore<boolean>;
  /** Also false while a system dialog, such as the store's payment sheet, covers the app. */
  isActive: ReadableStore<boolean>;
}
