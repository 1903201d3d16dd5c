export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPickerService {
  /** Opens the system's picker for .txt and .csv files. Returns null when the user cancels. */
  pickTextFile(): Promise<PickedFile | null>;
}
