import { and, eq, isNull } from "drizzle-orm";
import { compact, isEqual, omit } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { AudioCache } from "@/lib/audio/audio-cache";
import { getWordUtterances } from "@/lib/audio/word-utterances";
import type { Database } from "@/lib/database/database";
import { collections, words } from "@/lib/database/schema";
import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { Utterance } from "@/services/speech/speech-service";
import type { StorageService } from "@/services/storage/storage-service";

import { deleteUnusedFiles, inspectAudioFiles } from "./audio-files";
import type { Download } from "./download";

/** Keeps the audio of chosen collections on the phone. Only the choice is stored; progress is read from the files. */
export interface DownloadManager {
  /** The downloads by collection ID. */
  state: ReadableStore<Record<string, Download>>;
  /** Starts, resumes or retries a download. Resolves when it stops; a failure is reported in `state`. */
  startDownload(collectionId: string): Promise<void>;
  /** Keeps the stored files, so that `startDownload` can resume. */
  cancelDownload(collectionId: string): void;
  /** Also deletes every audio file that the remaining downloads do not need. */
  removeDownloads(collectionIds: string[]): Promise<void>;
  /** Updates each download whose words have changed, or have not been checked since launch. */
  updateChangedDownloads(): Promise<void>;
  /** Continues each incomplete download that the learner did not cancel. */
  retryDownloads(): Promise<void>;
  /** Deletes the audio that belongs to no download, if it exceeds `maxByteCount`. */
  trimCache(maxByteCount: number): Promise<void>;
  deleteStoredState(): Promise<void>;
}

interface DownloadManagerOptions {
  audioCache: AudioCache;
  database: Database;
  storage: StorageService;
  userId: string;
  getNativeLang: () => string;
  isSubscribed: () => boolean;
}

const NEW_DOWNLOAD: Download = { status: "downloading", percent: 0, byteCount: 0, error: null };

export async function loadDownloadManager(options: DownloadManagerOptions): Promise<DownloadManager> {
  const { audioCache, database, storage, userId, getNativeLang, isSubscribed } = options;
  const storageKey = `downloads.${userId}`;
  const requests = await loadPersistentStore<Record<string, "active" | "canceled">>(storage, storageKey, {});
  const state = createStore<Record<string, Download>>(() => ({}));
  const abortControllers = new Map<string, AbortController>();
  const checkedUtterances = new Map<string, Utterance[]>();

  const listCollectionIds = () => Object.keys(requests.getState());
  const listUtterances = (collectionId: string) => listCollectionUtterances(database, collectionId, getNativeLang());

  function patchDownload(collectionId: string, patch: Partial<Download>) {
    state.setState((downloads) => ({ [collectionId]: { ...NEW_DOWNLOAD, ...downloads[collectionId], ...patch } }));
  }

  async function updateDownload(collectionId: string) {
    if (!requests.getState()[collectionId]) return;
    const controller = new AbortController();
    abortControllers.get(collectionId)?.abort();
    abortControllers.set(collectionId, controller);
    try {
      await storeCollectionAudio(collectionId, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) patchDownload(collectionId, { status: "failed", error });
      controller.abort();
    }
  }

  async function storeCollectionAudio(collectionId: string, signal: AbortSignal) {
    function reportChange(patch: Partial<Download>) {
      if (!signal.aborted) patchDownload(collectionId, { ...patch, error: null });
    }

    const utterances = await listUtterances(collectionId);
    if (!utterances) return removeDownloads([collectionId]);
    checkedUtterances.set(collectionId, utterances);

    const { progress, isComplete, downloadMissingFiles } = await inspectAudioFiles(audioCache, utterances);
    if (isComplete) return reportChange({ ...progress, status: "complete" });
    const canDownload = isSubscribed() && requests.getState()[collectionId] === "active";
    if (!canDownload) return reportChange({ ...progress, status: "paused" });

    reportChange({ ...progress, status: "downloading" });
    await downloadMissingFiles(signal, reportChange);
    reportChange({ status: "complete" });
  }

  function discardDownloads(collectionIds: string[]) {
    collectionIds.forEach((collectionId) => abortControllers.get(collectionId)?.abort());
    requests.setState(omit(requests.getState(), collectionIds), true);
    state.setState(omit(state.getState(), collectionIds), true);
  }

  async function removeDownloads(collectionIds: string[]) {
    discardDownloads(collectionIds);
    await trimCache(0);
  }

  async function trimCache(maxByteCount: number) {
    const utteranceLists = await Promise.all(listCollectionIds().map(listUtterances));
    await deleteUnusedFiles(audioCache, compact(utteranceLists).flat(), maxByteCount);
  }

  async function updateIfChanged(collectionId: string) {
    const utterances = await listUtterances(collectionId);
    if (!isEqual(utterances, checkedUtterances.get(collectionId))) await updateDownload(collectionId);
  }

  function isStopped(collectionId: string) {
    const status = state.getState()[collectionId]?.status;
    return status === "failed" || status === "paused";
  }

  return {
    state,
    removeDownloads,
    trimCache,
    startDownload(collectionId) {
      requests.setState({ [collectionId]: "active" });
      patchDownload(collectionId, { status: "downloading", error: null });
      return updateDownload(collectionId);
    },
    cancelDownload(collectionId) {
      abortControllers.get(collectionId)?.abort();
      requests.setState({ [collectionId]: "canceled" });
      patchDownload(collectionId, { status: "paused", error: null });
    },
    async updateChangedDownloads() {
      await Promise.all(listCollectionIds().map(updateIfChanged));
    },
    async retryDownloads() {
      await Promise.all(listCollectionIds().filter(isStopped).map(updateDownload));
    },
    async deleteStoredState() {
      discardDownloads(listCollectionIds());
      await Promise.all([audioCache.deleteAllFiles(), storage.removeItem(storageKey)]);
    },
  };
}

/** Lists the term and translation of each word. Returns null for a collection that is unknown or deleted. */
function listCollectionUtterances(
  database: Database,
  collectionId: string,
  nativeLang: string,
): Promise<Utterance[] | null> {
  return database.read(async (executor) => {
    const collection = await executor
      .select({ lang: collections.lang })
      .from(collections)
      .where(and(eq(collections.id, collectionId), isNull(collections.deletedAt)))
      .get();
    if (!collection) return null;

    const rows = await executor
      .select({ term: words.term, translation: words.translation, translationLang: words.translationLang })
      .from(words)
      .where(and(eq(words.collectionId, collectionId), isNull(words.deletedAt)))
      .orderBy(words.createdAt, words.id);
    return rows.flatMap((row) => getWordUtterances({ ...row, collection }, nativeLang));
  });
}
