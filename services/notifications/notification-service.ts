/** With "undetermined" the app can still show the system prompt. With "denied" only the system settings help. */
export type NotificationPermission = "granted" | "undetermined" | "denied";

export interface DailyNotification {
  /** Such as "2026-10-24". */
  localDate: string;
  title: string;
  body: string;
}

/** Local notifications. The system delivers them while the app is closed, and hides them while it is on screen. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Resolves to whether notifications are allowed. The system shows its prompt only while it may still ask. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces the pending notifications with `payload`. Each one is delivered on its date at `time` ("HH:mm"). */
  scheduleDaily(time: string, payload: DailyNotification[]): Promise<void>;
  /** Cancels the pending notifications and removes the delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
