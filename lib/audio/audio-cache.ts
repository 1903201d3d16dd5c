import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { FileService } from "@/services/files/file-service";
import type { Utterance } from "@/services/speech/speech-service";

/** One account's word audio on the phone. */
export interface AudioCache {
  directory: string;
  /** Returns the URI of the utterance's file, which it downloads first if necessary. */
  loadFileUri(utterance: Utterance): Promise<string>;
}

/** The name depends only on the utterance, so an edited word never plays its old audio. */
export function getAudioFileName({ text, lang }: Utterance): string {
  return `${lang}-${bytesToHex(sha256(utf8ToBytes(text))).slice(0, 32)}.wav`;
}

export function createAudioCache(api: ApiClient, files: FileService, userId: string): AudioCache {
  const directory = `audio/${userId}`;

  async function downloadFile(path: string, { text, lang }: Utterance) {
    const content = await getBody(api.GET("/audio", { params: { query: { text, lang } }, parseAs: "arrayBuffer" }));
    return files.writeFile(path, new Uint8Array(content));
  }

  return {
    directory,
    async loadFileUri(utterance) {
      const path = `${directory}/${getAudioFileName(utterance)}`;
      return (await files.getFileUri(path)) ?? downloadFile(path, utterance);
    },
  };
}
