import type { StoreApi } from "zustand/vanilla";

import type { Session } from "@/lib/api/schema.gen";
import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { StorageService } from "@/services/storage/storage-service";

interface SessionState {
  session: Session | null;
  /** True when the last session ended with a 401 instead of a sign-out. */
  isExpired: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function loadSessionStore(secureStorage: StorageService): Promise<SessionStore> {
  return loadPersistentStore<SessionState>(secureStorage, "session", { session: null, isExpired: false });
}
