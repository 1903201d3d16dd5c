import { forEachAsync, keyBy, partition, sumBy } from "es-toolkit";

import { getAudioFileName, type AudioCache } from "@/lib/audio/audio-cache";
import type { Utterance } from "@/services/speech/speech-service";

import type { DownloadProgress } from "./download";

const CONCURRENT_REQUEST_COUNT = 6;

/** Compares the files that `utterances` need with those in `cache`. */
export async function inspectAudioFiles(cache: AudioCache, utterances: Utterance[]) {
  const byteCounts = await cache.getByteCountsByFileName();
  const files = Object.entries(keyBy(utterances, getAudioFileName));
  const [storedFiles, missingFiles] = partition(files, ([fileName]) => byteCounts.has(fileName));
  let storedCount = storedFiles.length;
  let byteCount = sumBy(storedFiles, ([fileName]) => byteCounts.get(fileName) ?? 0);

  function getProgress(): DownloadProgress {
    return { percent: files.length === 0 ? 100 : Math.floor((storedCount * 100) / files.length), byteCount };
  }

  /** Rejects at the first failure. The remaining requests continue until `signal` aborts. */
  async function downloadMissingFiles(signal: AbortSignal, onProgress: (progress: DownloadProgress) => void) {
    async function downloadFile([, utterance]: [string, Utterance]) {
      if (signal.aborted) return;
      const file = await cache.downloadFile(utterance, signal);
      storedCount += 1;
      byteCount += file.byteCount;
      onProgress(getProgress());
    }
    await forEachAsync(missingFiles, downloadFile, { concurrency: CONCURRENT_REQUEST_COUNT });
  }

  return { progress: getProgress(), isComplete: missingFiles.length === 0, downloadMissingFiles };
}

/** Deletes the files that none of `usedUtterances` needs, if together they exceed `maxByteCount`. */
export async function deleteUnusedFiles(cache: AudioCache, usedUtterances: Utterance[], maxByteCount: number) {
  const usedFileNames = new Set(usedUtterances.map(getAudioFileName));
  const unusedFiles = [...(await cache.getByteCountsByFileName())].filter(([fileName]) => !usedFileNames.has(fileName));
  if (sumBy(unusedFiles, ([, byteCount]) => byteCount) <= maxByteCount) return;
  await Promise.all(unusedFiles.map(([fileName]) => cache.deleteFile(fileName)));
}
