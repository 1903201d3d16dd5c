/** What the widget shows. The text is translated, because the widget runs outside the app. */
export interface WidgetContent {
  /** The term of the due word, or a status such as "Nothing due." */
  title: string;
  /** The translation of the due word, or a hint. */
  subtitle: string;
  /** Such as "3 due". */
  caption: string;
  dueCount: number;
}

export interface WidgetEntry {
  /** Epoch milliseconds. The content shows until the next entry starts. */
  startAt: number;
  content: WidgetContent;
}

export interface WidgetService {
  /** Replaces the timeline, which the widget follows while the app is closed. `entries` is sorted by `startAt`. */
  setTimeline(entries: WidgetEntry[]): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
