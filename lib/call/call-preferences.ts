import type { StoreApi } from "zustand/vanilla";

import type { Scenario } from "@/lib/api/schema.gen";
import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { StorageService } from "@/services/storage/storage-service";

export const CALL_LENGTHS_MINUTES = [5, 10, 15] as const;

/** The latest choices in Call setup on this phone. They exclude the custom scenario's text, which is personal. */
export interface CallPreferences {
  scenario: Scenario;
  lengthMinutes: (typeof CALL_LENGTHS_MINUTES)[number];
  isManual: boolean;
}

export function loadCallPreferences(storage: StorageService): Promise<StoreApi<CallPreferences>> {
  const defaults: CallPreferences = { scenario: "cafe", lengthMinutes: 5, isManual: false };
  return loadPersistentStore(storage, "callPreferences", defaults);
}
