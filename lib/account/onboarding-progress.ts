import type { StoreApi } from "zustand/vanilla";

import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { StorageService } from "@/services/storage/storage-service";

/** The first three steps are named after the user field that they set. */
export const ONBOARDING_STEPS = ["targetLang", "nativeLang", "level", "reminder"] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** Onboarding resumes at the first step that is not in `answeredSteps`. The profile holds the answers. */
export type OnboardingProgress = StoreApi<{ answeredSteps: OnboardingStep[] }>;

const getStorageKey = (userId: string) => `onboarding.${userId}`;

export function loadOnboardingProgress(storage: StorageService, userId: string): Promise<OnboardingProgress> {
  const answeredSteps: OnboardingStep[] = [];
  return loadPersistentStore(storage, getStorageKey(userId), { answeredSteps });
}

export function deleteOnboardingProgress(storage: StorageService, userId: string): Promise<void> {
  return storage.removeItem(getStorageKey(userId));
}
