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
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels every scheduled notification and schedules `notifications`. */
  replaceSchedule(notifications: WeeklyNotification[]): Promise<void>;
  /** Calls `listener` when a notification is tapped, including the tap that launched the app. */
  subscribeToTaps(listener: () => void): () => void;
}
