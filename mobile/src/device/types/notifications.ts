/** "undetermined" means that the system will still show its prompt. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

/** Repeats at this wall-clock time in the device's time zone. */
export interface WeeklyNotification {
  /** ISO weekday: Monday is 1. */
  weekday: number;
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** A local date (YYYY-MM-DD), on this weekday, on which the notification is left out. */
  skippedDate?: string;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `notifications` the only scheduled ones. */
  replaceSchedule(notifications: WeeklyNotification[]): Promise<void>;
  /** Calls `listener` when a notification is tapped, including the tap that launched the app. */
  subscribeToTaps(listener: () => void): () => void;
}
