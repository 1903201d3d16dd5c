export interface CsvFile {
  /** Includes the extension, and has no path separator. */
  name: string;
  text: string;
}

export interface SharingService {
  /** Opens the system's share sheet. Resolves when it closes, also if the user cancels. */
  shareCsvFile(file: CsvFile): Promise<void>;
}
