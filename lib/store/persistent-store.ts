import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { StorageService } from "@/services/storage/storage-service";

/** Loads a store from `storage`, and writes every later change back under `key`. */
export async function loadPersistentStore<State extends object>(
  storage: StorageService,
  key: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const options = { name: key, storage: createJSONStorage<State>(() => storage), skipHydration: true };
  const store = createStore<State>()(persist(() => initialState, options));
  await store.persist.rehydrate();
  return store;
}
