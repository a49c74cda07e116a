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

/** Shown once, at an instant. */
export interface VisitNotification {
  timeMs: number;
  title: string;
  body: string;
}

/** With the weekly ones, this stays under the 64 requests that iOS keeps. */
export const MAX_VISIT_NOTIFICATIONS = 30;

export type NotificationKind = "weekly" | "visit";

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes these the only scheduled ones. */
  replaceSchedule(
    notifications: WeeklyNotification[],
    visitNotifications?: VisitNotification[],
  ): Promise<void>;
  /** Calls `listener` when a notification is tapped, including the tap that launched the app. */
  subscribeToTaps(listener: (kind: NotificationKind) => void): () => void;
}
