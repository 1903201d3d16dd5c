/**
 * The app's persistent files. Paths are relative, such as "audio/a.wav". Never store a URI: an app update
 * moves the app's directory on iOS.
 */
export interface FileService {
  /** Returns a URI that a player can open, or null when there is no such file. */
  getFileUri(path: string): Promise<string | null>;
  /** Creates the directories of `path`. The file appears only when it is complete. Returns its URI. */
  writeFile(path: string, content: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Returns an empty list for a missing directory. */
  listFiles(directory: string): Promise<{ name: string; byteCount: number }[]>;
  /** Ignores a missing file. */
  deleteFile(path: string): Promise<void>;
  /** Ignores a missing directory. */
  deleteDirectory(directory: string): Promise<void>;
}
