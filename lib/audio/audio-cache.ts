import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { AbortError } from "es-toolkit";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import { ApiError } from "@/lib/api/api-error";
import type { FileService } from "@/services/files/file-service";
import type { Utterance } from "@/services/speech/speech-service";

/** One account's word audio on the phone. */
export interface AudioCache {
  /** Returns the URI of the utterance's file, or null when it is not on the phone. */
  findFileUri(utterance: Utterance): Promise<string | null>;
  /** Returns the URI of the utterance's file, which it downloads first if necessary. */
  loadFileUri(utterance: Utterance): Promise<string>;
  /** Rejects without writing the file once `signal` is aborted. */
  downloadFile(utterance: Utterance, signal?: AbortSignal): Promise<{ uri: string; byteCount: number }>;
  getByteCountsByFileName(): Promise<Map<string, number>>;
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

/** The phone refused to store a file, which in practice means that its disk is full. */
export class FileWriteError extends Error {
  constructor(path: string, cause: unknown) {
    super(`write of ${path} failed: ${String(cause)}`);
    this.name = "FileWriteError";
  }
}

/** The name depends only on the utterance, so an edited word never plays its old audio. */
export function getAudioFileName({ text, lang }: Utterance): string {
  return `${lang}-${bytesToHex(sha256(utf8ToBytes(text))).slice(0, 32)}.wav`;
}

export function createAudioCache(api: ApiClient, files: FileService, userId: string): AudioCache {
  const directory = `audio/${userId}`;
  const getPath = (utterance: Utterance) => `${directory}/${getAudioFileName(utterance)}`;
  const findFileUri = (utterance: Utterance) => files.getFileUri(getPath(utterance));

  async function downloadFile(utterance: Utterance, signal?: AbortSignal) {
    const content = await fetchAudio(api, utterance);
    if (signal?.aborted) throw new AbortError();
    const path = getPath(utterance);
    try {
      return { uri: await files.writeFile(path, new Uint8Array(content)), byteCount: content.byteLength };
    } catch (error) {
      throw new FileWriteError(path, error);
    }
  }

  return {
    findFileUri,
    downloadFile,
    loadFileUri: async (utterance) => (await findFileUri(utterance)) ?? (await downloadFile(utterance)).uri,
    getByteCountsByFileName: async () =>
      new Map((await files.listFiles(directory)).map(({ name, byteCount }) => [name, byteCount])),
    deleteFile: (fileName) => files.deleteFile(`${directory}/${fileName}`),
    deleteAllFiles: () => files.deleteDirectory(directory),
  };
}

async function fetchAudio(api: ApiClient, { text, lang }: Utterance): Promise<ArrayBuffer> {
  const result = api.GET("/audio", { params: { query: { text, lang } }, parseAs: "arrayBuffer" });
  const { response } = await result;
  const content = await getBody(result);
  // On Android, fetch resolves with a partial body when the connection drops.
  const expectedByteCount = Number(response.headers.get("Content-Length"));
  if (content.byteLength < expectedByteCount) {
    throw new ApiError("network_error", `audio body has ${content.byteLength} of ${expectedByteCount} bytes`);
  }
  return content;
}
