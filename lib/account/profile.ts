import { Mutex } from "async-mutex";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { User, UserPatch } from "@/lib/api/schema.gen";
import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { StorageService } from "@/services/storage/storage-service";

interface ProfileState {
  /** Includes the pending changes. */
  user: User;
  pendingPatch: UserPatch | null;
}

/** The user's settings. They change at once on the phone and reach the server with the next `sync`. */
export interface Profile {
  state: ReadableStore<ProfileState>;
  update(patch: UserPatch): void;
  /** Sends the pending changes and loads those of other devices. */
  sync(): Promise<void>;
  deleteStoredState(): Promise<void>;
}

export async function loadProfile(api: ApiClient, storage: StorageService, initialUser: User): Promise<Profile> {
  const storageKey = `profile.${initialUser.id}`;
  const state = await loadPersistentStore<ProfileState>(storage, storageKey, { user: initialUser, pendingPatch: null });
  const mutex = new Mutex();

  async function syncUser() {
    const sentPatch = state.getState().pendingPatch;
    const serverUser = await getBody(sentPatch ? api.PATCH("/me", { body: sentPatch }) : api.GET("/me"));
    // An update made during the request replaced the patch object, and stays pending.
    const pendingPatch = state.getState().pendingPatch === sentPatch ? null : state.getState().pendingPatch;
    state.setState({ user: { ...serverUser, ...pendingPatch }, pendingPatch });
  }

  return {
    state,
    update: (patch) =>
      state.setState(({ user, pendingPatch }) => ({
        user: { ...user, ...patch },
        pendingPatch: { ...pendingPatch, ...patch },
      })),
    sync: () => mutex.runExclusive(syncUser),
    deleteStoredState: () => mutex.runExclusive(() => storage.removeItem(storageKey)),
  };
}
