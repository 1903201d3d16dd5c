/** What the widget shows. The text is translated, because the widget runs outside the app. */
export interface WidgetContent {
  kind: "word" | "nothingDue" | "locked" | "signedOut";
  /** Such as "3 due". */
  caption: string;
  /** The term of the due word, or a status such as "Nothing due." */
  title: string;
  /** The translation of the due word, or a hint. */
  subtitle: string;
}

export interface WidgetEntry {
  /** Epoch milliseconds. The content shows until the next entry starts. */
  startAt: number;
  content: WidgetContent;
}

/** Sorted by `startAt`. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

export interface WidgetService {
  /** Replaces the timeline, which the widget follows while the app is closed. */
  setTimeline(timeline: WidgetTimeline): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
