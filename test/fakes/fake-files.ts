import { basename } from "node:path";

import type { FileService } from "@/services/files/file-service";

export function createFakeFiles() {
  const contentsByPath = new Map<string, Uint8Array>();
  const listEntries = (directory: string) => [...contentsByPath].filter(([path]) => path.startsWith(`${directory}/`));
  const files: FileService = {
    getFileUri: async (path) => (contentsByPath.has(path) ? `file:///${path}` : null),
    async writeFile(path, content) {
      contentsByPath.set(path, content);
      return `file:///${path}`;
    },
    listFiles: async (directory) =>
      listEntries(directory).map(([path, content]) => ({ name: basename(path), byteCount: content.length })),
    deleteFile: async (path) => void contentsByPath.delete(path),
    deleteDirectory: async (directory) => listEntries(directory).forEach(([path]) => contentsByPath.delete(path)),
  };
  /** The fake server's audio files contain the text that was requested. */
  const readText = (uri: string) => new TextDecoder().decode(contentsByPath.get(uri.replace("file:///", "")));
  return { ...files, contentsByPath, readText };
}
