import type { StoreApi } from "zustand/vanilla";

import type { Appearance, Session } from "@/lib/api/schema.gen";
import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { StorageService } from "@/services/storage/storage-service";

interface SessionState {
  session: Session | null;
  /** Why the last session ended: a 401 or the deletion of its account. Null after a sign-out. */
  endReason: "expired" | "deleted" | null;
  /** The tokens of the sign-outs that the server has not confirmed. */
  unrevokedTokens: string[];
  /** The setting of the last account, which also applies while no account is open. */
  appearance?: Appearance;
}

export type SessionStore = StoreApi<SessionState>;

export function loadSessionStore(secureStorage: StorageService): Promise<SessionStore> {
  return loadPersistentStore<SessionState>(secureStorage, "session", {
    session: null,
    endReason: null,
    unrevokedTokens: [],
  });
}
