import { once } from "es-toolkit";

import { createApiClient, type ApiClient } from "@/lib/api/api-client";
import type { User } from "@/lib/api/schema.gen";
import { createAudioCache, type AudioCache } from "@/lib/audio/audio-cache";
import { loadVoiceChoices, type VoiceChoices } from "@/lib/audio/voice-choices";
import { createWordPlayer, type WordPlayer } from "@/lib/audio/word-player";
import { openDatabase, type Database } from "@/lib/database/database";
import { loadDownloadManager, type DownloadManager } from "@/lib/downloads/download-manager";
import { loadEntitlementCache, type EntitlementCache } from "@/lib/entitlement/entitlement-cache";
import { createSyncEngine, type SyncEngine } from "@/lib/sync/sync-engine";
import { syncDatabase } from "@/lib/sync/sync-database";
import type { AppServices } from "@/services/app-services";

import { deleteStoredData } from "./delete-account";
import { loadProfile, type Profile } from "./profile";
import type { SessionStore } from "./session-store";

/** The signed-in user's data and connections. */
export interface Account {
  userId: string;
  /** Returns undefined once this user is no longer signed in. */
  getToken: () => string | undefined;
  /** Deletes this phone's data of an account that the server has deleted, and ends the session. */
  completeDeletion: () => Promise<void>;
  api: ApiClient;
  audioCache: AudioCache;
  database: Database;
  downloads: DownloadManager;
  entitlement: EntitlementCache;
  profile: Profile;
  sync: SyncEngine;
  voiceChoices: VoiceChoices;
  wordPlayer: WordPlayer;
}

/** Opens the account of `user`. It closes when the session ends. */
export async function openAccount(services: AppServices, sessionStore: SessionStore, user: User): Promise<Account> {
  const { network, billing, settingsStorage: storage, generateId } = services;
  const userId = user.id;
  let account: Account | null = null;

  function getToken() {
    const { session } = sessionStore.getState();
    return session?.user.id === userId ? session.token : undefined;
  }

  // The session ends last, so that an interrupted deletion gets another 401 at the next launch and runs again.
  const completeDeletion = once(async () => {
    try {
      if (account) await deleteStoredData(account, services);
    } finally {
      sessionStore.setState({ session: null, endReason: "deleted" });
    }
  });

  const api = createApiClient({
    baseUrl: network.apiUrl,
    sendRequest: network.sendRequest,
    getToken,
    onUnauthorized({ details }) {
      if (details.isAccountDeleted) void completeDeletion();
      else sessionStore.setState({ session: null, endReason: "expired" });
    },
  });
  const entitlement = await loadEntitlementCache({ api, billing, storage, userId });
  const connection = await services.database.openConnection(userId);
  const database = await openDatabase({ connection, generateId, getTime: () => Date.now() });
  const profile = await loadProfile(api, storage, user, database.getTime);
  const audioCache = createAudioCache(api, services.files, userId);
  const voiceChoices = await loadVoiceChoices(storage);
  const wordPlayer = createWordPlayer(audioCache, services, voiceChoices);
  const downloads = await loadDownloadManager({
    audioCache,
    database,
    storage,
    userId,
    getNativeLang: () => profile.state.getState().user.nativeLang,
    isSubscribed: () => entitlement.state.getState().isSubscribed,
  });

  const sync = createSyncEngine(database, async () => {
    await profile.sync();
    const { nativeLang, isOnboarded, settingTimes } = profile.state.getState().user;
    // Until Onboarding sets nativeLang, the built-in content would be stored with the wrong translations.
    if (isOnboarded || settingTimes?.nativeLang) await syncDatabase({ database, api, nativeLang });
  });

  const unsubscribe = sessionStore.subscribe(({ session }) => {
    if (session) return;
    unsubscribe();
    void database.close();
  });

  account = {
    userId,
    getToken,
    completeDeletion,
    api,
    audioCache,
    database,
    downloads,
    entitlement,
    profile,
    sync,
    voiceChoices,
    wordPlayer,
  };
  return account;
}
