import { Mutex } from "async-mutex";
import { mapValues, pick } from "es-toolkit";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { SettingTimes, User, UserPatch } from "@/lib/api/schema.gen";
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

/** `getTime` dates each change. Of two changes of a setting, the server keeps the later one. */
export async function loadProfile(
  api: ApiClient,
  storage: StorageService,
  initialUser: User,
  getTime = () => Date.now(),
): Promise<Profile> {
  const storageKey = `profile.${initialUser.id}`;
  const state = await loadPersistentStore<ProfileState>(storage, storageKey, { user: initialUser, pendingPatch: null });
  const mutex = new Mutex();

  async function syncUser() {
    const { user, pendingPatch: sentPatch } = state.getState();
    const sendPatch = (patch: UserPatch) =>
      getBody(api.PATCH("/me", { body: { ...patch, settingTimes: user.settingTimes } }));
    let serverUser = await (sentPatch ? sendPatch(sentPatch) : getBody(api.GET("/me")));

    // A server that was restored from a backup lacks changes that it has acknowledged.
    const lostNames = listSettingNames(user.settingTimes).filter(
      (name) => sentPatch?.[name] === undefined && getSettingTime(user, name) > getSettingTime(serverUser, name),
    );
    if (lostNames.length > 0) serverUser = await sendPatch(pick(user, lostNames));

    state.setState((current) => {
      // An update made during the request replaced the patch object, and stays pending.
      const pendingPatch = current.pendingPatch === sentPatch ? null : current.pendingPatch;
      const pendingTimes = pick(current.user.settingTimes ?? {}, listSettingNames(pendingPatch));
      return { user: applyPatch(serverUser, pendingPatch, pendingTimes), pendingPatch };
    });
  }

  return {
    state,
    update: (patch) =>
      state.setState(({ user, pendingPatch }) => {
        const times = mapValues(patch, (_, name) =>
          new Date(Math.max(getTime(), getSettingTime(user, name) + 1)).toISOString(),
        );
        return { user: applyPatch(user, patch, times), pendingPatch: { ...pendingPatch, ...patch } };
      }),
    sync: () => mutex.runExclusive(syncUser),
    deleteStoredState: () => mutex.runExclusive(() => storage.removeItem(storageKey)),
  };
}

function applyPatch(user: User, patch: UserPatch | null, times: SettingTimes): User {
  return { ...user, ...patch, settingTimes: { ...user.settingTimes, ...times } };
}

function listSettingNames(settings: UserPatch | SettingTimes | null | undefined) {
  return Object.keys(settings ?? {}) as (keyof UserPatch)[];
}

function getSettingTime({ settingTimes }: User, name: string): number {
  return settingTimes?.[name] ? Date.parse(settingTimes[name]) : 0;
}
