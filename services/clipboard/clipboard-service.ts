export interface ClipboardService {
  /** Returns an empty string when the clipboard has no text, or when the user denies access on iOS. */
  readText(): Promise<string>;
}
